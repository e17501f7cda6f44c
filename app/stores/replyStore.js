import {
    draftProblem,
    editDraft,
    EMPTY_DRAFT,
    isInThread,
    retryIfLost,
    toSendError,
} from '@qr-messaging/core/chat/draft.js';
import { roomService } from '../services/roomService';
import { clock } from '../utils/clock';
import { randomId } from '../utils/randomId';
import { createAccountStore } from './persistence';
import { useRoomStore } from './roomStore';

const NO_REPLY = { draft: EMPTY_DRAFT, error: null, sending: false };

/** What the owner is writing in each chat. Apart from the chats, so that typing does not rewrite their cache. */
export const useReplyStore = createAccountStore(
    'replies',
    ({ replies }) => ({
        replies: Object.fromEntries(
            Object.entries(replies).map(([id, { draft }]) => [id, { ...NO_REPLY, draft }]),
        ),
    }),
    (set, get) => {
        const replyIn = (roomId) => get().replies[roomId] ?? NO_REPLY;
        const update = (roomId, change) =>
            set({ replies: { ...get().replies, [roomId]: { ...replyIn(roomId), ...change } } });

        return {
            replies: {},

            type: (roomId, text) =>
                update(roomId, {
                    draft: editDraft(replyIn(roomId).draft, { text, noteId: null }),
                    error: null,
                }),

            /** Sends the draft, with a note if one was tapped. Sending the same thing again stores it once. */
            async send(roomId, noteId) {
                const { draft: written, sending } = replyIn(roomId);
                if (sending) return;
                const chosen = noteId && noteId !== written.noteId ? editDraft(written, { noteId }) : written;
                const problem = draftProblem(chosen);
                if (problem) return update(roomId, { error: { code: problem } });
                const draft = { clientId: randomId(), ...chosen };
                update(roomId, { draft, sending: true, error: null });
                try {
                    useRoomStore
                        .getState()
                        .absorb(await retryIfLost(() => roomService.send(roomId, draft), clock));
                } catch (error) {
                    if (replyIn(roomId).draft === draft) update(roomId, { error: toSendError(error, clock) });
                }
                if (get().replies[roomId]) update(roomId, { sending: false });
            },
        };
    },
);

export const useReply = (roomId) => useReplyStore(({ replies }) => replies[roomId] ?? NO_REPLY);

// A draft is done with once it shows in its thread, by whichever way it came, or its chat is gone.
useRoomStore.subscribe(({ threads }) => {
    if (!useRoomStore.persist.hasHydrated()) return;
    const replies = Object.entries(useReplyStore.getState().replies);
    const unsent = replies.filter(([id, { draft }]) => threads[id] && !isInThread(draft, threads[id]));
    if (unsent.length < replies.length) useReplyStore.setState({ replies: Object.fromEntries(unsent) });
});
