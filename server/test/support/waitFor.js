import { setTimeout as sleep } from 'node:timers/promises';

const GIVE_UP_MS = 40_000;

/** Polls until `check` gives something truthy, and gives that. */
export const waitFor = async (check, describe = () => String(check)) => {
    const deadline = performance.now() + GIVE_UP_MS;
    for (let pause = 2; ; pause = Math.min(pause * 2, 50)) {
        const value = await check();
        if (value) return value;
        if (performance.now() > deadline) throw new Error(`Gave up waiting for ${describe()}`);
        await sleep(pause);
    }
};
