import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { renderStickerArtwork } from '@qr-messaging/core/print/stickers.js';
import { succeeded } from './support/apiClient.js';
import { buyStickers, orderForm, placeOrder } from './support/orders.js';
import { CLI } from './support/serverProcess.js';
import { serverFor } from './support/testServer.js';

const fromRoot = (path) => readFileSync(new URL(`../../${path}`, import.meta.url), 'utf8');
const command = (args, env) =>
    promisify(execFile)(process.execPath, [CLI, ...args], { env, cwd: env?.DATA_DIR });

const setUp = async (t) => {
    const server = await serverFor(t);
    const { token } = await server.signIn();
    const code = await server.createCode(token, { iconKey: 'van' });
    return { server, token, code, unpaid: await placeOrder(server, token, orderForm(code)) };
};

test('the statements in the docs work while the server is up', async (t) => {
    const { server, token, code, unpaid } = await setUp(t);
    const [toShip, ship, cancel, deletions] = fromRoot('docs/operating.md').match(/^(SELECT|UPDATE) .*;$/gm);
    const [first, second] = [await buyStickers(server, token, code), await buyStickers(server, token, code)];
    assert.deepEqual((await server.sql(toShip)).map(({ id }) => id).sort(), [first.id, second.id]);

    await server.sql(ship.replace('ORDER_ID', first.id));
    assert.equal((await succeeded(server.call('GET', `/orders/${first.id}`, { token }))).status, 'shipped');
    for (const [status, { id }] of [
        ['posted', second],
        ['failed', second],
        ['shipped', unpaid],
        ['paid', unpaid],
    ]) {
        await assert.rejects(
            server.sql(`update sticker_orders set status = '${status}' where id = '${id}'`),
            /status_must/,
        );
    }

    await succeeded(server.call('DELETE', '/me', { token }));
    await server.advance(0);
    const [waiting] = await server.sql(deletions);
    assert.equal(waiting.waiting_order_id, second.id);
    assert.equal(
        waiting.requested_utc,
        new Date(server.clock.now()).toISOString().slice(0, 19).replace('T', ' '),
    );
    await server.sql(cancel.replace('ORDER_ID', second.id));
    await server.advance(0);
    assert.deepEqual([await server.sql(deletions), await server.sql(toShip)], [[], []]);
    assert.equal((await server.sql('select * from retained_sales')).length, 1);
});

test('the sticker command writes a paid order’s artwork, and refuses any other', async (t) => {
    const { server, token, code, unpaid } = await setUp(t);
    const env = { ...server.database.env, PUBLIC_URL: server.url };
    const order = await buyStickers(server, token, code);
    const { stdout } = await command(['sticker', order.id], env);
    assert.equal(
        readFileSync(join(env.DATA_DIR, stdout.trim()), 'utf8'),
        renderStickerArtwork({
            size: 'large',
            quantity: 2,
            url: code.url,
            purpose: 'car',
            iconKey: 'van',
            locale: 'en',
            trial: true,
        }),
    );
    await assert.rejects(command(['sticker', unpaid.id], env), /not paid/);
    await assert.rejects(command(['sticker', 'none'], env), /no order none/);
});

test('the command has help and a version, and names a wrong option', async () => {
    assert.match((await command(['--help'])).stdout, /sticker ORDER_ID/);
    assert.equal((await command(['--version'])).stdout.trim(), JSON.parse(fromRoot('package.json')).version);
    await assert.rejects(command(['--wrong']), /Unknown option '--wrong'/);
});
