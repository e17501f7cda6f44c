/**
 * The server's time as a client knows it. It rides on the wall clock, which unlike the
 * monotonic one keeps counting while a phone sleeps.
 */
export const createServerClock = (clock) => {
    let offset;
    return {
        now: () => clock.now() + (offset ?? 0),
        /**
         * Takes the `now` of any frame or answer that has one. The server wrote it between `askedAt` and
         * this moment, so an answer that sat out a sleep in some buffer does not turn the clock back.
         */
        observe({ now }, askedAt = clock.now()) {
            if (!now) return;
            const least = Date.parse(now) - clock.now();
            const most = Date.parse(now) - askedAt;
            offset = Math.max(least, Math.min(offset ?? least, most));
        },
    };
};
