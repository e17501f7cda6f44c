import which from 'which';
import { findChromium } from '../e2e/support/browser.js';
import { requireProgram, runNodeTests, runStep } from './steps.js';

requireProgram(findChromium, 'chromium');
requireProgram(() => which.sync('openssl', { nothrow: true }), 'openssl');

runStep(['npm', 'run', 'lint']);
runStep([process.execPath, 'scripts/build.js']);
runStep(['npm', 'run', 'export:native', '--workspace', 'app']);
runStep(['npm', 'test', '--workspace', 'app']);
runNodeTests(['core/test', 'server/test', 'server/test/sqlite', 'e2e', 'e2e/app', 'e2e/page', 'e2e/print'], {
    concurrency: 2,
});
