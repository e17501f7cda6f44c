import { fields, one, run } from '../statements.js';

export const installation = {
    find: one((db) => db.selectFrom('installation').selectAll()),
    insertIfAbsent: run((db, p) =>
        db
            .insertInto('installation')
            .values({ id: 1, ...fields(p, 'mode', 'secretCheck') })
            .onConflict((conflict) => conflict.doNothing()),
    ),
};
