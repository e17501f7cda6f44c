import { notificationService } from '../services/notificationService';
import { hideToast, showAlertToast } from '../utils/toasts';
import { createAccountStore } from './persistence';
import { useRoomStore } from './roomStore';
import { useSessionStore } from './sessionStore';

// Showing takes several steps, and a dismissal must not overtake it.
let queue = Promise.resolve();
const inTurn = (step) => (queue = queue.then(step).catch(() => false));

let toastedKey;

const isAnswered = ({ roomId, messageId }) => {
    const thread = useRoomStore.getState().threads[roomId];
    if (!thread) return false;
    if (thread.room.state !== 'open') return true;
    return !thread.room.unreadCount && thread.messages.some(({ id }) => id === messageId);
};

export const useAlertStore = createAccountStore(
    'alerts',
    ({ ringing }) => ({ ringing }),
    (set, get) => ({
        /** `granted`, `denied` or `undecided`; null until checked. */
        permission: null,
        /** `{roomId, messageId}` for each notification on show, by collapse key. */
        ringing: {},
        /** The chat on screen with the app in front. It needs no alert. */
        roomInView: null,

        checkPermission: async () => set({ permission: await notificationService.getPermission() }),

        async askPermission() {
            await notificationService.askPermission();
            await get().checkPermission();
        },

        setRoomInView: (roomInView) => set({ roomInView }),

        async ring(payload) {
            const { collapseKey, roomId, messageId } = payload;
            if (roomId && (roomId === get().roomInView || isAnswered(payload))) return;
            set({ ringing: { ...get().ringing, [collapseKey]: { roomId, messageId } } });
            const seen = await inTurn(() => notificationService.show(payload));
            if (seen || !get().ringing[collapseKey]) return;
            toastedKey = collapseKey;
            showAlertToast(payload, () => {
                hideToast();
                useSessionStore.getState().wantRoom(roomId);
            });
        },
    }),
);

export const watchAlertTaps = () => notificationService.onTap(useSessionStore.getState().wantRoom);

useRoomStore.subscribe(() => {
    const alerts = Object.entries(useAlertStore.getState().ringing);
    const waiting = alerts.filter(([, alert]) => !isAnswered(alert));
    if (waiting.length < alerts.length) useAlertStore.setState({ ringing: Object.fromEntries(waiting) });
});

// A notification goes when its entry does: on read, on close and on sign-out alike.
useAlertStore.subscribe(({ ringing }, previous) => {
    for (const collapseKey of Object.keys(previous.ringing).filter((key) => !ringing[key])) {
        inTurn(() => notificationService.dismiss(collapseKey));
        if (collapseKey === toastedKey) hideToast();
    }
});
