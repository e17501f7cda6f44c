import { useRef, useState } from 'react';
import { showFailure } from '../utils/toasts';

/** Runs an async action once at a time, as `[run, busy]`. A failure goes to a toast unless handled. */
export const useAction = (action, onFailure = showFailure) => {
    const [busy, setBusy] = useState(false);
    // Two taps can land before the redraw that disables the button.
    const running = useRef(false);
    const run = async (...args) => {
        if (running.current) return;
        running.current = true;
        setBusy(true);
        try {
            await action(...args);
        } catch (error) {
            onFailure(error);
        } finally {
            running.current = false;
            setBusy(false);
        }
    };
    return [run, busy];
};
