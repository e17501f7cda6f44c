// A real server updates the screen whenever it likes, and the stack navigator's own import is deprecated.
const EXPECTED_NOISE = /not wrapped in act|configured to support act|InteractionManager has been deprecated/;
for (const level of ['warn', 'error']) {
    const log = console[level];
    console[level] = (message, ...rest) => EXPECTED_NOISE.test(message) || log(message, ...rest);
}
