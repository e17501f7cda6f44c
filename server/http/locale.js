import { pickLocale } from '@qr-messaging/core/locales/index.js';
import Negotiator from 'negotiator';

export const localeOf = (request) => pickLocale(new Negotiator(request).languages());
