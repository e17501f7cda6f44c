import { fields, one, run } from '../statements.js';

const whose = (db, column, value) => db.selectFrom('users').selectAll().where(column, '=', value);

const CHANGEABLE = [
    'phoneHash',
    'phoneEncrypted',
    'repeatIntervalMin',
    'locale',
    'pushToken',
    'pushSessionHash',
    'ntfyTopicEncrypted',
    'ntfySessionHash',
    'ntfyClient',
    'ntfyProofHash',
    'ntfyConfirmedAt',
    'deletionRequestedAt',
];

export const users = {
    find: one((db, p) => whose(db, 'id', p.id)),
    lock: one((db, p, { lock }) => lock(whose(db, 'id', p.id))),
    lockByPhone: one((db, p, { lock }) => lock(whose(db, 'phoneHash', p.phoneHash))),
    lockByPushToken: one((db, p, { lock }) => lock(whose(db, 'pushToken', p.pushToken))),
    lockByNtfyProof: one((db, p, { lock }) => lock(whose(db, 'ntfyProofHash', p.ntfyProofHash))),
    insert: one((db, p) =>
        db
            .insertInto('users')
            .values(
                fields(
                    p,
                    'id',
                    'authSubject',
                    'phoneHash',
                    'phoneEncrypted',
                    'createdAt',
                    'repeatIntervalMin',
                    'locale',
                ),
            )
            .returningAll(),
    ),
    save: run((db, p) =>
        db
            .updateTable('users')
            .set(fields(p, ...CHANGEABLE))
            .where('id', '=', p.id),
    ),
};
