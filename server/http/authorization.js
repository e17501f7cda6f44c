/** Reads a request's `Authorization` header as a caller, or refuses. */
import { Refusal } from '@qr-messaging/core/errors.js';
import { identifyOwner, identifySender } from '../domain/callers.js';

const credentials = ({ headers }) => {
    const [scheme, token = ''] = (headers.authorization ?? '').split(/ +/);
    return { scheme: scheme.toLowerCase(), token };
};

const ownerOf = (context, request) => {
    const { scheme, token } = credentials(request);
    if (scheme !== 'bearer') throw new Refusal('unauthorized');
    return identifyOwner(context, token);
};

export const senderOf = (request) => {
    const { scheme, token } = credentials(request);
    return identifySender(scheme === 'sender' ? token : '');
};

export const callerOf = (context, request) =>
    credentials(request).scheme === 'sender' ? senderOf(request) : ownerOf(context, request);

/** Makes route handlers that get the signed-in owner first. */
export const ownerHandlers = (context) => (handle) => async (request) =>
    (await handle(await ownerOf(context, request), request)) ?? {};
