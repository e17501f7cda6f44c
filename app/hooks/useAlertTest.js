import { useState } from 'react';
import { useSessionStore } from '../stores/sessionStore';
import { useAction } from './useAction';

const OUTCOMES = {
    delivered: {
        kind: 'success',
        title: 'Test alert sent',
        body: 'If nothing rang, check the volume and Do Not Disturb.',
    },
    unconfirmed: {
        kind: 'info',
        title: 'Sent to ntfy',
        body: 'Tap the alert in the ntfy app to confirm that it arrived.',
    },
    nowhere: {
        kind: 'warning',
        title: 'Nothing can reach a locked phone yet',
        body: 'Connect ntfy first, then test again.',
    },
};

/** Sends a test through the server's real gateway. `result` is the props of a `Notice` on how it went. */
export const useAlertTest = () => {
    const [result, setResult] = useState(null);
    const [send, sending] = useAction(
        async () => {
            setResult(null);
            const { outcome } = await useSessionStore.getState().sendTestAlert();
            setResult(OUTCOMES[outcome]);
        },
        ({ message }) => setResult({ kind: 'danger', title: 'The test alert failed', body: message }),
    );
    return { send, sending, result };
};
