/** Stand-ins for the native modules, shaped after their sources and driven through `phone`. */
import { listen as mockListen, phone as mockPhone } from './phone';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-crypto', () => ({
    getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('react-native-view-shot', () => ({
    captureRef: jest.fn(async () => 'file:///cache/snapshot.png'),
}));

jest.mock('expo-print', () => ({
    printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/print.pdf' })),
    printAsync: jest.fn(async () => {}),
}));

jest.mock('expo-localization', () => ({
    getLocales: () => [{ languageTag: mockPhone.languageTag, regionCode: mockPhone.languageTag.slice(-2) }],
}));

jest.mock('expo-linking', () => ({
    getInitialURL: async () => mockPhone.initialUrl,
    addEventListener: (type, listener) => mockListen('url', listener),
    openSettings: jest.fn(async () => {}),
    openURL: jest.fn(async () => true),
}));

jest.mock('@react-native-community/netinfo', () => ({
    configure(options) {
        this.options = options;
    },
    addEventListener(listener) {
        listener({ type: 'wifi', isConnected: mockPhone.online });
        return mockListen('network', listener).remove;
    },
}));

jest.mock('expo-camera', () => {
    const { View } = require('react-native');
    const permission = async () => ({ granted: mockPhone.cameraAllowed });
    return {
        Camera: { getCameraPermissionsAsync: permission, requestCameraPermissionsAsync: jest.fn(permission) },
        CameraView: (props) => <View testID="camera" {...props} />,
    };
});

// It has no function that fetches a vendor's push token, so a call to one fails the test.
jest.mock('expo-notifications', () => ({
    AndroidImportance: { NONE: 2, MAX: 7 },
    setNotificationHandler(handler) {
        mockPhone.notificationHandler = handler;
    },
    setNotificationChannelAsync: jest.fn(async (id, { importance }) => ({
        importance: mockPhone.channelBlocked ? 2 : importance,
    })),
    getPermissionsAsync: async () => mockPhone.notificationPermission,
    requestPermissionsAsync: async () => (mockPhone.notificationPermission = { granted: true }),
    scheduleNotificationAsync: jest.fn(async (request) => mockPhone.tray.set(request.identifier, request)),
    dismissNotificationAsync: async (identifier) => mockPhone.tray.delete(identifier),
    addNotificationResponseReceivedListener: (listener) => mockListen('tap', listener),
    getLastNotificationResponse: () => mockPhone.lastTap,
    clearLastNotificationResponse: () => (mockPhone.lastTap = null),
}));
