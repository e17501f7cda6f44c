import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@qr-messaging/core/limits.js';
import { succeeded } from './support/apiClient.js';
import { refused } from './support/assertions.js';
import { missingMessages, sendUntilDown } from './support/load.js';
import { pushRelaySettings, startReceiver } from './support/receiver.js';
import { startServerProcess } from './support/serverProcess.js';
import { createTestDatabase } from './support/testDatabase.js';
import { createTestClock, serverFor, startTestServer } from './support/testServer.js';
import { waitFor } from './support/waitFor.js';

const KILLS = Number(process.env.KILLS ?? 3);

const setUp = async (t) => {
    const [database, receiver] = [await createTestDatabase(), await startReceiver(t)];
    const started = [];
    t.after(async () => {
        await Promise.all(started.map((server) => server.stop('SIGKILL')));
        await database.remove();
    });
    const start = async () => {
        started.push(await startServerProcess({ ...database.env, ...pushRelaySettings(receiver) }));
        return started.at(-1);
    };
    return { database, receiver, start };
};

const countsByMessage = (calls) => {
    const counts = new Map();
    for (const { messageId, count } of calls.map(({ body }) => body.payload))
        counts.set(messageId, [...(counts.get(messageId) ?? []), count]);
    return counts;
};

test('kill -9 under load loses no message and no alert', async (t) => {
    const { database, receiver, start } = await setUp(t);
    const [acknowledged, shown, read] = [[], [], []];
    for (let kill = 0; kill < KILLS; kill += 1) {
        const server = await start();
        const chat = await server.startChat({ repeatIntervalMin: 5 });
        await succeeded(server.call('POST', `/rooms/${chat.room.id}/read`, { token: chat.token }));
        read.push(chat.message.id);
        const socket = await server.connect({ token: chat.token });
        const target = acknowledged.length + 100 + 37 * (kill % 5);
        const load = sendUntilDown(server, chat.token, acknowledged);
        await waitFor(() => acknowledged.length >= target);
        await server.stop('SIGKILL');
        await Promise.all([load, socket.closed]);
        shown.push(...socket.ofType('message').map(({ message }) => message.id));
    }
    assert.ok(shown.length > 0);
    assert.deepEqual(await missingMessages(database, [...acknowledged, ...shown]), []);
    t.diagnostic(`${KILLS} kills, ${acknowledged.length} acknowledged, ${shown.length} shown, none lost`);

    // The next start comes 20 minutes later, with several ticks missed.
    const sent = [];
    const send = async (userId, payload) => sent.push({ body: { payload } }) && 'delivered';
    const clock = createTestClock({ frozen: true });
    const server = await startTestServer({ database, clock, frozen: true, gateways: { push: { send } } });
    try {
        await server.advance(20 * MINUTE_MS);
        await server.advance(MINUTE_MS);
        const [before, after] = [countsByMessage(receiver.calls), countsByMessage(sent)];
        for (const id of acknowledged) {
            assert.equal(after.get(id)?.length, 1, 'one alert, not one for each missed tick');
            assert.ok(after.get(id)[0] <= Math.max(0, ...(before.get(id) ?? [])) + 1, 'no count was skipped');
        }
        assert.deepEqual(
            read.filter((id) => after.has(id)),
            [],
        );
        await server.advance(10 * MINUTE_MS);
        assert.deepEqual(await database.sql("select id from chat_rooms where state = 'open'"), []);
    } finally {
        await server.close();
    }
});

test('an alert cut off by a crash goes out again with the same count', async (t) => {
    const { receiver, start } = await setUp(t);
    receiver.answer = (response) => receiver.calls.length > 1 && response.end();
    const server = await start();
    await server.startChat();
    await waitFor(() => receiver.calls.length);
    await server.stop('SIGKILL');
    await start();
    await waitFor(() => receiver.calls.length > 1);
    assert.deepEqual(receiver.calls[1].body.payload, {
        ...receiver.calls[0].body.payload,
        url: receiver.calls[1].body.payload.url,
    });
});

test('SIGTERM finishes the work under way and exits cleanly', async (t) => {
    const { database, receiver, start } = await setUp(t);
    receiver.answer = (response) => setTimeout(() => response.end(), 200);
    const server = await start();
    const { token } = await server.signIn();
    const socket = await server.connect({ token });
    const acknowledged = [];
    const load = sendUntilDown(server, token, acknowledged);
    await waitFor(() => acknowledged.length >= 100);

    assert.equal(await server.stop('SIGTERM'), 0);
    assert.equal(await socket.closed, 1012);
    await load;
    assert.equal((await database.sql('select id from messages')).length, acknowledged.length);
    assert.deepEqual(await database.sql('select * from alert_schedules where count <> 1'), []);
    assert.equal(
        server
            .output()
            .trim()
            .split('\n')
            .filter((line) => !/Sign-in|running/.test(line))
            .join(),
        '',
    );
});

test('a locked database refuses sends while reads carry on, then recovers', async (t) => {
    const server = await serverFor(t);
    const { token, code, sender, room } = await server.startChat();
    await server.advance(0);
    const socket = await server.connect({ token });
    const operator = await server.database.openConsole();
    await operator.sql('begin');
    await operator.sql('update users set locale = locale');

    let answered = false;
    const sending = server.send(code, sender).finally(() => (answered = true));
    assert.equal((await server.thread(room, { sender })).messages.length, 1);
    await socket.flush();
    assert.equal(answered, false);
    await refused(sending, 'unavailable');
    assert.deepEqual(socket.ofType('message'), []);

    const waiting = server.send(code, sender);
    await operator.sql('rollback');
    await operator.close();
    assert.equal((await succeeded(waiting)).message.position, 2);
});
