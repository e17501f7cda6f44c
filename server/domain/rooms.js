/** Who may touch a room, and how it closes. */
import { Refusal } from '@qr-messaging/core/errors.js';
import { plausibleId } from './ids.js';
import { roomView } from './views.js';

const SWEEP_SLICE = 200;

export const isOpen = (room, now) => room.state === 'open' && now < room.closesAt;

const closed = (room, reason, now) => {
    const timedOut = now >= room.closesAt;
    return {
        ...room,
        state: 'closed',
        closedReason: timedOut ? 'timeout' : reason,
        closedAt: timedOut ? room.closesAt : now,
        liveAlerts: 0,
    };
};

/** A room is closed from its deadline on, whether or not the sweep has got to it. */
export const asOf = (room, now) =>
    room.state === 'open' && !isOpen(room, now) ? closed(room, 'timeout', now) : room;

/** Someone else's room looks the same as none. */
export const requireMember = (room, caller) => {
    const isMember =
        caller.side === 'owner'
            ? room?.ownerId === caller.userId
            : room?.senderTokenHash === caller.senderTokenHash;
    if (!isMember) throw new Refusal('not_found');
    return room;
};

export const lockRoom = async (tx, caller, id) =>
    requireMember(await tx.rooms.lock({ id: plausibleId(id) }), caller);

/** Closes a locked room, if it is not closed already. */
export const closeRoom = async (tx, emit, open, reason, now) => {
    if (open.state === 'closed') return open;
    const room = { ...closed(open, reason, now), version: open.version + 1 };
    await tx.rooms.saveClosing(room);
    if (open.liveAlerts) await tx.alerts.stopInRoom({ roomId: room.id, now });
    emit({ type: 'closed', room });
    return room;
};

export const endRoom = (context, caller, id) =>
    context.commit(async (tx, emit) => {
        const room = await closeRoom(
            tx,
            emit,
            await lockRoom(tx, caller, id),
            caller.side,
            context.clock.now(),
        );
        return roomView(room, caller.side);
    });

export const closeOverdueRooms = async (context) => {
    const now = context.clock.now();
    const overdue = await context.db.read.rooms.overdue({ now, limit: SWEEP_SLICE });
    const close = ({ id }) =>
        context.commit(async (tx, emit) => {
            const room = await tx.rooms.lock({ id });
            if (room) await closeRoom(tx, emit, room, 'timeout', now);
        });
    await Promise.all(overdue.map(close));
    if (overdue.length === SWEEP_SLICE) await closeOverdueRooms(context);
};
