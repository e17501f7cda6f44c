import { ROOM_LIFETIME_MS } from '../limits.js';
import {
    draftProblem,
    editDraft,
    EMPTY_DRAFT,
    isInThread,
    mayHaveArrived,
    retryIfLost,
    saysTheSame,
    toSendError,
    withoutSent,
} from './draft.js';
import { openLink } from './link.js';
import { createServerClock } from './serverClock.js';
import { EMPTY_THREAD, lastUnreadPosition, mergeIntoThread, roomIdOf, timeLeft } from './thread.js';

/** Where a client keeps what `save` hands it. Each code has its own entry, and so its own token. */
export const senderStorageKey = (slug) => `sender-chat:${slug}`;

/** `new`, `open`, `ended` or `inactive`. */
export const senderPhase = ({ inactive, room }, serverNow) => {
    if (inactive) return 'inactive';
    if (!room) return 'new';
    return timeLeft(room, serverNow) ? 'open' : 'ended';
};

const closedLongAgo = ({ room, now }) => Date.parse(now) - Date.parse(room?.closedAt) > ROOM_LIFETIME_MS;

/**
 * One sender's chat on one code, for the page and the app alike.
 *
 * `request(method, path, {body, authorization})` resolves with the answer's body, and rejects with the
 * API's error or, when no API answer came, `{code: 'offline'}`. `saved` is the last object given to
 * `save`, if any. `randomId()` gives at least 22 random URL-safe characters. `clock` has `now`,
 * `setTimeout` and `clearTimeout`.
 *
 * The state is a thread with `draft`, `error`, `sending`, `ending`, `inactive`, `resuming` (a saved chat
 * has yet to load) and `unreachable` (the last try to fetch news got none).
 */
