import { ownerRequest } from './api';

export const orderService = {
    getCatalogue: () => ownerRequest('GET', '/catalogue'),
    get: (id) => ownerRequest('GET', `/orders/${encodeURIComponent(id)}`),
    save: (fields) => ownerRequest('POST', '/orders', { body: fields }),
    pay: (id, card) => ownerRequest('POST', `/orders/${id}/pay`, { body: card }),
};
