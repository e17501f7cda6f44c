import { formatTimeLeft, timeLeft } from '@qr-messaging/core/chat/thread.js';
import { element, setText } from './dom.js';

/** The time left, in the header. While there is a chat it takes the place of the privacy line. */
export const mountCountdown = (chat, strings) => {
    const header = document.querySelector('header');
    const digits = element('b', { role: 'timer', 'aria-labelledby': 'time-left' });
    const label = element('small', { id: 'time-left' }, strings.chat.timeLeft);
    const countdown = element('p', { class: 'countdown' }, label, digits);
    header.append(countdown);

    return ({ room }, phase) => {
        header.classList.toggle('compact', Boolean(room));
        countdown.hidden = phase !== 'open';
        setText(digits, phase === 'open' ? formatTimeLeft(timeLeft(room, chat.serverNow())) : '');
    };
};
