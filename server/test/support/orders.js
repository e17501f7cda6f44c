import { randomUUID } from 'node:crypto';
import { succeeded } from './apiClient.js';

export const APPROVED_CARD = { number: '4242 4242 4242 4242', expiry: '12/39', cvc: '731' };
export const DECLINED_CARD = { ...APPROVED_CARD, number: '4000-0000-0000-0002' };

export const orderForm = (code, fields) => ({
    clientId: randomUUID(),
    codeId: code.id,
    quantity: 2,
    size: 'large',
    shippingName: 'Test Recipient',
    shippingAddress: '1 Example Street\nExample Town',
    ...fields,
});

export const pay = (server, token, order, card = APPROVED_CARD) =>
    server.call('POST', `/orders/${order.id}/pay`, { token, body: card });

export const placeOrder = (server, token, form) =>
    succeeded(server.call('POST', '/orders', { token, body: form }));

export const buyStickers = async (server, token, code) =>
    succeeded(pay(server, token, await placeOrder(server, token, orderForm(code))));
