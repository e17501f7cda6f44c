const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const codeHost = serverUrl?.startsWith('https://') ? new URL(serverUrl).hostname : null;
const applicationId = process.env.APPLICATION_ID ?? 'org.example.qrmessaging';

module.exports = {
    name: 'QR Code Messaging',
    slug: 'qr-code-messaging',
    version: require('./package.json').version,
    scheme: 'qrmessaging',
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: applicationId,
        associatedDomains: codeHost ? [`applinks:${codeHost}`] : [],
        entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
        package: applicationId,
        // A backup would copy the session token and the chats to a vendor's cloud.
        allowBackup: false,
        permissions: ['android.permission.VIBRATE'],
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
        ],
        intentFilters: codeHost
            ? [
                  {
                      action: 'VIEW',
                      autoVerify: true,
                      category: ['BROWSABLE', 'DEFAULT'],
                      data: [{ scheme: 'https', host: codeHost, pathPrefix: '/c/' }],
                  },
              ]
            : [],
    },
    web: { output: 'single', favicon: './assets/icon.png' },
    experiments: { baseUrl: process.env.WEB_BASE_PATH },
    plugins: [
        [
            'expo-camera',
            {
                cameraPermission: 'The camera is used only to read QR codes.',
                microphonePermission: false,
                recordAudioAndroid: false,
            },
        ],
        'expo-font',
        'expo-localization',
        'expo-notifications',
    ],
};
