/** What an alert says. It crosses gateways and shows on lock screens, so never the label or free text. */
import { MINUTE_MS } from '@qr-messaging/core/limits.js';
import { appUrl } from '@qr-messaging/core/links.js';
import { STRINGS } from '@qr-messaging/core/locales/index.js';
import { isoTime } from './views.js';

const TEST_LIFETIME_MS = 10 * MINUTE_MS;

export const chatPath = (roomId) => `chat/${roomId}`;

export const alertPayload = ({ config }, { roomId, messageId, noteId, locale, closesAt }, count) => {
    const { alert, notes } = STRINGS[locale];
    return {
        roomId,
        messageId,
        count,
        title: count === 1 ? alert.title : alert.reminderTitle,
        body: noteId ? notes[noteId] : alert.textOnly,
        url: appUrl(config.publicUrl, chatPath(roomId)),
        collapseKey: roomId,
        expiresAt: isoTime(closesAt),
    };
};

export const testPayload = ({ config }, locale, now) => ({
    test: true,
    roomId: null,
    messageId: null,
    count: 1,
    title: STRINGS[locale].alert.testTitle,
    body: STRINGS[locale].alert.testBody,
    url: appUrl(config.publicUrl, ''),
    collapseKey: 'test',
    expiresAt: isoTime(now + TEST_LIFETIME_MS),
});
