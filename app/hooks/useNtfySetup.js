import { systemService } from '../services/systemService';
import { useConnectionStore } from '../stores/connectionStore';
import { useSessionStore } from '../stores/sessionStore';
import { showFailure, showNotice } from '../utils/toasts';
import { useAction } from './useAction';
import { useAlertTest } from './useAlertTest';

/** The props for the ntfy walk-through in `LockedAlertsCard`. */
export const useNtfySetup = () => {
    const ntfyOffered = useConnectionStore(({ meta }) => meta?.ntfyOffered);
    const ntfy = useSessionStore(({ user }) => user?.ntfy);
    const address = ntfy && `${ntfy.serverUrl}/${ntfy.topic}`;
    const test = useAlertTest();
    const [onConnect, connecting] = useAction(useSessionStore.getState().connectNtfy);
    const [onSubscribe] = useAction(
        () => systemService.openUrl(ntfy.subscribeUrl),
        () => showFailure({ message: 'Install the ntfy app first, then tap this again.' }),
    );
    const [onCopy] = useAction(async () => {
        if (await systemService.copy(address)) showNotice('Copied. Keep it private: it shows your alerts.');
    });
    return { ntfyOffered, ntfy, address, test, connecting, onConnect, onSubscribe, onCopy };
};
