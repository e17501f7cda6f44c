import { pickLocale } from '@qr-messaging/core/locales/index.js';
import { getLocales } from 'expo-localization';

export const deviceLocale = () => pickLocale(getLocales().map(({ languageTag }) => languageTag));

export const deviceRegion = () => getLocales().find(({ regionCode }) => regionCode)?.regionCode;
