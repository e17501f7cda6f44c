import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@qr-messaging/core/limits.js';
import { newSenderToken, succeeded } from './support/apiClient.js';
import { assertAbsent, refused } from './support/assertions.js';
import { buyStickers } from './support/orders.js';
import { POSTGRES_URL } from './support/testDatabase.js';
import { serverFor } from './support/testServer.js';

const PHONE = '+821055509876';

const LIST_TABLES = POSTGRES_URL
    ? "select tablename as name from pg_tables where schemaname = 'public'"
    : "select name from sqlite_schema where type = 'table'";

/** Every row of every table, and every byte of the data folder. */
const everythingStored = async (server) => {
    const tables = await Promise.all(
        (await server.sql(LIST_TABLES)).map(({ name }) => server.sql(`select * from ${name}`)),
    );
    // Another process reads the files, since closing one here would drop this process's SQLite locks.
    const folder = server.database.env.DATA_DIR;
    return (
        JSON.stringify(tables) +
        execFileSync(
            'cat',
            readdirSync(folder).map((file) => join(folder, file)),
            { encoding: 'latin1', maxBuffer: Infinity },
        )
    );
};

const fullAccount = async (server) => {
    const { token, user } = await server.signIn(PHONE);
    await succeeded(
        server.call('PUT', '/me/push-token', { token, body: { pushToken: 'tell-tale-push-token' } }),
    );
    const code = await server.createCode(token, { label: 'Tell-tale label' });
    const sender = newSenderToken();
    const { room } = await succeeded(server.send(code, sender, { text: 'Tell-tale words' }));
    const order = await buyStickers(server, token, code);
    const [stored] = await server.sql('select * from users');
    const traces = [
        user.id,
        user.authSubject,
        stored.phone_hash,
        stored.phone_encrypted,
        'tell-tale-push-token',
        code.id,
        code.slug,
        'Tell-tale label',
        room.id,
        'Tell-tale words',
        order.id,
        order.paymentId,
        'Test Recipient',
        'Example Street',
    ];
    return { token, user, code, sender, order, traces };
};

test('deleting an account ends everything at once and frees the number', async (t) => {
    const server = await serverFor(t);
    const { token, user, code, sender } = await fullAccount(server);
    const otherSession = await server.signIn(PHONE);
    const ownerSocket = await server.connect({ token: otherSession.token });
    const senderSocket = await server.connect({ slug: code.slug, senderToken: sender });
    await succeeded(server.call('DELETE', '/me', { token }));

    assert.equal((await senderSocket.next('closed')).reason, 'owner');
    await ownerSocket.closed;
    await refused(server.call('GET', '/me', { token: otherSession.token }), 'unauthorized');
    await refused(server.send(code, sender), 'inactive');
    await server.advance(10 * MINUTE_MS);
    assert.equal(server.pushes.length, 1);
    assertAbsent(await server.sql('select * from users'), ['tell-tale-push-token']);

    const again = await server.signIn(PHONE);
    assert.notEqual(again.user.id, user.id);
    assert.deepEqual(await succeeded(server.call('GET', '/codes', { token: again.token })), { codes: [] });
});

test('the purge waits for a paid order to ship, then leaves only its amount and date', async (t) => {
    const server = await serverFor(t);
    const { token, order, traces } = await fullAccount(server);
    const paidAt = server.clock.now();
    const before = await everythingStored(server);
    assert.deepEqual(
        traces.filter((trace) => !before.includes(trace)),
        [],
    );
    await succeeded(server.call('DELETE', '/me', { token }));
    await server.advance(DAY_MS);
    assert.equal((await server.sql('select * from orders_to_ship'))[0].shipping_name, 'Test Recipient');

    await server.sql("update sticker_orders set status = 'shipped'");
    await server.advance(0);
    assertAbsent(await everythingStored(server), traces);
    assert.deepEqual(await server.sql('select * from retained_sales'), [
        { amount_minor: order.amountMinor, currency: 'USD', paid_at: paidAt },
    ]);
});

test('the purge never waits past 30 days, and without an order it does not wait', async (t) => {
    const server = await serverFor(t);
    const { token, traces } = await fullAccount(server);
    const plain = await server.startChat();
    for (const account of [token, plain.token])
        await succeeded(server.call('DELETE', '/me', { token: account }));
    await server.advance(0);
    assertAbsent(await everythingStored(server), [plain.user.id, plain.code.slug, plain.message.id]);

    await server.advance(29 * DAY_MS);
    assert.equal((await server.sql('select * from pending_deletions')).length, 1);
    await server.advance(DAY_MS - 1);
    assertAbsent(await everythingStored(server), traces);
    assert.equal((await server.sql('select * from issued_slugs')).length, 2);
});

test('a chat goes 7 days after it closed, and a deleted code with it', async (t) => {
    const server = await serverFor(t);
    const { token, code, sender, room } = await server.startChat();
    await succeeded(server.send(code, sender, { text: 'Tell-tale words' }));
    await server.advance(5 * MINUTE_MS);
    await succeeded(server.call('DELETE', `/codes/${code.id}`, { token }));

    await server.advance(7 * DAY_MS - 1);
    assert.equal((await server.thread(room, { token })).messages.length, 2);
    await server.advance(1);
    await refused(server.call('GET', `/rooms/${room.id}/messages`, { token }), 'not_found');
    assertAbsent(await everythingStored(server), ['Tell-tale words', room.id, code.slug, code.label]);
});
