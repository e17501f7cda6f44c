import { once } from 'node:events';
import { socketUrl } from '@qr-messaging/core/links.js';
import WebSocket from 'ws';
import { waitFor } from './waitFor.js';

/** A socket that records its frames. `next(type)` gives the first of that type not yet taken. */
export const openSocket = async (origin, options) => {
    const raw = new WebSocket(socketUrl(origin), options);
    const frames = [];
    const taken = new Set();
    raw.on('message', (data) => frames.push(JSON.parse(data)));
    const closed = new Promise((resolve) => raw.on('close', resolve));
    await once(raw, 'open');
    raw.on('error', () => {});

    const send = (frame) => raw.send(JSON.stringify(frame));
    const next = async (type, matches = () => true) => {
        const frame = await waitFor(
            () =>
                frames.find(
                    (candidate) => candidate.type === type && !taken.has(candidate) && matches(candidate),
                ),
            () => `a ${type} frame among ${JSON.stringify(frames)}`,
        );
        taken.add(frame);
        return frame;
    };

    return {
        raw,
        frames,
        closed,
        send,
        next,
        ofType: (type) => frames.filter((frame) => frame.type === type),
        /** Resolves once every frame that the server has already sent is in `frames`. */
        flush() {
            send({ type: 'ping' });
            return next('pong');
        },
    };
};
