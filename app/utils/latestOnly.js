/**
 * A refresh that runs one fetch at a time. Asking again while one is under way discards its answer,
 * which may predate the change that prompted the asking, and fetches once more.
 */
export const latestOnly = (fetchValue, apply) => {
    let running;
    let stale;
    const run = async () => {
        let outcome;
        do {
            stale = false;
            outcome = await fetchValue().then(
                (value) => ({ value }),
                (error) => ({ error }),
            );
        } while (stale);
        running = null;
        apply(outcome);
    };
    return () => {
        stale = true;
        running ??= run();
        return running;
    };
};
