import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { request } from 'undici';
import { openSocket } from './socketClient.js';

export const SIGN_IN_CODE = '123456';

let phonesIssued = 0;
export const newPhone = () => `+82105${String(phonesIssued++).padStart(7, '0')}`;
export const newSenderToken = () => randomUUID();

/** The body of an answer that has to be a success. */
export const succeeded = async (answering) => {
    const { status, body } = await answering;
    assert.equal(status, 200, JSON.stringify(body));
    return body;
};

/** Calls a server as its clients do. `defaults` are undici options for every request. */
export const createApiClient = (url, defaults = {}) => {
    const call = async (method, path, { token, sender, body, rawBody, headers } = {}) => {
        const answer = await request(url + path, {
            ...defaults,
            method,
            body: rawBody ?? (body === undefined ? undefined : JSON.stringify(body)),
            headers: {
                ...((body !== undefined || rawBody) && { 'content-type': 'application/json' }),
                ...(token && { authorization: `Bearer ${token}` }),
                ...(sender && { authorization: `Sender ${sender}` }),
                ...defaults.headers,
                ...headers,
            },
        });
        const text = await answer.body.text();
        const isJson = text && answer.headers['content-type']?.includes('json');
        return { status: answer.statusCode, headers: answer.headers, body: isJson ? JSON.parse(text) : text };
    };

    const signIn = async (phoneE164 = newPhone()) => {
        await succeeded(call('POST', '/auth/otp/request', { body: { phoneE164 } }));
        return succeeded(call('POST', '/auth/otp/verify', { body: { phoneE164, code: SIGN_IN_CODE } }));
    };

    const createCode = (token, fields) =>
        succeeded(call('POST', '/codes', { token, body: { label: 'Blue car', purpose: 'car', ...fields } }));

    const send = (code, sender, body = { noteId: 'car.move' }, headers) =>
        call('POST', `/c/${code.slug}/messages`, { sender, body, headers });

    /** A new owner with a code, on which a new sender has sent one note. */
    const startChat = async (settings) => {
        const { token, user } = await signIn();
        if (settings) await succeeded(call('PATCH', '/me', { token, body: settings }));
        const code = await createCode(token);
        const sender = newSenderToken();
        return { token, user, code, sender, ...(await succeeded(send(code, sender))) };
    };

    const connect = async (hello) => {
        const socket = await openSocket(url, defaults);
        socket.send({ type: 'hello', ...hello });
        socket.ready = await socket.next('ready');
        return socket;
    };

    const thread = (room, credentials) => succeeded(call('GET', `/rooms/${room.id}/messages`, credentials));

    return { url, call, signIn, createCode, send, startChat, connect, thread };
};
