import { createSenderChat, senderStorageKey } from '@qr-messaging/core/chat/senderChat.js';
import { socketUrl } from '@qr-messaging/core/links.js';
import { serverUrl } from '../config/server';
import { clock } from '../utils/clock';
import { randomId } from '../utils/randomId';
import { request } from './api';
import { storageService } from './storageService';

export const senderService = {
    getCodeInfo: (slug) => request('GET', `/c/${encodeURIComponent(slug)}/info`),
    async openChat(slug) {
        const key = senderStorageKey(slug);
        return createSenderChat({
            slug,
            socketUrl: socketUrl(serverUrl()),
            request,
            WebSocket,
            saved: await storageService.getItem(key),
            save: (value) => storageService.setItem(key, value),
            randomId,
            clock,
        });
    },
};
