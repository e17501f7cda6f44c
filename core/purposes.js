/** The icons offered for each purpose. The first is the default and has the purpose's own name. */
export const ICON_KEYS_BY_PURPOSE = {
    car: ['car', 'sports-car', 'van', 'truck'],
    bike: ['bike', 'motorbike', 'moped', 'scooter'],
    pet: ['pet', 'dog', 'cat', 'rabbit'],
    bag: ['bag', 'briefcase', 'suitcase', 'wallet'],
    door: ['door', 'home', 'bell', 'office'],
    other: ['other', 'key', 'parcel', 'heart'],
};

export const PURPOSES = Object.keys(ICON_KEYS_BY_PURPOSE);
