/** Runs the server's suite on a throw-away PostgreSQL, then the tests that need ntfy or two processes. */
import { startPostgres } from '../server/test/support/postgresCluster.js';
import { runNodeTests, runStep } from './steps.js';

runStep([process.execPath, 'scripts/build.js', 'page']);
const postgres = await startPostgres();
try {
    runNodeTests(['server/test', 'server/test/services'], {
        concurrency: 2,
        env: { TEST_POSTGRES_URL: postgres.url },
    });
} finally {
    postgres.remove();
}
