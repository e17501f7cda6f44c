import { SECOND_MS } from '@qr-messaging/core/limits.js';

const FIRST_RETRY_MS = 10 * SECOND_MS;

/**
 * A schedule after an attempt made at `attemptedAt`. The next regular alert is one interval after
 * `slotAt`, the time this one was due, so repeats do not drift. An alert more than half an interval late
 * starts a new rhythm instead, so missed ones never arrive as a burst. A failure sets `retryAt`.
 */
export const afterAttempt = ({ count, nextAt, slotAt, failures, intervalMs }, attemptedAt, failed) => {
    const dueAt = failures ? slotAt : nextAt;
    return {
        count: count + 1,
        slotAt: attemptedAt - dueAt > intervalMs / 2 ? attemptedAt : dueAt,
        failures: failed ? failures + 1 : 0,
        retryAt: failed ? attemptedAt + Math.min(FIRST_RETRY_MS * 2 ** failures, intervalMs) : null,
    };
};
