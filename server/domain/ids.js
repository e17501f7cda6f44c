import { randomInt } from 'node:crypto';
import { Refusal } from '@qr-messaging/core/errors.js';
import { SLUG_LENGTH } from '@qr-messaging/core/links.js';
import { v7, validate } from 'uuid';

// Base 62 less l, I, 1, O and 0, which people confuse when they key a URL in. That leaves 70 bits.
const SLUG_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZabcdefghijkmnopqrstuvwxyz';

/** Time-ordered, so that new rows land on the last page of their index however large it grows. */
export const newId = () => v7();

export const newSlug = () =>
    Array.from({ length: SLUG_LENGTH }, () => SLUG_ALPHABET[randomInt(SLUG_ALPHABET.length)]).join('');

/** An id from a client, kept from the database unless it could name something. */
export const plausibleId = (id) => {
    if (!validate(id)) throw new Refusal('not_found');
    return id;
};
