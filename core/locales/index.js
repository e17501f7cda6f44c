import en from './en.js';
import es from './es.js';
import ko from './ko.js';
import zh from './zh.js';

export const STRINGS = { en, ko, zh, es };
export const LOCALES = Object.keys(STRINGS);
export const DEFAULT_LOCALE = 'en';

/** The first language we have among BCP 47 tags in order of preference. */
export const pickLocale = (tags) =>
    tags.map((tag) => tag.toLowerCase().split(/[-_]/)[0]).find((language) => LOCALES.includes(language)) ??
    DEFAULT_LOCALE;
