import { sql } from 'kysely';
import { all, fields, one, run } from '../statements.js';

const live = (db) => db.updateTable('alertSchedules').where('stoppedAt', 'is', null);

const due = (db, p) =>
    db
        .selectFrom('alertSchedules')
        .where('stoppedAt', 'is', null)
        .where('nextAt', '<=', p.now)
        .where('claimedUntil', '<=', p.now);

export const alerts = {
    insert: run((db, p) =>
        db
            .insertInto('alertSchedules')
            .values(
                fields(p, 'messageId', 'nextAt', 'count', 'intervalMs', 'slotAt', 'failures', 'claimedUntil'),
            ),
    ),
    anyDue: one((db, p) => due(db, p).select('nextAt').limit(sql.lit(1))),
    lockDue: all((db, p, { lockUnclaimed }) =>
        lockUnclaimed(
            due(db, p)
                .innerJoin('messages', 'messages.id', 'messageId')
                .innerJoin('chatRooms', 'chatRooms.id', 'roomId')
                .innerJoin('users', 'users.id', 'ownerId')
                .select(['messageId', 'nextAt', 'count', 'intervalMs', 'slotAt', 'failures'])
                .select([
                    'roomId',
                    'noteId',
                    'deliveredAt',
                    'ownerId',
                    'senderTokenHash',
                    'codeId',
                    'closesAt',
                    'locale',
                ])
                .where('closesAt', '>', p.now)
                .orderBy('nextAt')
                .limit(p.limit),
            'alertSchedules',
        ),
    ),
    setClaims: run((db, p, { isAmong }) =>
        db
            .updateTable('alertSchedules')
            .set(fields(p, 'claimedUntil'))
            .where(isAmong('messageId', p.messageIds)),
    ),
    /** The row's own interval counts, as the owner may have changed it during the call. */
    recordAttempt: run((db, p) =>
        db
            .updateTable('alertSchedules')
            .set({
                ...fields(p, 'count', 'slotAt', 'failures'),
                nextAt: sql`coalesce(${p.retryAt}, ${p.slotAt} + interval_ms)`,
                claimedUntil: sql.lit(0),
            })
            .where('messageId', '=', p.messageId)
            .where('count', '<', p.count),
    ),
    stop: run((db, p, { isAmong }) =>
        live(db).set({ stoppedAt: p.now }).where(isAmong('messageId', p.messageIds)),
    ),
    stopInRoom: run((db, p) =>
        live(db)
            .set({ stoppedAt: p.now })
            .where('messageId', 'in', db.selectFrom('messages').select('id').where('roomId', '=', p.roomId)),
    ),
    /** A first alert or a retry that is still owed keeps its time. */
    changeInterval: run((db, p) =>
        live(db)
            .set({
                intervalMs: p.intervalMs,
                nextAt: sql`case when count = 0 or failures > 0 then next_at else slot_at + ${p.intervalMs} end`,
            })
            .where(
                'messageId',
                'in',
                db
                    .selectFrom('chatRooms')
                    .innerJoin('messages', 'roomId', 'chatRooms.id')
                    .select('messages.id')
                    .where('ownerId', '=', p.ownerId)
                    .where(sql`unread_count > 0`),
            ),
    ),
};
