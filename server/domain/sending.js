import { Refusal } from '@qr-messaging/core/errors.js';
import { messageInput } from '@qr-messaging/core/inputs.js';
import {
    HOUR_MS,
    MAX_OWNER_MESSAGES,
    MAX_ROOMS_PER_HOUR,
    MAX_SENDER_MESSAGES,
    MINUTE_MS,
    ROOM_LIFETIME_MS,
} from '@qr-messaging/core/limits.js';
import { isSlug } from '@qr-messaging/core/links.js';
import { noteIdsFor } from '@qr-messaging/core/notes.js';
import { findContactDetail } from '@qr-messaging/core/textFilter.js';
import { CLAIM_MS } from './alertDispatcher.js';
import { newId, plausibleId } from './ids.js';
import { parse, waitUntil } from './refusals.js';
import { asOf, isOpen, lockRoom, requireMember } from './rooms.js';

const checkContent = ({ noteId, text }, side, { active, purpose }) => {
    if (!active) throw new Refusal('inactive');
    if (noteId && !noteIdsFor(side, purpose).includes(noteId)) {
        throw new Refusal('invalid', { message: 'noteId: not one of the notes offered here' });
    }
    const excerpt = text && findContactDetail(text);
    if (excerpt) {
        throw new Refusal('filtered', {
            message: `Phone numbers and links cannot be sent. Remove “${excerpt}”`,
            excerpt,
        });
    }
};

const checkRoomTakes = (room, side, now) => {
    if (!isOpen(room, now)) throw new Refusal('closed');
    const full =
        side === 'sender'
            ? room.senderCount >= MAX_SENDER_MESSAGES
            : room.messageCount - room.senderCount >= MAX_OWNER_MESSAGES;
    if (full) throw waitUntil(room.closesAt, now);
};

/** When someone with these rooms, newest first, may open another. */
const nextOpeningAt = (latestRooms) => (latestRooms[MAX_ROOMS_PER_HOUR - 1]?.openedAt ?? -Infinity) + HOUR_MS;

const newRoom = async (tx, code, { senderTokenHash }, latestRooms, senderAddressHash, now) => {
    const reopensAt = Math.max(
        nextOpeningAt(latestRooms),
        nextOpeningAt(await tx.rooms.latestOfAddress({ senderAddressHash })),
    );
    if (reopensAt > now) throw waitUntil(reopensAt, now);
    return {
        id: newId(),
        ownerId: code.ownerId,
        codeId: code.id,
        senderTokenHash,
        openedAt: now,
        closesAt: now + ROOM_LIFETIME_MS,
        state: 'open',
        closedReason: null,
        closedAt: null,
        version: 0,
        messageCount: 0,
        senderCount: 0,
        unreadCount: 0,
        liveAlerts: 0,
        label: code.label,
        purpose: code.purpose,
        iconKey: code.iconKey,
        senderAddressHash,
    };
};

/** Adds a message to a locked room, storing the room itself with its first. */
const append = async (tx, emit, room, side, { clientId, noteId, text }, now) => {
    room.version += 1;
    room.messageCount += 1;
    if (side === 'sender') {
        room.senderCount += 1;
        room.unreadCount += 1;
        room.liveAlerts += 1;
    }
    await (room.messageCount === 1 ? tx.rooms.insert(room) : tx.rooms.saveCounters(room));
    const message = {
        id: newId(),
        roomId: room.id,
        position: room.messageCount,
        side,
        clientId: clientId ?? null,
        noteId: noteId ?? null,
        text: text || null,
        sentAt: now,
        deliveredAt: null,
        readAt: null,
    };
    await tx.messages.insert(message);
    emit({ type: 'message', room, message });
    return message;
};

/** The first alert is stored as claimed, so this process can send it straight after the commit. */
const scheduleAlerts = async (tx, code, room, message) => {
    const alert = {
        messageId: message.id,
        nextAt: message.sentAt,
        count: 0,
        intervalMs: code.repeatIntervalMin * MINUTE_MS,
        slotAt: message.sentAt,
        failures: 0,
        claimedUntil: message.sentAt + CLAIM_MS,
        roomId: room.id,
        noteId: message.noteId,
        deliveredAt: null,
        ownerId: room.ownerId,
        senderTokenHash: room.senderTokenHash,
        codeId: room.codeId,
        closesAt: room.closesAt,
        locale: code.locale,
    };
    await tx.alerts.insert(alert);
    return alert;
};

/** Both sends give `{room, message, repeated?}` as stored. */
export const sendAsSender = async (context, sender, slug, input, origin) => {
    const content = parse(messageInput, input);
    const { clientId, roomId } = content;
    const { senderTokenHash } = sender;

    const sent = await context.commit(async (tx, emit) => {
        const code = isSlug(slug) && (await tx.codes.lockBySlug({ slug }));
        if (!code) throw new Refusal('inactive');
        const now = context.clock.now();
        const latestRooms = await tx.rooms.latestOfSender({ codeId: code.id, senderTokenHash });
        const findRoom = (id) => latestRooms.find((room) => room.id === id) ?? tx.rooms.find({ id });

        const first =
            clientId &&
            latestRooms.length &&
            (await tx.messages.findSentBySender({ codeId: code.id, senderTokenHash, clientId }));
        if (first) return { room: asOf(await findRoom(first.roomId), now), message: first, repeated: true };

        checkContent(content, 'sender', code);
        let room = roomId
            ? requireMember(await findRoom(plausibleId(roomId)), sender)
            : latestRooms.find((candidate) => isOpen(candidate, now));
        if (room) {
            if (room.codeId !== code.id) throw new Refusal('not_found');
            checkRoomTakes(room, 'sender', now);
        } else {
            // Hashed with the code, so one sender's visits to two codes cannot be linked.
            const addressHash = context.keys.hash('sender-address', `${code.id} ${origin.network}`);
            room = await newRoom(tx, code, sender, latestRooms, addressHash, now);
        }
        const message = await append(tx, emit, room, 'sender', content, now);
        return { room, message, alert: await scheduleAlerts(tx, code, room, message) };
    });
    if (sent.alert) context.alerts.dispatch(sent.alert);
    return sent;
};

export const sendAsOwner = (context, owner, roomId, input) => {
    const content = parse(messageInput, input);
    const { clientId } = content;
    return context.commit(async (tx, emit) => {
        const room = await lockRoom(tx, owner, roomId);
        const now = context.clock.now();
        const first = clientId && (await tx.messages.findSentByOwner({ roomId, clientId }));
        if (first) return { room: asOf(room, now), message: first, repeated: true };

        checkContent(content, 'owner', room);
        checkRoomTakes(room, 'owner', now);
        return { room, message: await append(tx, emit, room, 'owner', content, now) };
    });
};
