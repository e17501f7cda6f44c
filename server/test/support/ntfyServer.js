import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import which from 'which';
import WebSocket from 'ws';
import { ROOT } from '../../../scripts/root.js';
import { runStep } from '../../../scripts/steps.js';
import { freePort } from './freePort.js';
import { waitFor } from './waitFor.js';

const NTFY_VERSION = '2.21.0';
const INSTALLED_AT = join(ROOT, 'node_modules', '.cache', 'ntfy');

const requireNtfy = () => {
    const program = process.env.NTFY_PATH ?? join(INSTALLED_AT, 'bin', 'ntfy');
    if (!existsSync(program)) {
        if (!which.sync('micromamba', { nothrow: true })) {
            throw new Error(
                `Set NTFY_PATH to ntfy ${NTFY_VERSION}, or install micromamba and it will be fetched from conda-forge`,
            );
        }
        runStep([
            'micromamba',
            'create',
            '-y',
            '-q',
            '-p',
            INSTALLED_AT,
            '-c',
            'conda-forge',
            `ntfy=${NTFY_VERSION}`,
        ]);
    }
    return program;
};

/** A real ntfy on loopback. It syncs each message to disk, and its limits are out of the way. */
export const startNtfy = async () => {
    const program = requireNtfy();
    const home = mkdtempSync(join(tmpdir(), 'qr-ntfy-'));
    const address = `127.0.0.1:${await freePort()}`;
    const url = `http://${address}`;
    const settings = {
        'listen-http': address,
        'cache-file': join(home, 'cache.db'),
        'cache-startup-queries': 'pragma journal_mode = WAL; pragma synchronous = full;',
        'global-topic-limit': 1_000_000,
        'visitor-subscription-limit': 1_000_000,
        'visitor-request-limit-exempt-hosts': '127.0.0.1',
        'log-level': 'error',
    };
    writeFileSync(join(home, 'server.yml'), JSON.stringify(settings));
    const child = spawn(program, ['serve', '-c', join(home, 'server.yml')], { stdio: 'inherit' });
    const exited = once(child, 'exit');
    await waitFor(() => fetch(`${url}/v1/health`).catch(() => false));

    return {
        url,
        pid: child.pid,
        /** Gives an open socket on a topic, which hands each message to `onMessage`. */
        async subscribe(topic, onMessage) {
            const socket = new WebSocket(`ws://${address}/${topic}/ws`);
            socket.on('message', (data) => {
                const event = JSON.parse(data);
                if (event.event === 'message') onMessage(event);
            });
            await once(socket, 'message');
            return socket.on('error', () => {});
        },
        async stop() {
            child.kill('SIGKILL');
            await exited;
            rmSync(home, { recursive: true, force: true });
        },
    };
};
