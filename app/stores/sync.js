import { connectionService } from '../services/connectionService';
import { systemService } from '../services/systemService';
import { useAlertStore } from './alertStore';
import { useCodeStore } from './codeStore';
import { useConnectionStore } from './connectionStore';
import { serverClock, useRoomStore } from './roomStore';
import { revokeOldTokens, useSessionStore } from './sessionStore';

/** Calls back on each return to the front and each change of network. Returns the way to stop. */
export const onWake = (listener) => {
    const stops = [
        systemService.onFrontChange((inFront) => inFront && listener()),
        connectionService.onNetworkChange(listener),
    ];
    return () => stops.forEach((stop) => stop());
};

/** Brings everything that the owner sees up to date. Resolves with whether the server answered. */
export const catchUp = async () => {
    useRoomStore.getState().dropExpired();
    await Promise.all([
        useSessionStore.getState().refreshUser(),
        useSessionStore.getState().registerPushToken(),
        useCodeStore.getState().refresh(),
        useRoomStore.getState().refresh(),
    ]);
    useConnectionStore.getState().countSync();
    return useConnectionStore.getState().online;
};

const onFrame = (frame) => {
    // There is no telling how long a frame has waited in a buffer.
    serverClock.observe({ now: frame.now ?? frame.message?.sentAt }, -Infinity);
    if (frame.type === 'alert') useAlertStore.getState().ring(frame.payload);
    // An error is put to the test over HTTP, since only a 401 signs out.
    else if (frame.type === 'account' || frame.type === 'error') catchUp();
    else if (['message', 'status', 'closed'].includes(frame.type)) {
        useRoomStore.getState().absorb(frame);
        useCodeStore.getState().refresh();
    }
};

/** Keeps a signed-in owner's stores current. Returns the way to stop. */
export const startOwnerSync = (token) => {
    const { checkPermission } = useAlertStore.getState();
    const link = connectionService.openOwnerLink(token, { onFrame, catchUp });
    const stopWatching = onWake(() => {
        checkPermission();
        link.wake();
    });
    checkPermission();
    catchUp();
    return () => {
        stopWatching();
        link.close();
    };
};

/** What runs whether or not anyone is signed in. Returns the way to stop. */
export const startDeviceSync = () => {
    const sync = () => {
        useConnectionStore.getState().refreshMeta();
        revokeOldTokens();
    };
    sync();
    const stops = [
        onWake(sync),
        useConnectionStore.subscribe(
            ({ online }, previous) => online && !previous.online && revokeOldTokens(),
        ),
    ];
    return () => stops.forEach((stop) => stop());
};
