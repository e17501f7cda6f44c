import { findLink } from './filter/links.js';
import { findPhoneNumber } from './filter/phoneNumbers.js';
import { foldToAscii } from './text.js';

/** The first part of a chat text that looks like a link or a phone number, or undefined. */
export const findContactDetail = (text) => {
    const folded = foldToAscii(text);
    return findLink(folded) ?? findPhoneNumber(folded);
};
