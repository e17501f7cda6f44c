/** Every error code, with its HTTP status and its default sentence. */
export const ERRORS = {
    invalid: [400, 'That request is not valid'],
    unauthorized: [401, 'Please sign in again'],
    forbidden: [403, 'This server does not accept that connection'],
    not_found: [404, 'Not found'],
    closed: [409, 'This chat has ended'],
    inactive: [410, 'This code is no longer active'],
    too_large: [413, 'That request is too large'],
    filtered: [422, 'Phone numbers and links cannot be sent'],
    rate_limited: [429, 'Please wait before sending again'],
    internal: [500, 'Something went wrong on the server'],
    gateway_failed: [502, 'The message could not be handed on. Please try again'],
    unavailable: [503, 'The server cannot save anything right now. Please try again'],
};

/** A refusal that the caller is meant to see. `details` may hold `retryAfter` and `excerpt`. */
export class Refusal extends Error {
    constructor(code, { message = ERRORS[code][1], ...details } = {}) {
        super(message);
        this.code = code;
        this.details = details;
    }

    get status() {
        return ERRORS[this.code][0];
    }

    toJSON() {
        return { code: this.code, message: this.message, ...this.details };
    }
}
