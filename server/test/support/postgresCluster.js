import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { requireProgram } from '../../../scripts/steps.js';
import { freePort } from './freePort.js';

const DEBIAN_HOME = '/usr/lib/postgresql';

const findPrograms = () =>
    process.env.POSTGRES_BIN ??
    (existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [])
        .map((version) => join(DEBIAN_HOME, version, 'bin'))
        .findLast((directory) => existsSync(join(directory, 'initdb')));

/** PostgreSQL refuses to run as root. */
const clusterUser = () => {
    const id = (flag) => Number(execFileSync('id', [flag, 'postgres']));
    return process.getuid() === 0 ? { uid: id('-u'), gid: id('-g') } : {};
};

/** A throw-away cluster on loopback, with PostgreSQL's own durable defaults. */
export const startPostgres = async () => {
    const programs = requireProgram(findPrograms, 'postgresql');
    const user = clusterUser();
    const home = mkdtempSync(join(tmpdir(), 'qr-postgres-'));
    if (user.uid) chownSync(home, user.uid, user.gid);
    const run = (program, ...args) =>
        execFileSync(join(programs, program), args, { ...user, cwd: home, stdio: 'pipe' });

    const port = await freePort();
    const options = `-p ${port} -k ${home} -c listen_addresses=127.0.0.1`;
    const start = () => run('pg_ctl', 'start', '-D', 'data', '-l', 'log', '-o', options);
    const crash = () => run('pg_ctl', 'stop', '-D', 'data', '-m', 'immediate');
    run(
        'initdb',
        '-D',
        'data',
        '-U',
        'postgres',
        '--auth=trust',
        '--no-sync',
        '--encoding=UTF8',
        '--no-locale',
    );
    start();

    return {
        url: `postgres://postgres@127.0.0.1:${port}/postgres`,
        programs,
        start,
        crash,
        remove() {
            if (existsSync(join(home, 'data', 'postmaster.pid'))) crash();
            rmSync(home, { recursive: true });
        },
    };
};
