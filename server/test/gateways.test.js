import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { test } from 'node:test';
import { MAX_ALERTS_IN_FLIGHT } from '../domain/alertDispatcher.js';
import { newSenderToken, succeeded } from './support/apiClient.js';
import { assertAbsent, refused, times } from './support/assertions.js';
import { pushRelaySettings, RELAY_SECRET, startReceiver } from './support/receiver.js';
import { serverFor } from './support/testServer.js';
import { waitFor } from './support/waitFor.js';

const PHONE = '+821055509876';

const assertSigned = ({ headers, raw }) => {
    const key = Buffer.from(RELAY_SECRET.slice('whsec_'.length), 'base64');
    const signed = `${headers['webhook-id']}.${headers['webhook-timestamp']}.${raw}`;
    assert.equal(
        headers['webhook-signature'],
        `v1,${createHmac('sha256', key).update(signed).digest('base64')}`,
    );
};

const withRelay = async (t) => {
    const receiver = await startReceiver(t);
    return { receiver, server: await serverFor(t, { env: pushRelaySettings(receiver) }) };
};

const isDelivered = async (server, { room, sender }) =>
    Boolean((await server.thread(room, { sender })).messages[0].deliveredAt);
const testAlert = (server, token) => server.call('POST', '/me/test-alert', { token });
const me = (server, token) => succeeded(server.call('GET', '/me', { token }));
const register = (server, token, pushToken) =>
    succeeded(server.call('PUT', '/me/push-token', { token, body: { pushToken } }));

test('the code relay gets a signed call, and its failure is reported', async (t) => {
    const receiver = await startReceiver(t);
    const server = await serverFor(t, { env: { OTP_RELAY_URL: `${receiver.url}/otp`, RELAY_SECRET } });
    await server.signIn(PHONE);
    assert.deepEqual(receiver.calls[0].body, { phone: PHONE, code: '123456' });
    assertSigned(receiver.calls[0]);

    receiver.answer = (response) => response.writeHead(500).end(PHONE);
    await refused(server.call('POST', '/auth/otp/request', { body: { phoneE164: PHONE } }), 'gateway_failed');
    assertAbsent(server.logged, [PHONE, '123456']);
});

test('the push relay gets a signed call with the push token', async (t) => {
    const { server, receiver } = await withRelay(t);
    const chat = await server.startChat();
    await server.advance(0);
    assert.equal((await register(server, chat.token, 'installation-1')).reachableWhenLocked, true);
    await server.advance(120_000);
    const { body, headers } = receiver.calls[1];
    assert.deepEqual([body.userId, body.pushToken, body.payload.count], [chat.user.id, 'installation-1', 2]);
    assert.equal(headers['webhook-id'], `${chat.message.id}_2`);
    assertSigned(receiver.calls[1]);
    assert.equal(await isDelivered(server, chat), true);
    assert.deepEqual(await succeeded(testAlert(server, chat.token)), { outcome: 'delivered' });
    assert.equal(receiver.calls[2].body.payload.test, true);
});

test('a redirect is not followed, and is a failure', async (t) => {
    const { server, receiver } = await withRelay(t);
    receiver.answer = (response) => response.writeHead(307, { location: '/elsewhere' }).end();
    const chat = await server.startChat();
    await refused(testAlert(server, chat.token), 'gateway_failed');
    await server.advance(0);
    assert.deepEqual(
        receiver.calls.map(({ path }) => path),
        ['/push', '/push'],
    );
    assert.equal(await isDelivered(server, chat), false);
});

test('a hung call holds up nobody else, times out and is retried', async (t) => {
    const { server, receiver } = await withRelay(t);
    let stillHung = true;
    receiver.answer = (response) =>
        receiver.calls.length === 1 ? response.on('close', () => (stillHung = false)) : response.end();
    const stuck = await server.startChat();
    await waitFor(() => receiver.calls.length);
    const other = await server.startChat();
    await waitFor(() => isDelivered(server, other));
    assert.equal(stillHung, true);

    await server.advance(10_000);
    assert.equal(receiver.calls.at(-1).headers['webhook-id'], `${stuck.message.id}_2`);
    assert.equal(await isDelivered(server, stuck), true);
});

test('calls under way are bounded, and the rest follow', async (t) => {
    const gate = {};
    gate.promise = new Promise((resolve) => (gate.resolve = resolve));
    const called = [];
    const send = (userId, { messageId }) => called.push(messageId) && gate.promise;
    const server = await serverFor(t, { gateways: { push: { send } } });
    const { token } = await server.signIn();
    let sent = 0;
    while (sent <= MAX_ALERTS_IN_FLIGHT) {
        const code = await server.createCode(token);
        const senders = await times(3, newSenderToken);
        sent += (await times(15, (index) => succeeded(server.send(code, senders[index % 3])))).length;
    }
    assert.equal(called.length, MAX_ALERTS_IN_FLIGHT);
    gate.resolve('delivered');
    await server.advance(0);
    assert.deepEqual([called.length, new Set(called).size], [sent, sent]);
});

test('a push token belongs to one account, and goes with its session', async (t) => {
    const server = await serverFor(t);
    const [first, firstElsewhere, second] = [
        await server.signIn(PHONE),
        await server.signIn(PHONE),
        await server.signIn(),
    ];
    assert.equal((await register(server, first.token, 'one-phone')).reachableWhenLocked, false);
    await register(server, second.token, 'one-phone');
    assert.equal((await me(server, first.token)).pushToken, null);

    await register(server, first.token, 'one-phone');
    await succeeded(server.call('POST', '/auth/sign-out', { token: (await server.signIn(PHONE)).token }));
    assert.equal((await me(server, firstElsewhere.token)).pushToken, 'one-phone');
    await succeeded(server.call('POST', '/auth/sign-out', { token: first.token }));
    assert.equal((await me(server, firstElsewhere.token)).pushToken, null);
});

test('with ntfy and a relay, one that fails does not hold back the other', async (t) => {
    const receiver = await startReceiver(t);
    receiver.answer = (response, { path }) => response.writeHead(path === '/push' ? 200 : 503).end();
    const server = await serverFor(t, {
        env: { ...pushRelaySettings(receiver), NTFY_URL: receiver.url, NTFY_TOKEN: 'tk_test' },
    });
    const { token } = await server.signIn();
    await succeeded(server.call('POST', '/me/ntfy', { token }));
    assert.deepEqual(await succeeded(testAlert(server, token)), { outcome: 'delivered' });
    assert.equal(receiver.calls.find(({ path }) => path === '/').headers.authorization, 'Bearer tk_test');
});

test('test alerts are capped', async (t) => {
    const server = await serverFor(t);
    const { token } = await server.signIn();
    await times(20, () => succeeded(testAlert(server, token)));
    await refused(testAlert(server, token), 'rate_limited');
    assert.equal(server.pushes.length, 20);
});
