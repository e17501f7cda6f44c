import { EMPTY_THREAD, lastUnreadPosition, timeLeft } from '@qr-messaging/core/chat/thread.js';
import { useEffect, useState } from 'react';
import { useAlertStore } from '../stores/alertStore';
import { useConnectionStore } from '../stores/connectionStore';
import { serverClock, useRoomStore } from '../stores/roomStore';
import { useInView } from './useInView';
import { useTicker } from './useTicker';

/** One chat for its owner, kept current and marked read only while it is in view. */
export const useOwnerChat = (roomId) => {
    const thread = useRoomStore(({ threads }) => threads[roomId] ?? EMPTY_THREAD);
    const syncCount = useConnectionStore((state) => state.syncCount);
    const inView = useInView();
    const [error, setError] = useState(null);
    const { room, messages } = thread;
    // Reading up to a position covers all before it, so all of those must be on screen.
    const hasNoGaps = messages.length === messages.at(-1)?.position;
    const readUpTo = inView && hasNoGaps ? lastUnreadPosition(thread, 'owner') : 0;
    const millisecondsLeft = room ? timeLeft(room, serverClock.now()) : 0;
    useTicker(inView && millisecondsLeft > 0);

    useEffect(() => {
        if (inView)
            useRoomStore
                .getState()
                .loadThread(roomId)
                .then(() => setError(null), setError);
    }, [roomId, inView, syncCount]);

    useEffect(() => {
        if (readUpTo) useRoomStore.getState().markRead(roomId, readUpTo).catch(setError);
    }, [roomId, readUpTo, syncCount]);

    useEffect(() => {
        if (!inView) return undefined;
        const { setRoomInView } = useAlertStore.getState();
        setRoomInView(roomId);
        return () => setRoomInView(null);
    }, [roomId, inView]);

    return { room, messages, millisecondsLeft, error };
};
