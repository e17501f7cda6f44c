import { changeSettings, deleteAccount, getAccount, signOut } from '../../domain/accounts.js';
import { confirmNtfy, connectNtfy, registerPushToken, sendTestAlert } from '../../domain/pushTargets.js';
import { requestSignInCode, signIn } from '../../domain/signIn.js';
import { ownerHandlers } from '../authorization.js';

export const accountRoutes = (server, context) => {
    const asOwner = ownerHandlers(context);

    server.post('/auth/otp/request', ({ body, origin }) =>
        requestSignInCode(context, body, origin).then(() => ({})),
    );
    server.post('/auth/otp/verify', ({ body }) => signIn(context, body));
    server.post(
        '/auth/sign-out',
        asOwner((owner) => signOut(context, owner)),
    );

    server.get(
        '/me',
        asOwner((owner) => getAccount(context, owner)),
    );
    server.patch(
        '/me',
        asOwner((owner, { body }) => changeSettings(context, owner, body)),
    );
    server.delete(
        '/me',
        asOwner((owner) => deleteAccount(context, owner)),
    );

    server.put(
        '/me/push-token',
        asOwner((owner, { body }) => registerPushToken(context, owner, body)),
    );
    server.post(
        '/me/ntfy',
        asOwner((owner, { body }) => connectNtfy(context, owner, body)),
    );
    server.post(
        '/me/test-alert',
        asOwner((owner) => sendTestAlert(context, owner)),
    );
    server.post('/alerts/confirm', ({ body }) => confirmNtfy(context, body).then(() => ({})));
};
