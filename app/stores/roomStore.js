import { createServerClock } from '@qr-messaging/core/chat/serverClock.js';
import { EMPTY_THREAD, mergeIntoThread, roomIdOf } from '@qr-messaging/core/chat/thread.js';
import { HISTORY_LIFETIME_MS } from '@qr-messaging/core/limits.js';
import { roomService } from '../services/roomService';
import { clock } from '../utils/clock';
import { latestOnly } from '../utils/latestOnly';
import { createAccountStore } from './persistence';

const CHATS_KEPT_FOR_OFFLINE = 50;

export const serverClock = createServerClock(clock);

/** Sets the server's clock by the answer to a request that has just been made. */
const timed = async (request) => {
    const askedAt = clock.now();
    const answer = await request;
    serverClock.observe(answer, askedAt);
    return answer;
};

export const newestFirst = (threads) =>
    Object.values(threads).sort((a, b) => (a.room.openedAt < b.room.openedAt ? 1 : -1));

const byRoomId = (threads) => Object.fromEntries(threads.map((thread) => [thread.room.id, thread]));

const isWithinHistory = ({ room }) =>
    serverClock.now() - Date.parse(room.closedAt ?? room.closesAt) < HISTORY_LIFETIME_MS;

/** Merges a page of the list. A chat that has not changed keeps its identity, so its row is not redrawn. */
const withRooms = (threads, rooms) => {
    const merged = rooms.map(({ lastMessage, ...room }) => {
        const known = threads[room.id];
        const thread = mergeIntoThread(known ?? EMPTY_THREAD, { room, message: lastMessage });
        return JSON.stringify(known) === JSON.stringify(thread) ? known : thread;
    });
    return { ...threads, ...byRoomId(merged) };
};

const pageEnd = ({ rooms, next }) => ({ next, listedSince: next ? rooms.at(-1).openedAt : '' });

export const useRoomStore = createAccountStore(
    'chats',
    ({ threads, listedSince }) => ({
        threads: byRoomId(newestFirst(threads).slice(0, CHATS_KEPT_FOR_OFFLINE)),
        listedSince,
    }),
    (set, get) => ({
        /** `{room, messages}` by room id. A chat that was never opened may hold only its last message. */
        threads: {},
        /** The Inbox has no gaps back to this time. Null until first loaded. */
        listedSince: null,
        /** The cursor for older chats: null at the end of the list, undefined before the first page. */
        next: undefined,
        error: null,

        /** Takes in any server frame or answer about one room. */
        absorb(news) {
            const id = roomIdOf(news);
            const known = get().threads[id];
            if (!known && !news.room) return;
            set({ threads: { ...get().threads, [id]: mergeIntoThread(known ?? EMPTY_THREAD, news) } });
        },

        refresh: latestOnly(
            () => timed(roomService.list()),
            ({ value: page, error }) => {
                if (error) return error.code === 'unauthorized' || set({ error });
                const { threads, next } = get();
                const joinsOlderPages = page.next && next !== undefined && threads[page.rooms.at(-1).id];
                set({
                    threads: withRooms(threads, page.rooms),
                    error: null,
                    ...(!joinsOlderPages && pageEnd(page)),
                });
            },
        ),

        async loadOlder() {
            if (!get().next) return;
            const page = await roomService.list(get().next);
            set({ threads: withRooms(get().threads, page.rooms), ...pageEnd(page) });
        },

        loadThread: async (id) => get().absorb(await timed(roomService.getThread(id))),

        async markRead(id, upTo) {
            await roomService.markRead(id, upTo);
            await get().loadThread(id);
        },

        end: async (id) => get().absorb(await roomService.end(id)),

        dropExpired() {
            const threads = Object.values(get().threads);
            if (!threads.every(isWithinHistory)) set({ threads: byRoomId(threads.filter(isWithinHistory)) });
        },
    }),
);

/** How many chats are waiting to be read, missed ones included. */
export const useUnreadChatCount = () =>
    useRoomStore(
        ({ threads }) => Object.values(threads).filter(({ room }) => room.unreadCount || room.missed).length,
    );
