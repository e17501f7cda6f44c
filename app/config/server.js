/** The origin that this build talks to, fixed when it is bundled. */
export const serverUrl = () => process.env.EXPO_PUBLIC_SERVER_URL?.trim().replace(/\/+$/, '');

/** Why this build must not talk to its server, or null. */
export const serverProblem = () => {
    if (!serverUrl())
        return 'It was built without a server address. Set EXPO_PUBLIC_SERVER_URL and build again.';
    if (__DEV__ || serverUrl().startsWith('https://')) return null;
    return 'Its server address is not encrypted. Set EXPO_PUBLIC_SERVER_URL to an https:// address and build again.';
};
