import { useState } from 'react';
import { useAction } from './useAction';

/** An action that is asked about first. `ask` opens the question, and `dialog` is the props for its `Dialog`. */
export const useConfirmation = (action) => {
    const [visible, setVisible] = useState(false);
    const [error, setError] = useState(null);
    const [onConfirm, busy] = useAction(async (...args) => {
        setError(null);
        await action(...args);
        setVisible(false);
    }, setError);
    return {
        ask() {
            setError(null);
            setVisible(true);
        },
        dialog: { visible, error, busy, onConfirm, onCancel: () => setVisible(false) },
    };
};
