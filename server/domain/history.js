/** Reading rooms back: the Inbox, and the catch-up after a dropped socket. */
import { z } from 'zod';
import { requireActiveCode } from './codes.js';
import { plausibleId } from './ids.js';
import { markDelivered } from './receipts.js';
import { parse } from './refusals.js';
import { asOf, isOpen, requireMember } from './rooms.js';
import { isoTime, messageView, roomView } from './views.js';

const pageInput = z.object({
    before: z
        .string()
        .regex(/^\d{1,15}_[\da-f-]{36}$/, 'Pass the `next` of an earlier page')
        .optional(),
    limit: z.coerce.number().int().min(1).max(200).default(50),
});

export const listRooms = async ({ db, clock }, owner, input) => {
    const { before = `${Number.MAX_SAFE_INTEGER}_`, limit } = parse(pageInput, input);
    const [beforeTime, beforeId] = before.split('_');
    const found = await db.read.rooms.pageOfOwner({
        ownerId: owner.userId,
        beforeTime: Number(beforeTime),
        beforeId,
        limit: limit + 1,
    });
    const rooms = found.slice(0, limit);
    const lastMessages = await db.read.messages.lastOfRooms({ roomIds: rooms.map(({ id }) => id) });
    const lastByRoom = new Map(
        lastMessages.map((message) => [message.roomId, messageView(message, 'owner')]),
    );
    const now = clock.now();
    return {
        rooms: rooms.map((room) => ({
            ...roomView(asOf(room, now), 'owner'),
            lastMessage: lastByRoom.get(room.id),
        })),
        next: found.length > limit ? `${rooms.at(-1).openedAt}_${rooms.at(-1).id}` : null,
        now: isoTime(now),
    };
};

/** Gives the `thread`, and `onReceived` to call once it has gone out to the caller. */
const threadOf = async (context, { side }, room) => {
    const messages = room ? await context.db.read.messages.ofRoom({ roomId: room.id }) : [];
    const undelivered = messages.filter((message) => message.side !== side && message.deliveredAt === null);
    const now = context.clock.now();
    return {
        thread: {
            room: room ? roomView(asOf(room, now), side) : null,
            messages: messages.map((message) => messageView(message, side)),
            now: isoTime(now),
        },
        onReceived: () =>
            undelivered.length &&
            markDelivered(context, { room, recipient: side, messageIds: undelivered.map(({ id }) => id) }),
    };
};

export const getThread = async (context, caller, roomId) =>
    threadOf(
        context,
        caller,
        requireMember(await context.db.read.rooms.find({ id: plausibleId(roomId) }), caller),
    );

export const findOpenRoom = async ({ db, clock }, { senderTokenHash }, codeId) =>
    (await db.read.rooms.latestOfSender({ codeId, senderTokenHash })).find((room) =>
        isOpen(room, clock.now()),
    );

export const getOpenThread = async (context, sender, slug) => {
    const code = await requireActiveCode(context, slug);
    return threadOf(context, sender, await findOpenRoom(context, sender, code.id));
};
