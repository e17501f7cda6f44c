import { fields, one, run } from '../statements.js';

const DETAILS = [
    'codeId',
    'quantity',
    'size',
    'amountMinor',
    'currency',
    'shippingName',
    'shippingAddress',
    'status',
];
const PAYMENT = ['paymentId', 'declines', 'chargeStartedAt', 'paidAt'];

const ofOwner = (db, p) => db.selectFrom('stickerOrders').selectAll().where('ownerId', '=', p.ownerId);

export const orders = {
    findOwned: one((db, p) => ofOwner(db, p).where('id', '=', p.id)),
    lockOwned: one((db, p, { lock }) => lock(ofOwner(db, p).where('id', '=', p.id))),
    findByClientId: one((db, p) => ofOwner(db, p).where('clientId', '=', p.clientId)),
    findArtwork: one((db, p) =>
        db
            .selectFrom('stickerOrders')
            .innerJoin('qrCodes', 'qrCodes.id', 'codeId')
            .innerJoin('users', 'users.id', 'stickerOrders.ownerId')
            .select(['status', 'quantity', 'size', 'slug', 'purpose', 'iconKey', 'deletedAt', 'locale'])
            .where('stickerOrders.id', '=', p.id),
    ),
    insert: one((db, p) =>
        db
            .insertInto('stickerOrders')
            .values(fields(p, 'id', 'ownerId', 'clientId', 'createdAt', ...DETAILS))
            .returningAll(),
    ),
    save: run((db, p) =>
        db
            .updateTable('stickerOrders')
            .set(fields(p, ...DETAILS, ...PAYMENT))
            .where('id', '=', p.id),
    ),
};
