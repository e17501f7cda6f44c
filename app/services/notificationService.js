import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'alerts';

Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

/** Android asks for permission only once a channel exists. Setting it again keeps the owner's choices. */
const ensureChannel = async () =>
    Platform.OS === 'android'
        ? Notifications.setNotificationChannelAsync(CHANNEL_ID, {
              name: 'Message alerts',
              importance: Notifications.AndroidImportance.MAX,
              enableVibrate: true,
              vibrationPattern: [0, 500, 250, 500, 250, 500],
          })
        : null;

const getPermission = async () => {
    const channel = await ensureChannel();
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted) return canAskAgain ? 'undecided' : 'denied';
    return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
};

export const notificationService = {
    /** `granted`, `denied`, or `undecided` while the system will still ask. */
    getPermission,

    async askPermission() {
        await ensureChannel();
        await Notifications.requestPermissionsAsync();
    },

    /** Shows an alert in place of the last one with its `collapseKey`. Resolves false if it may go unseen. */
    async show({ collapseKey, title, body, roomId }) {
        if ((await getPermission()) !== 'granted') return false;
        // A notification that is only updated may stay silent.
        await Notifications.dismissNotificationAsync(collapseKey);
        await Notifications.scheduleNotificationAsync({
            identifier: collapseKey,
            content: { title, body, data: { roomId }, sound: true, interruptionLevel: 'timeSensitive' },
            trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
        });
        return true;
    },

    dismiss: (collapseKey) => Notifications.dismissNotificationAsync(collapseKey),

    /** Calls back with the room of each tapped alert, the one that launched the app included, once each. */
    onTap(listener) {
        let lastTap;
        const take = (response) => {
            if (!response) return;
            Notifications.clearLastNotificationResponse();
            const { date, request } = response.notification;
            const tap = `${request.identifier} ${date}`;
            if (tap !== lastTap) listener(request.content.data?.roomId);
            lastTap = tap;
        };
        const subscription = Notifications.addNotificationResponseReceivedListener(take);
        take(Notifications.getLastNotificationResponse());
        return () => subscription.remove();
    },
};
