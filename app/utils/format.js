import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

export const formatClockTime = (time) => format(time, 'HH:mm');

/** Chats are kept for a week, so the weekday is date enough. */
export const formatRecentTime = (time) => (isToday(time) ? formatClockTime(time) : format(time, 'EEE HH:mm'));

export const formatDay = (time) => format(time, 'd MMM yyyy');

export const formatMoney = (amountMinor, currency) => {
    const money = new Intl.NumberFormat('en', { style: 'currency', currency });
    return money.format(amountMinor / 10 ** money.resolvedOptions().maximumFractionDigits);
};

export const capitalise = (word) => word[0].toUpperCase() + word.slice(1);

export const formatPhoneNumber = (e164) => parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
