import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalCardProcessor } from '../gateways/local.js';
import { succeeded } from './support/apiClient.js';
import { assertAbsent, refused, times } from './support/assertions.js';
import { APPROVED_CARD, DECLINED_CARD, orderForm, pay, placeOrder } from './support/orders.js';
import { serverFor } from './support/testServer.js';

const setUp = async (t, options) => {
    const server = await serverFor(t, options);
    const { token } = await server.signIn();
    return { server, token, code: await server.createCode(token) };
};

test('the server prices an order, a declined card fails it, and another card pays it', async (t) => {
    const { server, token, code } = await setUp(t);
    const { sizes } = await succeeded(server.call('GET', '/catalogue'));
    const price = (size) => sizes.find((entry) => entry.size === size).unitAmountMinor;
    const form = orderForm(code, { amountMinor: 1, status: 'paid' });
    const order = await placeOrder(server, token, form);
    assert.deepEqual([order.amountMinor, order.status], [2 * price('large'), 'pending_payment']);

    assert.equal((await succeeded(pay(server, token, order, DECLINED_CARD))).status, 'failed');
    await refused(pay(server, token, order, { ...APPROVED_CARD, number: '4111 1111 1111 1111' }), 'invalid');
    const edited = await placeOrder(server, token, { ...form, quantity: 3, size: 'small' });
    assert.deepEqual([edited.id, edited.amountMinor], [order.id, 3 * price('small')]);

    const paid = await succeeded(pay(server, token, order));
    assert.equal(paid.status, 'paid');
    assert.deepEqual(await placeOrder(server, token, { ...form, quantity: 5 }), paid);
    assert.deepEqual(await succeeded(pay(server, token, order, DECLINED_CARD)), paid);
    assertAbsent(
        [await server.sql('select * from sticker_orders'), server.logged],
        ['42424242', '4242 4242', '40000000', '12/39'],
    );
});

test('a double tap and a lost answer pay once', async (t) => {
    const processor = createLocalCardProcessor();
    const payments = new Set();
    const charge = async (request) => {
        const outcome = await processor.charge(request);
        const isFirst = payments.size === 0;
        payments.add(outcome.paymentId);
        if (isFirst) throw new Error('The answer was lost');
        return outcome;
    };
    const { server, token, code } = await setUp(t, { gateways: { cards: { charge } } });
    const form = orderForm(code);
    const [order] = await times(5, () => placeOrder(server, token, form));
    await refused(pay(server, token, order), 'gateway_failed');
    assert.equal((await placeOrder(server, token, { ...form, quantity: 5 })).quantity, 2);

    const answers = await times(5, () => succeeded(pay(server, token, order)));
    assert.deepEqual([...new Set(answers.map(({ paymentId }) => paymentId))], [...payments]);
    assert.equal(payments.size, 1);
    assert.equal((await server.sql('select * from sticker_orders')).length, 1);
});

test('an order outside the catalogue is refused', async (t) => {
    const { server, token, code } = await setUp(t);
    for (const fields of [
        { quantity: 0 },
        { quantity: 6 },
        { size: 'huge' },
        { shippingName: ' ' },
        { shippingAddress: '' },
    ]) {
        await refused(server.call('POST', '/orders', { token, body: orderForm(code, fields) }), 'invalid');
    }
});
