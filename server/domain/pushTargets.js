/** Where an owner's alerts go: the push token and the ntfy topic, each tied to the session that set it. */
import { Refusal } from '@qr-messaging/core/errors.js';
import { HOUR_MS } from '@qr-messaging/core/limits.js';
import { appUrl } from '@qr-messaging/core/links.js';
import { z } from 'zod';
import { hashToken, randomToken } from '../keys.js';
import { chatPath, testPayload } from './alertPayloads.js';
import { lockOwner } from './callers.js';
import { parse, spend, viaGateway } from './refusals.js';
import { userView } from './views.js';

export const NO_PUSH_TOKEN = { pushToken: null, pushSessionHash: null };
export const NO_NTFY = {
    ntfyTopicEncrypted: null,
    ntfySessionHash: null,
    ntfyClient: null,
    ntfyProofHash: null,
    ntfyConfirmedAt: null,
};

const TEST_ALERT_CAP = { name: 'test-alerts', max: 20, windowMs: HOUR_MS };

const pushTokenInput = z.object({
    pushToken: z.string().regex(/^[!-~]{1,1024}$/, 'Use 1 to 1,024 visible ASCII characters'),
});
const ntfyInput = z.object({ client: z.enum(['web', 'native']).default('web') });
const proofInput = z.object({ proof: z.string() });

/** It travels only through ntfy, so whoever presents it has received an alert on that topic. */
const proofOf = (keys, topic) => keys.hash('ntfy-proof', topic);

export const withoutTargetsOf = (user, sessionHash) => ({
    ...user,
    ...(user.pushSessionHash === sessionHash && NO_PUSH_TOKEN),
    ...(user.ntfySessionHash === sessionHash && NO_NTFY),
});

const saveTargets = async (tx, emit, user) => {
    await tx.users.save(user);
    emit({ type: 'account', ownerId: user.id });
    return user;
};

export const findPushTarget = async ({ config, db, keys }, userId) => {
    const user = await db.read.users.find({ id: userId });
    const topic = user?.ntfyTopicEncrypted && keys.decrypt(user.ntfyTopicEncrypted);
    const pathFor = ({ test, roomId }) =>
        test ? `alerts/confirm/${proofOf(keys, topic)}` : chatPath(roomId);
    return {
        pushToken: user?.pushToken ?? null,
        ntfy: topic && {
            topic,
            confirmed: user.ntfyConfirmedAt !== null,
            linkFor: (payload) => appUrl(config.publicUrl, pathFor(payload), user.ntfyClient),
        },
    };
};

export const registerPushToken = (context, owner, input) => {
    const { pushToken } = parse(pushTokenInput, input);
    return context.commit(async (tx, emit) => {
        const user = await lockOwner(tx, owner);
        const holder = await tx.users.lockByPushToken({ pushToken });
        if (holder && holder.id !== user.id) {
            await saveTargets(tx, emit, withoutTargetsOf(holder, holder.pushSessionHash));
        }
        const registered = { ...user, pushToken, pushSessionHash: owner.sessionHash };
        await tx.users.save(registered);
        return userView(context, registered);
    });
};

export const connectNtfy = (context, owner, input) => {
    const { client } = parse(ntfyInput, input);
    if (!context.config.ntfyUrl)
        throw new Refusal('not_found', { message: 'This server has no ntfy server set up' });
    const topic = `qr-${randomToken(18)}`;
    return context.commit(async (tx, emit) => {
        const user = await saveTargets(tx, emit, {
            ...(await lockOwner(tx, owner)),
            ntfyTopicEncrypted: context.keys.encrypt(topic),
            ntfySessionHash: owner.sessionHash,
            ntfyClient: client,
            ntfyProofHash: hashToken(proofOf(context.keys, topic)),
            ntfyConfirmedAt: null,
        });
        return userView(context, user);
    });
};

export const confirmNtfy = (context, input) => {
    const ntfyProofHash = hashToken(parse(proofInput, input).proof);
    return context.commit(async (tx, emit) => {
        const user = await tx.users.lockByNtfyProof({ ntfyProofHash });
        if (!user)
            throw new Refusal('not_found', { message: 'That test alert is out of date. Send a new one' });
        await saveTargets(tx, emit, { ...user, ntfyConfirmedAt: context.clock.now() });
    });
};

export const sendTestAlert = async (context, owner) => {
    const payload = await context.commit(async (tx, emit) => {
        const user = await lockOwner(tx, owner);
        const now = context.clock.now();
        await spend(tx, TEST_ALERT_CAP, context.keys.hash('capped-user', user.id), now);
        const test = testPayload(context, user.locale, now);
        emit({ type: 'alert', ownerId: user.id, payload: test });
        return test;
    });
    return {
        outcome: await viaGateway(context.log, 'push', context.gateways.push.send(owner.userId, payload)),
    };
};
