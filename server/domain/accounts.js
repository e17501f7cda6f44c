import { Refusal } from '@qr-messaging/core/errors.js';
import { settingsInput } from '@qr-messaging/core/inputs.js';
import { MINUTE_MS } from '@qr-messaging/core/limits.js';
import { lockOwner } from './callers.js';
import { saveCode } from './codes.js';
import { NO_NTFY, NO_PUSH_TOKEN, withoutTargetsOf } from './pushTargets.js';
import { parse } from './refusals.js';
import { userView } from './views.js';

export const getAccount = async (context, owner) => {
    const user = await context.db.read.users.find({ id: owner.userId });
    if (!user || user.deletionRequestedAt) throw new Refusal('unauthorized');
    return userView(context, user);
};

export const changeSettings = (context, owner, input) => {
    const change = parse(settingsInput, input);
    return context.commit(async (tx, emit) => {
        const user = { ...(await lockOwner(tx, owner)), ...change };
        await tx.users.save(user);
        await tx.alerts.changeInterval({ ownerId: user.id, intervalMs: user.repeatIntervalMin * MINUTE_MS });
        emit({ type: 'account', ownerId: user.id });
        return userView(context, user);
    });
};

export const signOut = (context, owner) =>
    context.commit(async (tx, emit) => {
        await tx.users.save(withoutTargetsOf(await lockOwner(tx, owner), owner.sessionHash));
        await tx.sessions.remove({ tokenHash: owner.sessionHash });
        emit({ type: 'signedOut', ownerId: owner.userId, sessionHash: owner.sessionHash });
        emit({ type: 'account', ownerId: owner.userId });
    });

/** Ends everything at once and frees the number. The retention sweep removes the rest. */
export const deleteAccount = (context, owner) =>
    context.commit(async (tx, emit) => {
        const user = await lockOwner(tx, owner);
        const now = context.clock.now();
        for (const code of await tx.codes.listOwned({ ownerId: user.id })) {
            await saveCode(tx, emit, { ...code, active: 0, deletedAt: now }, now);
        }
        await tx.users.save({
            ...user,
            ...NO_PUSH_TOKEN,
            ...NO_NTFY,
            phoneHash: null,
            phoneEncrypted: null,
            deletionRequestedAt: now,
        });
        await tx.sessions.removeAllOf({ userId: user.id });
        emit({ type: 'signedOut', ownerId: user.id });
    });
