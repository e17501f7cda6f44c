import { Refusal } from '@qr-messaging/core/errors.js';
import { FRAMES } from './frames.js';

export const senderChannel = ({ codeId, senderTokenHash }) => `${codeId} ${senderTokenHash}`;

/** Passes events on to this process's connections. An owner's channel is their user id. */
export const createHub = () => {
    const channels = new Map();

    const pass = (event, channel, side) => {
        const connections = channels.get(channel);
        if (!connections) return;
        const frame = FRAMES[event.type](event, side);
        const text = frame && JSON.stringify(frame);
        for (const connection of connections) connection.pass(event, text);
    };

    return {
        join(channel, connection) {
            channels.set(channel, [...(channels.get(channel) ?? []), connection]);
        },
        leave(channel, connection) {
            const rest = channels.get(channel)?.filter((other) => other !== connection);
            if (rest?.length) channels.set(channel, rest);
            else channels.delete(channel);
        },
        handle(event) {
            if (event.type === 'gap') {
                // Reconnecting makes every client catch up and prove its token again.
                for (const connection of [...channels.values()].flat()) connection.restart();
            } else if (event.type === 'signedOut') {
                for (const connection of channels.get(event.ownerId) ?? []) {
                    const ended = !event.sessionHash || event.sessionHash === connection.caller.sessionHash;
                    if (ended) connection.expel(new Refusal('unauthorized'));
                }
            } else if (event.room) {
                pass(event, event.room.ownerId, 'owner');
                pass(event, senderChannel(event.room), 'sender');
            } else {
                pass(event, event.ownerId, 'owner');
            }
        },
    };
};
