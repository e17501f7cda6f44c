/** What each client frame does. They call the same domain functions as the HTTP routes. */
import { Refusal } from '@qr-messaging/core/errors.js';
import { z } from 'zod';
import { identifyOwner, identifySender, ownerOfSession } from '../domain/callers.js';
import { requireActiveCode } from '../domain/codes.js';
import { findOpenRoom } from '../domain/history.js';
import { markRead } from '../domain/receipts.js';
import { parse } from '../domain/refusals.js';
import { endRoom } from '../domain/rooms.js';
import { sendAsOwner, sendAsSender } from '../domain/sending.js';
import { isoTime, roomView } from '../domain/views.js';
import { FRAMES } from './frames.js';
import { senderChannel } from './hub.js';

const helloInput = z.union(
    [z.object({ token: z.string() }), z.object({ slug: z.string(), senderToken: z.string() })],
    'hello needs a token, or a slug and a senderToken',
);

/** Gives the `caller`, their `channel` and, for a sender, their open `room`. */
export const greet = async (context, frame) => {
    const { token, slug, senderToken } = parse(helloInput, frame);
    if (token !== undefined) {
        const caller = await identifyOwner(context, token);
        return { caller, channel: caller.userId };
    }
    const sender = identifySender(senderToken);
    const caller = { ...sender, slug, codeId: (await requireActiveCode(context, slug)).id };
    const room = await findOpenRoom(context, caller, caller.codeId);
    return { caller, channel: senderChannel(caller), room: room && roomView(room, 'sender') };
};

const namedRoom = async (context, caller, { roomId }) => {
    if (typeof roomId === 'string') return roomId;
    if (caller.side === 'owner' || (roomId ?? null) !== null) {
        throw new Refusal('invalid', { message: 'roomId: name the room' });
    }
    const room = await findOpenRoom(context, caller, caller.codeId);
    if (!room) throw new Refusal('not_found');
    return room.id;
};

/** Each may give a frame for this connection alone; the rest reaches it as events. */
const COMMANDS = {
    async send(context, caller, frame, origin) {
        const sent = await (caller.side === 'sender'
            ? sendAsSender(context, caller, caller.slug, frame, origin)
            : sendAsOwner(context, caller, await namedRoom(context, caller, frame), frame));
        return sent.repeated && FRAMES.message(sent, caller.side);
    },
    async read(context, caller, frame) {
        await markRead(context, caller, await namedRoom(context, caller, frame), frame);
    },
    async end(context, caller, frame) {
        await endRoom(context, caller, await namedRoom(context, caller, frame));
    },
    ping: ({ clock }) => ({ type: 'pong', now: isoTime(clock.now()) }),
};

export const runCommand = async (context, caller, frame, origin) => {
    if (!Object.hasOwn(COMMANDS, frame.type)) {
        throw new Refusal('invalid', {
            message: `type: expected one of ${Object.keys(COMMANDS).join(', ')}`,
        });
    }
    // The event that ends a signed-out socket can be lost between processes.
    if (caller.side === 'owner') await ownerOfSession(context, caller.sessionHash);
    return COMMANDS[frame.type](context, caller, frame, origin);
};
