import english from 'i18n-iso-countries/langs/en.json';
import { getCountries, getCountryCallingCode } from 'libphonenumber-js/min';
import { deviceRegion } from './deviceLocale';

const plain = (text) =>
    text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase();

const COUNTRIES = getCountries()
    .filter((id) => english.countries[id])
    .map((id) => {
        const names = [english.countries[id]].flat();
        const dialCode = `+${getCountryCallingCode(id)}`;
        return { id, name: names[0], dialCode, searchText: plain([...names, id, dialCode].join(' ')) };
    })
    .sort((a, b) => (a.searchText < b.searchText ? -1 : 1));

const countryById = (countryId) => COUNTRIES.find(({ id }) => id === countryId);

export const homeCountry = () => countryById(deviceRegion()) ?? countryById('US');

/** Matches any of a country's English names, its two letters or its dialling code. */
export const searchCountries = (query) => {
    const wanted = plain(query.trim());
    return COUNTRIES.filter(({ searchText }) => searchText.includes(wanted));
};
