/** The parts of a phone that the tests stand in for. Everything else, the server included, is real. */
const freshPhone = () => ({
    online: true,
    languageTag: 'en-US',
    initialUrl: null,
    cameraAllowed: true,
    notificationPermission: { granted: true, canAskAgain: true },
    channelBlocked: false,
    /** Notifications on show, by identifier. */
    tray: new Map(),
    lastTap: null,
    listeners: { appState: new Set(), network: new Set(), url: new Set(), tap: new Set() },
    sockets: new Set(),
    /** Given a request's `METHOD path`, says whether its answer is lost on the way back. */
    losesAnswer: () => false,
});

export const phone = freshPhone();

export const resetPhone = () => Object.assign(phone, freshPhone());

export const listen = (kind, listener) => {
    const listeners = phone.listeners[kind];
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
};

export const emit = (kind, event) => [...phone.listeners[kind]].forEach((listener) => listener(event));
