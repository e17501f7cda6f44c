/** Inlined in the first response: fetches the chat's script until it arrives, and holds an early Send for it. */
import { isLive, markEarlySend, typedDraft, wasSentEarly } from './handover.js';

const RETRY_MS = 2000;
const STALLED_MS = 15_000;

const { src, sending, offline } = document.currentScript.dataset;
let tries = 0;
let timer;

const showOnButton = (label) => {
    if (!isLive() && wasSentEarly()) document.forms[0].send.textContent = label;
};

const giveUpOnTry = (delay) => {
    showOnButton(offline);
    clearTimeout(timer);
    timer = setTimeout(load, delay);
};

const load = () => {
    if (isLive()) return;
    const script = document.createElement('script');
    // Under the same URL a retry would queue behind the stalled download.
    script.src = tries++ ? `${src}?${tries}` : src;
    script.onerror = () => giveUpOnTry(RETRY_MS);
    document.head.append(script);
    timer = setTimeout(giveUpOnTry, STALLED_MS);
};

addEventListener('submit', (event) => {
    event.preventDefault();
    const { noteId, text } = typedDraft();
    if (noteId || text) markEarlySend();
    showOnButton(sending);
});

load();
