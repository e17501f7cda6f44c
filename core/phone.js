import { parsePhoneNumberWithError } from 'libphonenumber-js/min';
import { SIGN_IN_CODE_LENGTH } from './limits.js';
import { foldToAscii } from './text.js';

const PROBLEMS = {
    EMPTY: 'Enter your phone number',
    NOT_A_NUMBER: 'Use digits only for your phone number',
    INVALID_COUNTRY: 'That country code does not exist',
    TOO_SHORT: 'That number is too short. Include the area code',
    TOO_LONG: 'That number is too long',
    INVALID: 'That is not a valid number for this country. Check the country and the area code',
};

/** A typed or pasted number as `{e164}`, or `{problem}`. A leading + outranks the chosen country. */
export const readPhoneNumber = (typed, country) => {
    const text = foldToAscii(typed).trim().replace(/^tel:/i, '');
    if (!text) return { problem: PROBLEMS.EMPTY };
    try {
        const number = parsePhoneNumberWithError(text.replace(/^\(\s*\+/, '+('), {
            defaultCountry: country,
            extract: false,
        });
        return number.isValid() && !number.ext ? { e164: number.number } : { problem: PROBLEMS.INVALID };
    } catch (error) {
        return { problem: PROBLEMS[error.message] ?? PROBLEMS.INVALID };
    }
};

/** The digits of a sign-in code, whether typed so far, auto-filled, or pasted with its whole message. */
export const readSignInCode = (typed) => {
    const text = foldToAscii(typed);
    const whole = text.match(/(?:^|\D)(\d{3})[ -]?(\d{3})(?!\d)/);
    return whole ? whole[1] + whole[2] : text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
};
