import { ROOM_LIFETIME_MS } from '../limits.js';
import { draftProblem, editDraft, EMPTY_DRAFT, isInThread, retryIfLost, toSendError } from './draft.js';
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

/**
 * One sender's chat on one code, for the page and the app alike.
 *
 * `request(method, path, {body, authorization})` resolves with the answer's body, and rejects with the
 * API's error or, when no API answer came, `{code: 'offline'}`. `saved` is the last object given to
 * `save`, if any. `randomId()` gives at least 22 random URL-safe characters. `clock` has `now`,
 * `setTimeout` and `clearTimeout`.
 */
export const createSenderChat = ({ slug, socketUrl, request, WebSocket, saved, save, randomId, clock }) => {
    const senderToken = saved?.senderToken ?? randomId();
    const serverClock = createServerClock(clock);
    const listeners = new Set();
    let roomId = saved?.roomId;
    let link;
    let visible = false;
    let stopped = false;
    let reading = false;
    let state = {
        ...EMPTY_THREAD,
        draft: saved?.draft ?? EMPTY_DRAFT,
        error: saved?.draft?.clientId ? { code: 'offline' } : null,
        sending: false,
        inactive: false,
    };

    const call = (method, path, body) =>
        request(method, path, { body, authorization: `Sender ${senderToken}` });

    /** A socket costs bytes on a weak link, so it is open only while there may be a chat to follow. */
    const keepLinkIfNeeded = () => {
        const unresolved = roomId || (state.draft.clientId && state.error?.code === 'offline');
        const needed = !stopped && !state.inactive && (state.room ? state.room.state === 'open' : unresolved);
        if (needed && !link) {
            const hello = { slug, senderToken };
            link = openLink({ url: socketUrl, hello, WebSocket, clock, onFrame, catchUp });
        } else if (!needed && link) {
            link.close();
            link = null;
        }
    };

    const update = (change) => {
        state = { ...state, ...change };
        if (isInThread(state.draft, state)) state = { ...state, draft: EMPTY_DRAFT, error: null };
        save({ senderToken, roomId, draft: state.draft });
        keepLinkIfNeeded();
        listeners.forEach((listener) => listener(state));
        reportRead();
    };

    const absorb = (news) => {
        serverClock.observe(news);
        if (!roomId && news.room?.state === 'open') roomId = news.room.id;
        if (roomId && roomIdOf(news) === roomId) update(mergeIntoThread(state, news));
    };

    const forgetRoom = () => {
        roomId = undefined;
        update({ ...EMPTY_THREAD, error: null });
    };

    const onFrame = (frame) => (frame.code === 'inactive' ? update({ inactive: true }) : absorb(frame));

    const catchUp = async () => {
        try {
            const answer = await call('GET', roomId ? `/rooms/${roomId}/messages` : `/c/${slug}/room`);
            const closedLongAgo =
                Date.parse(answer.now) - Date.parse(answer.room?.closedAt) > ROOM_LIFETIME_MS;
            if (closedLongAgo && !state.room) forgetRoom();
            else absorb(answer);
        } catch ({ code }) {
            if (code === 'not_found') forgetRoom();
            if (code === 'inactive') update({ inactive: true });
        }
    };

    const reportRead = () => {
        const upTo = lastUnreadPosition(state, 'sender');
        if (!visible || reading || !upTo) return;
        reading = true;
        // A failure is not retried here: the next catch-up finds the message still unread.
        call('POST', `/rooms/${roomId}/read`, { upTo })
            .then(catchUp, () => {})
            .then(() => {
                reading = false;
                if (lastUnreadPosition(state, 'sender') > upTo) reportRead();
            });
    };

    const post = async (path, body) => {
        try {
            const answer = await retryIfLost(() => call('POST', path, body), clock);
            roomId = answer.room.id;
            absorb(answer);
            return { error: null };
        } catch (error) {
            if (error.code === 'closed') await catchUp();
            return error.code === 'inactive' ? { inactive: true } : { error: toSendError(error, clock) };
        }
    };

    update({});
    if (link) catchUp();

    return {
        getState: () => state,
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        serverNow: serverClock.now,
        setDraft: (change) => update({ draft: editDraft(state.draft, change), error: null }),
        async send() {
            if (state.sending) return;
            const problem = draftProblem(state.draft);
            if (problem) return update({ error: { code: problem } });
            const draft = { clientId: randomId(), ...state.draft };
            update({ draft, sending: true, error: null });
            // Until the stored room is seen to be open, let the server resume it or open another.
            const outcome = await post(`/c/${slug}/messages`, { ...draft, roomId: state.room?.id });
            if (outcome.error && isInThread(draft, state)) outcome.error = null;
            // Only a send that may have arrived keeps its id.
            const refused = outcome.error && outcome.error.code !== 'offline';
            update({ ...outcome, sending: false, draft: refused ? editDraft(state.draft) : state.draft });
        },
        end: async () => update(await post(`/rooms/${roomId}/end`, {})),
        startNew: forgetRoom,
        /** Messages count as read only while this is true. */
        setVisible(value) {
            visible = value;
            reportRead();
        },
        /** Call on return to the front and when the network comes back. */
        wake: () => link?.wake(),
        stop() {
            stopped = true;
            visible = false;
            keepLinkIfNeeded();
        },
    };
};
