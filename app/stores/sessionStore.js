import { DEFAULT_LOCALE, STRINGS } from '@qr-messaging/core/locales/index.js';
import { accountService } from '../services/accountService';
import { setApiHooks } from '../services/api';
import { pushTokenService } from '../services/pushTokenService';
import { roomService } from '../services/roomService';
import { deviceLocale } from '../utils/deviceLocale';
import { latestOnly } from '../utils/latestOnly';
import { createAccountStore, createKeptStore, wipeAccountStores } from './persistence';

const NEW_ACCOUNT_AGE_MS = 60_000;

/** Tokens signed out of while offline. The server would go on alerting this phone until it hears of them. */
const useRevocationStore = createKeptStore(
    'revocations',
    (state) => state,
    () => ({ tokens: [] }),
);

export const revokeOldTokens = () =>
    Promise.all(
        useRevocationStore.getState().tokens.map(async (token) => {
            const failure = await accountService.revoke(token).then(
                () => null,
                (error) => error,
            );
            if (failure && failure.code !== 'unauthorized') return;
            useRevocationStore.setState(({ tokens }) => ({
                tokens: tokens.filter((kept) => kept !== token),
            }));
        }),
    );

export const useSessionStore = createAccountStore(
    'session',
    ({ token, user, registeredPushToken }) => ({ token, user, registeredPushToken }),
    (set, get) => {
        const refreshUser = latestOnly(accountService.get, ({ value }) => value && set({ user: value }));
        const adopt = (user) => {
            set({ user });
            refreshUser();
        };
        return {
            token: null,
            user: null,
            registeredPushToken: null,
            /** The chat that a link or an alert asked for, until it has been opened. */
            wantedRoomId: null,

            refreshUser,
            wantRoom: (wantedRoomId) => set({ wantedRoomId }),
            requestCode: accountService.requestCode,

            async signIn(phoneE164, code) {
                const { token, user } = await accountService.verifyCode(phoneE164, code);
                set({ token, user });
                const locale = deviceLocale();
                if (user.locale !== DEFAULT_LOCALE || locale === DEFAULT_LOCALE) return;
                // A new account starts in the phone's language. Its age is judged by the server's clock.
                const { now } = await roomService.list();
                if (Date.parse(now) - Date.parse(user.createdAt) < NEW_ACCOUNT_AGE_MS)
                    await get().saveSettings({ locale });
            },

            /** Once for each sign-in, and again if the token changes. A failure waits for the next catch-up. */
            async registerPushToken() {
                try {
                    const pushToken = await pushTokenService.getToken();
                    if (pushToken === get().registeredPushToken) return;
                    adopt(await accountService.registerPushToken(pushToken));
                    set({ registeredPushToken: pushToken });
                } catch {
                    // My Codes goes on warning that this phone cannot be reached.
                }
            },

            saveSettings: async (settings) => adopt(await accountService.update(settings)),
            connectNtfy: async () => adopt(await accountService.connectNtfy()),
            sendTestAlert: accountService.sendTestAlert,

            async confirmAlerts(proof) {
                await accountService.confirmAlerts(proof);
                refreshUser();
            },

            signOut() {
                useRevocationStore.setState(({ tokens }) => ({ tokens: [...tokens, get().token] }));
                wipeAccountStores();
                revokeOldTokens();
            },

            async deleteAccount() {
                await accountService.remove(get().token);
                wipeAccountStores();
            },
        };
    },
);

/** The language file for the owner's notes. */
export const useNoteStrings = () => useSessionStore(({ user }) => STRINGS[user?.locale ?? DEFAULT_LOCALE]);

setApiHooks({ getToken: () => useSessionStore.getState().token, onUnauthorized: wipeAccountStores });
