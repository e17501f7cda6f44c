import { MAX_TEXT_LENGTH, textLength } from '../limits.js';
import { fill } from '../locales/fill.js';

const RETRY_DELAYS_MS = [400, 1200];

/** A draft gains a `clientId` when first sent and loses it when edited, so a resend is stored once. */
export const EMPTY_DRAFT = { noteId: null, text: '' };

export const editDraft = ({ noteId, text }, change) => ({ noteId, text, ...change });

export const saysTheSame = (draft, other) =>
    draft.noteId === other.noteId && draft.text.trim() === other.text.trim();

/** What is left of a draft once `sent` is stored: only what was chosen or typed since. */
export const withoutSent = ({ noteId, text }, sent) => ({
    noteId: noteId === sent.noteId ? null : noteId,
    text: text.startsWith(sent.text) ? text.slice(sent.text.length).trim() : text,
});

/** After these errors the server may hold the message all the same. */
export const mayHaveArrived = ({ code }) => ['offline', 'unavailable', 'internal'].includes(code);

/** Why a draft cannot be sent, as a key of a language's `errors`, or null. */
export const draftProblem = ({ noteId, text }) => {
    const length = textLength(text);
    if (length > MAX_TEXT_LENGTH) return 'too_long';
    return noteId || length ? null : 'empty';
};

export const isInThread = (draft, { messages }) =>
    Boolean(draft.clientId) && messages.some((message) => message.clientId === draft.clientId);

/** Runs a request that is safe to repeat, again if its answer was lost. */
export const retryIfLost = async (attempt, clock) => {
    for (const delay of RETRY_DELAYS_MS) {
        try {
            return await attempt();
        } catch (error) {
            if (error.code !== 'offline' && error.code !== 'unavailable') throw error;
        }
        await new Promise((resolve) => clock.setTimeout(resolve, delay));
    }
    return attempt();
};

/** What to keep of a failed send. `reopensAt` is by the device's clock, the one its user reads. */
export const toSendError = ({ code, excerpt, retryAfter }, clock) => ({
    code,
    excerpt,
    reopensAt: retryAfter && clock.now() + retryAfter * 1000,
});

/** The sentences for a failed send. `strings` is one language's file. */
export const describeSendError = ({ code, excerpt, reopensAt }, { tag, errors }) => {
    const lines = [fill(errors[code] ?? errors.failed, { excerpt, max: MAX_TEXT_LENGTH })];
    if (reopensAt) {
        const nextWholeMinute = new Date(Math.ceil(reopensAt / 60_000) * 60_000);
        const time = nextWholeMinute.toLocaleTimeString(tag, { hour: 'numeric', minute: '2-digit' });
        lines.push(fill(errors.reopensAt, { time }));
    }
    return lines;
};
