import assert from 'node:assert/strict';
import { ERRORS } from '@qr-messaging/core/errors.js';

/** Checks that an answer is this refusal, and gives its body. */
export const refused = async (answering, code) => {
    const { status, body } = await answering;
    assert.deepEqual({ status, code: body.code }, { status: ERRORS[code][0], code }, JSON.stringify(body));
    assert.ok(body.message);
    return body;
};

export const assertAbsent = (haystack, secrets) => {
    const text = typeof haystack === 'string' ? haystack : JSON.stringify(haystack);
    assert.deepEqual(
        secrets.filter((secret) => text.includes(secret)),
        [],
    );
};

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** How many answers had each status. */
export const tally = (answers) =>
    answers.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});
