import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createApiClient, SIGN_IN_CODE } from './apiClient.js';
import { waitFor } from './waitFor.js';

export const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

/** The real command in a process of its own. `command` replaces the one that starts it. */
export const startServerProcess = async (env, command = [process.execPath, CLI]) => {
    const child = spawn(command[0], command.slice(1), {
        env: { PATH: process.env.PATH, PORT: '0', OTP_FIXED_CODE: SIGN_IN_CODE, ...env },
    });
    const exited = once(child, 'exit');
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
    const [, url] = await waitFor(() => {
        if (child.exitCode !== null) throw new Error(`The server exited: ${output}`);
        return output.match(/at (\S+)\/app\//);
    });
    return {
        ...createApiClient(url),
        pid: child.pid,
        output: () => output,
        /** Gives the exit code. */
        async stop(signal = 'SIGTERM') {
            child.kill(signal);
            return (await exited)[0];
        },
    };
};
