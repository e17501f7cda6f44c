import { orderService } from '../services/orderService';

/** Orders hold an address and are paid with a card, so nothing about them is cached. */
export const orderStore = {
    loadCatalogue: orderService.getCatalogue,
    loadOrder: orderService.get,

    /** Safe to repeat with the same `clientId`: an order that was paid comes back as it is. */
    async checkOut(fields, card) {
        const order = await orderService.save(fields);
        return ['paid', 'shipped'].includes(order.status) ? order : orderService.pay(order.id, card);
    },
};
