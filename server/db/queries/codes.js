import { sql } from 'kysely';
import { all, fields, one, run } from '../statements.js';

const ofOwner = (db, p) =>
    db.selectFrom('qrCodes').where('ownerId', '=', p.ownerId).where('deletedAt', 'is', null);

export const codes = {
    findBySlug: one((db, p) => db.selectFrom('qrCodes').selectAll().where('slug', '=', p.slug)),
    findOwned: one((db, p) => ofOwner(db, p).selectAll().where('id', '=', p.id)),
    listOwned: all((db, p) => ofOwner(db, p).selectAll().orderBy('createdAt').orderBy('id')),
    countOwned: one((db, p) => ofOwner(db, p).select(sql`count(*)`.as('count'))),
    /** Locks the owner, then the code. */
    lockBySlug: one((db, p, { lock }) =>
        lock(
            db
                .selectFrom('users')
                .innerJoin('qrCodes', 'qrCodes.ownerId', 'users.id')
                .select([
                    'qrCodes.id',
                    'ownerId',
                    'label',
                    'purpose',
                    'iconKey',
                    'active',
                    'repeatIntervalMin',
                    'locale',
                ])
                .where('slug', '=', p.slug),
        ),
    ),
    reserveSlug: run((db, p) => db.insertInto('issuedSlugs').values(fields(p, 'slugHash'))),
    insert: run((db, p) =>
        db
            .insertInto('qrCodes')
            .values(fields(p, 'id', 'ownerId', 'slug', 'label', 'purpose', 'iconKey', 'active', 'createdAt')),
    ),
    save: run((db, p) =>
        db
            .updateTable('qrCodes')
            .set(fields(p, 'label', 'purpose', 'iconKey', 'active', 'deletedAt'))
            .where('id', '=', p.id),
    ),
};
