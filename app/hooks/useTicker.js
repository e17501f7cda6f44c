import { useEffect, useReducer } from 'react';

/** Redraws each second while `running`. Callers read their clock as they draw, so sleep cannot skew them. */
export const useTicker = (running) => {
    const [, redraw] = useReducer((ticks) => ticks + 1, 0);
    useEffect(() => {
        if (!running) return undefined;
        const timer = setInterval(redraw, 1000);
        return () => clearInterval(timer);
    }, [running]);
};
