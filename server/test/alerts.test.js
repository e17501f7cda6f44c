import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@qr-messaging/core/limits.js';
import { succeeded } from './support/apiClient.js';
import { serverFor } from './support/testServer.js';

const EVERY_MINUTE = { repeatIntervalMin: 1 };

const pass = async (server, seconds, step = 5) => {
    for (let passed = 0; passed < seconds; passed += step) await server.advance(step * 1000);
};

const offsets = (pushes) => pushes.map(({ at }) => (at - pushes[0].at) / 1000);

/** A server whose gateway fails while `outage.on`. */
const withFlakyGateway = async (t) => {
    const outage = { on: true, attempts: [] };
    const send = async (userId, payload) => {
        outage.attempts.push({ payload, at: server.clock.now() });
        if (outage.on) throw new Error('Refused');
        return 'delivered';
    };
    const server = await serverFor(t, { gateways: { push: { send } } });
    return { server, outage };
};

test('three unread minutes bring four alerts, and reading stops them', async (t) => {
    const server = await serverFor(t);
    const { token, user, room, message } = await server.startChat({ ...EVERY_MINUTE, locale: 'ko' });
    await pass(server, 180);
    assert.deepEqual(offsets(server.pushes), [0, 60, 120, 180]);
    assert.equal(server.pushes[3].userId, user.id);
    assert.deepEqual(server.pushes[3].payload, {
        roomId: room.id,
        messageId: message.id,
        count: 4,
        title: '아직 답을 기다리고 있어요',
        body: '차를 이동해 주세요',
        url: `${server.url}/app/chat/${room.id}`,
        collapseKey: room.id,
        expiresAt: room.closesAt,
    });

    await succeeded(server.call('POST', `/rooms/${room.id}/read`, { token }));
    await pass(server, 600, 60);
    assert.equal(server.pushes.length, 4);
});

test('fetching or answering a chat does not read it', async (t) => {
    const server = await serverFor(t);
    const { token, room } = await server.startChat(EVERY_MINUTE);
    await server.thread(room, { token });
    await succeeded(server.call('POST', `/rooms/${room.id}/messages`, { token, body: { text: 'Hm' } }));
    await pass(server, 60);
    assert.equal(server.pushes.length, 2);
});

test('late sweeps do not make the repeats drift', async (t) => {
    const server = await serverFor(t);
    await server.startChat(EVERY_MINUTE);
    await pass(server, 245, 7);
    assert.deepEqual(offsets(server.pushes), [0, 63, 126, 182, 245]);
});

test('alerts stop at 15, and the sender is told', async (t) => {
    const server = await serverFor(t);
    const { code, sender, room } = await server.startChat(EVERY_MINUTE);
    await pass(server, 13 * 60, 60);
    const socket = await server.connect({ slug: code.slug, senderToken: sender });
    assert.equal(socket.ready.room.reminders, 'active');
    await server.advance(MINUTE_MS);
    assert.equal((await socket.next('room')).room.reminders, 'exhausted');
    await pass(server, 600, 60);
    assert.deepEqual(
        server.pushes.map(({ payload }) => payload.count),
        Array.from({ length: 15 }, (_, index) => index + 1),
    );
    assert.equal((await succeeded(server.send(code, sender))).room.reminders, 'active');
    assert.equal(server.pushes.at(-1).payload.collapseKey, room.id);
});

test('no alert goes out at or after closing', async (t) => {
    const server = await serverFor(t);
    await server.startChat({ repeatIntervalMin: 5 });
    await pass(server, 40 * 60, 60);
    assert.deepEqual(offsets(server.pushes), [0, 300, 600, 900, 1200, 1500]);
});

test('a change of interval applies at once', async (t) => {
    const server = await serverFor(t);
    const { token } = await server.startChat({ repeatIntervalMin: 5 });
    const setInterval = (repeatIntervalMin) =>
        succeeded(server.call('PATCH', '/me', { token, body: { repeatIntervalMin } }));
    await pass(server, 30);
    await setInterval(1);
    await pass(server, 40);
    await setInterval(2);
    await pass(server, 120);
    assert.deepEqual(offsets(server.pushes), [0, 60, 180]);
});

test('after downtime one alert goes out, and the next a whole interval later', async (t) => {
    const server = await serverFor(t);
    await server.startChat(EVERY_MINUTE);
    await server.restart();
    await server.advance(595_000);
    await pass(server, 60);
    assert.deepEqual(
        server.pushes.map(({ payload }) => payload.count),
        [2, 3],
    );
    assert.deepEqual(offsets(server.pushes), [0, 60]);
});

test('a 30 s outage costs two alerts, and the message is Sent until one is accepted', async (t) => {
    const { server, outage } = await withFlakyGateway(t);
    const { sender, room } = await server.startChat(EVERY_MINUTE);
    const deliveredAt = async () => (await server.thread(room, { sender })).messages[0].deliveredAt;
    await pass(server, 25);
    assert.equal(await deliveredAt(), null);
    outage.on = false;
    await pass(server, 95);
    assert.deepEqual(offsets(outage.attempts), [0, 10, 30, 60, 120]);
    assert.equal(Date.parse(await deliveredAt()), outage.attempts[2].at);
    assert.equal(outage.attempts.at(-1).payload.count, 5);
});

test('failed alerts count toward the 15', async (t) => {
    const { server, outage } = await withFlakyGateway(t);
    const { sender, room } = await server.startChat(EVERY_MINUTE);
    await pass(server, 20 * 60, 10);
    assert.equal(outage.attempts.length, 15);
    assert.equal((await server.thread(room, { sender })).room.reminders, 'exhausted');
});

test('a connected app makes a message Delivered though the gateway is down', async (t) => {
    const { server } = await withFlakyGateway(t);
    const { token, code, sender } = await server.startChat();
    const owner = await server.connect({ token });
    const senderSocket = await server.connect({ slug: code.slug, senderToken: sender });
    const { message } = await succeeded(server.send(code, sender, { text: 'Private words' }));
    assert.deepEqual((await senderSocket.next('status')).messageIds, [message.id]);
    assert.equal((await owner.next('alert')).payload.body, 'New message');
});