export const createSenderChat = ({ slug, socketUrl, request, WebSocket, saved, save, randomId, clock }) => {
    const senderToken = saved?.senderToken ?? randomId();
    const serverClock = createServerClock(clock);
    const listeners = new Set();
    let roomId = saved?.roomId;
    let leftRoomId;
    // The last draft sent with no word of its fate. Once any chat it opened is over, a resend is a new message.
    let attempt = clock.now() - saved?.attempt?.at < ROOM_LIFETIME_MS ? saved.attempt : null;
    let lastSaved;
    let link;
    let visible = false;
    let stopped = false;
    let reading = false;

    /** A draft that says what the attempt said is that attempt, however it was edited in between. */
    const withAttemptId = (draft) =>
        attempt && saysTheSame(draft, attempt) ? { ...draft, clientId: attempt.clientId } : draft;

    const savedDraft = withAttemptId(editDraft(saved?.draft ?? EMPTY_DRAFT));
    let state = {
        ...EMPTY_THREAD,
        draft: savedDraft,
        error: savedDraft.clientId ? { code: 'offline' } : null,
        sending: false,
        ending: false,
        inactive: false,
        unreachable: false,
    };

    const call = async (method, path, body) => {
        const askedAt = clock.now();
        const answer = await request(method, path, { body, authorization: `Sender ${senderToken}` });
        serverClock.observe(answer, askedAt);
        return answer;
    };

    /** A socket costs bytes on a weak link, so it is open only while there may be a chat to follow. */
    const keepLinkIfNeeded = () => {
        const mayHaveChat = roomId || (attempt && (link || !state.sending));
        const needed = !stopped && !state.inactive && state.room?.state !== 'closed' && mayHaveChat;
        if (needed && !link) {
            const hello = { slug, senderToken };
            link = openLink({ url: socketUrl, hello, WebSocket, clock, onFrame, catchUp });
        } else if (!needed && link) {
            link.close();
            link = null;
        }
    };

    /** Writing only on a change keeps an idle tab from undoing what another has saved. */
    const saveIfChanged = () => {
        const record = { senderToken, roomId, draft: state.draft, attempt };
        const serialised = JSON.stringify(record);
        if (serialised !== lastSaved) save(record);
        lastSaved = serialised;
    };

    const update = (change) => {
        state = { ...state, ...change };
        state.resuming = Boolean(roomId) && !state.room;
        if (attempt && isInThread(attempt, state)) {
            state = { ...state, draft: withoutSent(state.draft, attempt), error: null };
            attempt = null;
        }
        saveIfChanged();
        keepLinkIfNeeded();
        listeners.forEach((listener) => listener(state));
        reportRead();
    };

    const switchRoom = (id) => {
        if (id === roomId) return;
        leftRoomId = roomId;
        roomId = id;
        state = { ...state, ...EMPTY_THREAD };
    };

    const absorb = (news) => {
        const { room } = news;
        if (!roomId && room?.state === 'open' && room.id !== leftRoomId) switchRoom(room.id);
        const isOurs = roomId && roomIdOf(news) === roomId;
        update({ ...(isOurs && mergeIntoThread(state, news)), unreachable: false });
    };

    const forgetRoom = () => {
        switchRoom(undefined);
        update({ error: state.draft.clientId ? state.error : null });
    };

    const onFrame = (frame) => {
        serverClock.observe(frame, -Infinity);
        if (frame.code === 'inactive') update({ inactive: true });
        else absorb(frame);
    };

    const catchUp = async () => {
        const asked = roomId;
        try {
            const answer = await call('GET', asked ? `/rooms/${asked}/messages` : `/c/${slug}/room`);
            if (!state.resuming || !closedLongAgo(answer)) return absorb(answer);
        } catch ({ code }) {
            if (code !== 'not_found') {
                update(code === 'inactive' ? { inactive: true } : { unreachable: true });
                return false;
            }
        }
        // The saved room is gone or long over, though another tab may have opened one since.
        if (asked && asked === roomId) {
            forgetRoom();
            return catchUp();
        }
    };

    const reportRead = async () => {
        const upTo = lastUnreadPosition(state, 'sender');
        if (!visible || reading || !upTo) return;
        const messageIds = state.messages.filter(({ side }) => side === 'owner').map(({ id }) => id);
        reading = true;
        // A failure is not retried here: the next update finds the message still unread.
        const answer = await call('POST', `/rooms/${roomId}/read`, { upTo }).catch(() => null);
        reading = false;
        if (answer)
            absorb({ ...answer, messageIds, status: 'read', at: new Date(serverClock.now()).toJSON() });
    };

    const post = (path, body) => retryIfLost(() => call('POST', path, body), clock);

    const explainFailedSend = async (error) => {
        if (error.code === 'closed' || error.code === 'not_found') await catchUp();
        // The socket or a catch-up may have shown the message stored while its own answer was lost.
        if (!attempt) return {};
        if (!mayHaveArrived(error)) attempt = null;
        const draft = withAttemptId(editDraft(state.draft));
        return error.code === 'inactive'
            ? { draft, inactive: true }
            : { draft, error: toSendError(error, clock) };
    };

    const send = async () => {
        if (state.sending) return;
        const problem = draftProblem(state.draft);
        if (problem) return update({ error: { code: problem } });
        const draft = { clientId: randomId(), ...state.draft };
        attempt = { ...draft, at: clock.now() };
        update({ draft, sending: true, error: null });
        let outcome;
        try {
            // Until the saved room has loaded, let the server resume it or open another.
            const answer = await post(`/c/${slug}/messages`, { ...draft, roomId: state.room?.id });
            switchRoom(answer.room.id);
            absorb(answer);
            // A late resend can find its chat over, with replies that no link will fetch.
            if (answer.room.state === 'closed') await catchUp();
        } catch (error) {
            outcome = await explainFailedSend(error);
        }
        update({ ...outcome, sending: false });
    };

    const end = async () => {
        if (state.ending || !roomId) return;
        update({ ending: true, error: null });
        await post(`/rooms/${roomId}/end`, {}).then(absorb, () => {});
        // This fetches a reply that crossed with the ending, and tells whether a lost request arrived.
        await catchUp();
        update({ ending: false, ...(state.room?.state === 'open' && { error: { code: 'end_failed' } }) });
    };

    update({});
    if (saved) catchUp();

    return {
        getState: () => state,
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        serverNow: serverClock.now,
        setDraft: (change) => update({ draft: withAttemptId(editDraft(state.draft, change)), error: null }),
        send,
        end,
        startNew: forgetRoom,
        /** Messages count as read only while this is true. */
        setVisible(value) {
            visible = value;
            reportRead();
        },
        /** Call on return to the front and when the network comes back. */
        wake() {
            if (link) link.wake();
            else if (!stopped && !roomId) catchUp();
        },
        stop() {
            stopped = true;
            visible = false;
            keepLinkIfNeeded();
        },
    };
};
