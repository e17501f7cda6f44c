import { setApiHooks } from '../services/api';
import { connectionService } from '../services/connectionService';
import { createKeptStore } from './persistence';

export const useConnectionStore = createKeptStore(
    'server',
    ({ meta }) => ({ meta }),
    (set) => ({
        /** `{publicUrl, trial, ntfyOffered}`, or null until the server has been reached once. */
        meta: null,
        /** Whether the server answered the latest request. */
        online: true,
        /** Rises after each catch-up, so that an open screen fetches what it alone shows. */
        syncCount: 0,

        // A failure shows through `online`, and the cached answer stands.
        refreshMeta: () =>
            connectionService.getMeta().then(
                (meta) => set({ meta }),
                () => {},
            ),
        countSync: () => set(({ syncCount }) => ({ syncCount: syncCount + 1 })),
    }),
);

setApiHooks({
    onReachable(online) {
        if (online !== useConnectionStore.getState().online) useConnectionStore.setState({ online });
    },
});
