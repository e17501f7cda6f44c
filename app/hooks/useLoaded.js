import { useCallback, useEffect, useState } from 'react';

/** Calls `load(key)` for a screen, as `{value, error, retry}`. Both are unset while it loads. */
export const useLoaded = (load, key) => {
    const [outcome, setOutcome] = useState({});
    const [attempt, setAttempt] = useState(0);
    useEffect(() => {
        let current = true;
        setOutcome({});
        load(key).then(
            (value) => current && setOutcome({ value: value ?? true }),
            (error) => current && setOutcome({ error }),
        );
        return () => {
            current = false;
        };
    }, [load, key, attempt]);
    return { ...outcome, retry: useCallback(() => setAttempt((count) => count + 1), []) };
};
