import { Platform } from 'react-native';
import { ownerRequest, request } from './api';

export const accountService = {
    requestCode: (phoneE164) => request('POST', '/auth/otp/request', { body: { phoneE164 } }),
    verifyCode: (phoneE164, code) => request('POST', '/auth/otp/verify', { body: { phoneE164, code } }),
    revoke: (token) => request('POST', '/auth/sign-out', { body: {}, authorization: `Bearer ${token}` }),
    get: () => ownerRequest('GET', '/me'),
    update: (settings) => ownerRequest('PATCH', '/me', { body: settings }),
    // The session ends before this answer comes, which would make `ownerRequest` discard it.
    remove: (token) => request('DELETE', '/me', { authorization: `Bearer ${token}` }),
    registerPushToken: (pushToken) => ownerRequest('PUT', '/me/push-token', { body: { pushToken } }),
    connectNtfy: () =>
        ownerRequest('POST', '/me/ntfy', { body: { client: Platform.OS === 'web' ? 'web' : 'native' } }),
    sendTestAlert: () => ownerRequest('POST', '/me/test-alert', { body: {} }),
    confirmAlerts: (proof) => request('POST', '/alerts/confirm', { body: { proof } }),
};
