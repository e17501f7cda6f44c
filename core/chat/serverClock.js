/**
 * The server's time as a client knows it. It rides on the wall clock, which unlike the
 * monotonic one keeps counting while a phone sleeps.
 */
export const createServerClock = (clock) => {
    let offset = 0;
    return {
        now: () => clock.now() + offset,
        /** Takes the `now` of any frame or answer that has one. */
        observe({ now }) {
            if (now) offset = Date.parse(now) - clock.now();
        },
    };
};
