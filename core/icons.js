import bag from '@iconify-icons/ion/bag-handle.js';
import briefcase from '@iconify-icons/ion/briefcase.js';
import office from '@iconify-icons/ion/business.js';
import sportsCar from '@iconify-icons/ion/car-sport.js';
import car from '@iconify-icons/ion/car.js';
import other from '@iconify-icons/ion/chatbubble-ellipses.js';
import parcel from '@iconify-icons/ion/cube.js';
import heart from '@iconify-icons/ion/heart.js';
import home from '@iconify-icons/ion/home.js';
import key from '@iconify-icons/ion/key.js';
import bell from '@iconify-icons/ion/notifications.js';
import pet from '@iconify-icons/ion/paw.js';
import wallet from '@iconify-icons/ion/wallet.js';
import suitcase from '@iconify-icons/mdi/bag-suitcase.js';
import bike from '@iconify-icons/mdi/bicycle.js';
import cat from '@iconify-icons/mdi/cat.js';
import dog from '@iconify-icons/mdi/dog-side.js';
import door from '@iconify-icons/mdi/door.js';
import moped from '@iconify-icons/mdi/moped.js';
import motorbike from '@iconify-icons/mdi/motorbike.js';
import rabbit from '@iconify-icons/mdi/rabbit.js';
import scooter from '@iconify-icons/mdi/scooter.js';
import truck from '@iconify-icons/mdi/truck.js';
import van from '@iconify-icons/mdi/van-passenger.js';

// Ionicons where it has the thing, Material Design Icons for the vehicles and animals it lacks.
const ICONS = {
    car,
    'sports-car': sportsCar,
    van,
    truck,
    bike,
    motorbike,
    moped,
    scooter,
    pet,
    dog,
    cat,
    rabbit,
    bag,
    briefcase,
    suitcase,
    wallet,
    door,
    home,
    bell,
    office,
    other,
    key,
    parcel,
    heart,
};

/** A code's icon as ASCII SVG markup that fills its box. Screen, page and print all draw this. */
export const iconSvg = (iconKey, color = 'currentColor') => {
    const { body, width, height } = ICONS[iconKey];
    const shapes = body.replaceAll('currentColor', color);
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${shapes}</svg>`;
};
