import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const appFolder = fileURLToPath(new URL('..', import.meta.url));

/** Runs the Expo CLI so that it contacts none of Expo's services. */
export const runExpo = (args, env) =>
    execFileSync(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
        cwd: appFolder,
        stdio: 'inherit',
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    });

if (import.meta.url === pathToFileURL(process.argv[1]).href) runExpo(process.argv.slice(2));
