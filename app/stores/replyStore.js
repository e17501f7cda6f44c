import {
    draftProblem,
    EMPTY_DRAFT,
    isInThread,
    retryIfLost,
    saysTheSame,
    toSendError,
    withoutSent,
} from '@qr-messaging/core/chat/draft.js';
import { roomService } from '../services/roomService';
import { clock } from '../utils/clock';
import { randomId } from '../utils/randomId';
import { createAccountStore } from './persistence';
import { useRoomStore } from './roomStore';

/** `attempt` is the last draft sent, with its `clientId`, until it shows in the thread. */
const NO_REPLY = { draft: EMPTY_DRAFT, attempt: null, error: null, sending: false };

const atRest = ([roomId, reply]) => [roomId, { ...reply, error: null, sending: false }];

/** What the owner is writing in each chat. Apart from the chats, so that typing does not rewrite their cache. */
export const useReplyStore = createAccountStore(
    'replies',
    ({ replies }) => ({ replies: Object.fromEntries(Object.entries(replies).map(atRest)) }),
    (set, get) => {
        const replyIn = (roomId) => get().replies[roomId] ?? NO_REPLY;
        const update = (roomId, change) =>
            set({ replies: { ...get().replies, [roomId]: { ...replyIn(roomId), ...change } } });

        return {
            replies: {},

            type: (roomId, text) => update(roomId, { draft: { noteId: null, text }, error: null }),

            /** Sends the draft, with a note if one was tapped. Sending the same thing again stores it once. */
            async send(roomId, noteId) {
                const reply = replyIn(roomId);
                if (reply.sending) return;
                const draft = { ...reply.draft, noteId: noteId ?? reply.draft.noteId };
                const problem = draftProblem(draft);
                if (problem) return update(roomId, { error: { code: problem } });
                const isRepeat = reply.attempt && saysTheSame(draft, reply.attempt);
                const attempt = { ...draft, clientId: isRepeat ? reply.attempt.clientId : randomId() };
                update(roomId, { draft, attempt, sending: true, error: null });
                try {
                    useRoomStore
                        .getState()
                        .absorb(await retryIfLost(() => roomService.send(roomId, attempt), clock));
                } catch (error) {
                    if (replyIn(roomId).attempt !== attempt) return;
                    update(roomId, { error: toSendError(error, clock), sending: false });
                }
            },

            /** Clears what has shown in its thread, by whichever way it came, and drafts whose chat is gone. */
            settle(threads) {
                for (const [roomId, { draft, attempt }] of Object.entries(get().replies)) {
                    if (!threads[roomId]) {
                        set({
                            replies: Object.fromEntries(
                                Object.entries(get().replies).filter(([id]) => id !== roomId),
                            ),
                        });
                    } else if (attempt && isInThread(attempt, threads[roomId])) {
                        update(roomId, { ...NO_REPLY, draft: withoutSent(draft, attempt) });
                    }
                }
            },
        };
    },
);

export const useReply = (roomId) => useReplyStore(({ replies }) => replies[roomId] ?? NO_REPLY);

useRoomStore.subscribe(({ threads }) => useReplyStore.getState().settle(threads));
