/* global STRINGS, CHAT_STYLE -- filled in by the build */
import { createSenderChat, senderPhase, senderStorageKey } from '@qr-messaging/core/chat/senderChat.js';
import { SECOND_MS } from '@qr-messaging/core/limits.js';
import { socketUrl } from '@qr-messaging/core/links.js';
import { mountComposer } from './composer.js';
import { mountConversation } from './conversation.js';
import { mountCountdown } from './countdown.js';
import { element } from './dom.js';
import { isLive, markLive } from './handover.js';
import { followLifecycle } from './lifecycle.js';
import { clock, randomId, request } from './platform.js';
import { openStore } from './store.js';

const start = () => {
    // After a stalled download the script can arrive twice.
    if (isLive()) return;
    markLive();
    document.head.append(element('style', {}, CHAT_STYLE));

    const slug = location.pathname.split('/')[2];
    const chat = createSenderChat({
        slug,
        socketUrl: socketUrl(location.origin),
        WebSocket: window.WebSocket,
        request,
        randomId,
        clock,
        ...openStore(senderStorageKey(slug)),
    });

    const views = [mountComposer, mountCountdown, mountConversation].map((mount) => mount(chat, STRINGS));
    const render = () => {
        const state = chat.getState();
        const phase = senderPhase(state, chat.serverNow());
        views.forEach((show) => show(state, phase));
    };
    chat.subscribe(render);
    setInterval(render, SECOND_MS);
    render();
    followLifecycle(chat);
};

if (document.readyState === 'loading') addEventListener('DOMContentLoaded', start);
else start();
