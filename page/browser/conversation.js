import { lastUnreadPosition } from '@qr-messaging/core/chat/thread.js';
import { fill } from '@qr-messaging/core/locales/fill.js';
import { createBubbles } from './bubbles.js';
import { element, setText } from './dom.js';

/** The one thing worth knowing while waiting, as a key of the `chat` strings. */
const noticeKey = ({ room, resuming, unreachable }, phase) => {
    const waiting = phase === 'open' || (phase === 'new' && resuming);
    if (!waiting) return undefined;
    if (unreachable) return 'reconnecting';
    return resuming ? 'resuming' : { active: 'reminding', exhausted: 'remindersOver' }[room.reminders];
};

const tabTitle = (state, { chat }) => {
    if (state.messages[state.messages.length - 1]?.side !== 'owner') return chat.title;
    return lastUnreadPosition(state, 'sender') ? `● ${chat.replied}` : chat.replied;
};

const createEnding = (chat, strings) => {
    const heading = element('h2', { tabindex: -1 });
    const detail = element('p', {}, strings.chat.inactiveHint);
    const restart = element('button', {}, strings.chat.newChat);
    const card = element('div', { class: 'card', hidden: '' }, heading, detail, restart);
    restart.onclick = () => {
        chat.startNew();
        document.forms[0].note[0].focus();
    };

    const show = (phase) => {
        const inactive = phase === 'inactive';
        const wasHidden = card.hidden;
        card.hidden = !inactive && phase !== 'ended';
        detail.hidden = !inactive;
        restart.hidden = inactive;
        setText(heading, card.hidden ? '' : strings.errors[inactive ? 'inactive' : 'closed']);
        // The control that had the focus is gone, and moving it here also reads the news aloud.
        if (wasHidden && !card.hidden) heading.focus();
    };

    return { card, show };
};

/** Everything above the form: the messages, what is happening to them, and the ways to end and restart. */
export const mountConversation = (chat, strings) => {
    const bubbles = createBubbles(strings);
    const ending = createEnding(chat, strings);
    const notice = element('p', { role: 'status' });
    const allowance = element('p', {});
    const endButton = element('button', {}, strings.chat.end);
    const actions = element('div', { class: 'actions' }, allowance, endButton);
    let newestId;
    endButton.onclick = chat.end;
    document.forms[0].before(bubbles.log, notice, actions, ending.card);

    return (state, phase) => {
        const key = noticeKey(state, phase);
        setText(notice, key ? strings.chat[key] : '');
        notice.className = key ? `notice ${key}` : '';

        actions.hidden = phase !== 'open';
        if (state.room)
            setText(allowance, fill(strings.chat.messagesLeft, { count: state.room.messagesLeft }));
        endButton.setAttribute('aria-disabled', state.ending);

        const title = tabTitle(state, strings);
        if (document.title !== title) document.title = title;

        bubbles.show(state.messages);
        const newest = state.messages[state.messages.length - 1];
        if (newest && newest.id !== newestId) bubbles.log.lastChild.scrollIntoView({ block: 'center' });
        newestId = newest?.id;
        ending.show(phase);
    };
};
