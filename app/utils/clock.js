/** The device's clock, in the shape that the shared chat client takes. */
export const clock = {
    now: () => Date.now(),
    setTimeout: (action, delay) => setTimeout(action, delay),
    clearTimeout: (timer) => clearTimeout(timer),
};
