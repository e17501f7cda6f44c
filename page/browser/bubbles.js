import { messageStatus } from '@qr-messaging/core/chat/thread.js';
import { messageLines } from '@qr-messaging/core/notes.js';
import { element, setText } from './dom.js';

const createBubble = (message, strings) => {
    const author = strings.chat[message.side === 'sender' ? 'you' : 'owner'];
    const lines = messageLines(message, strings).map((line) => element('p', { dir: 'auto' }, line));
    return element(
        'div',
        { class: `message ${message.side}` },
        element('small', { class: 'author' }, author),
        element('div', { class: 'bubble' }, ...lines),
        element('small', {}),
    );
};

/** Keeps one node for each message, so that a screen reader announces a message once. */
export const createBubbles = (strings) => {
    const log = element('div', { role: 'log' });
    const nodes = new Map();

    const show = (messages) => {
        for (const [id, node] of nodes) {
            if (messages.some((message) => message.id === id)) continue;
            node.remove();
            nodes.delete(id);
        }
        messages.forEach((message, index) => {
            if (!nodes.has(message.id)) {
                nodes.set(message.id, log.insertBefore(createBubble(message, strings), log.children[index]));
            }
            if (message.side !== 'sender') return;
            const status = messageStatus(message);
            const receipt = nodes.get(message.id).lastChild;
            receipt.className = `receipt ${status}`;
            setText(receipt, strings.chat[status]);
        });
    };

    return { log, show };
};
