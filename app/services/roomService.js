import { ownerRequest } from './api';

// A room's id can come from a link, so it is escaped.
const roomPath = (id, part) => `/rooms/${encodeURIComponent(id)}/${part}`;

export const roomService = {
    list: (before) => ownerRequest('GET', '/rooms', { params: { before } }),
    getThread: (id) => ownerRequest('GET', roomPath(id, 'messages')),
    send: (id, draft) => ownerRequest('POST', roomPath(id, 'messages'), { body: draft }),
    markRead: (id, upTo) => ownerRequest('POST', roomPath(id, 'read'), { body: { upTo } }),
    end: (id) => ownerRequest('POST', roomPath(id, 'end'), { body: {} }),
};
