// A stage is a list of steps. A step whose `lacks` names a missing program is skipped.
import {availableParallelism} from 'node:os';
import {findChromium} from '../../e2e/support/chromium.js';
import {findPostgres, startPostgres} from '../../server/testing/postgres.js';
import {fromRoot, listFiles} from '../lib/paths.js';
import {runJest, runNodeTests, runScript} from './runners.js';

const CORES = availableParallelism();

function nodeTests(folder, {leaveOut, concurrency = CORES, env} = {}) {
  const files = listFiles(fromRoot(folder), leaveOut).filter(file => file.endsWith('.test.js'));
  return runNodeTests(files, {concurrency, env});
}

const serverTests = cluster =>
  nodeTests('server', {leaveOut: ['hosting'], env: {TEST_DATABASE_URL: cluster}});

async function serverTestsOnPostgres() {
  const cluster = await startPostgres();
  // The cluster is a daemon, which Ctrl-C would otherwise leave running.
  process.once('exit', cluster.stop);
  try {
    return await serverTests(cluster.url);
  } finally {
    process.off('exit', cluster.stop);
    await cluster.stop();
  }
}

const browserBuild = {name: 'Browser build', run: () => runScript('scripts/build-web.js')};

export const STAGES = {
  lint: [
    {name: 'ESLint', run: () => runScript('node_modules/eslint/bin/eslint.js', '--max-warnings=0')},
    {name: 'Prettier', run: () => runScript('node_modules/prettier/bin/prettier.cjs', '-c', '.')},
  ],
  core: [{name: 'Shared rules', run: () => nodeTests('core')}],
  scripts: [{name: 'Scripts', run: () => nodeTests('scripts', {leaveOut: ['phones']})}],
  server: [
    {name: 'Server on SQLite', run: () => serverTests()},
    {
      name: 'Server on PostgreSQL',
      lacks: () => !findPostgres() && 'PostgreSQL',
      run: serverTestsOnPostgres,
    },
  ],
  hosting: [
    // A server that lacks it warns, and these tests allow no warning.
    browserBuild,
    {
      name: 'Faults and hosting',
      lacks: () => !findPostgres() && 'PostgreSQL',
      run: () => nodeTests('server/hosting', {env: {TEST_DATABASE_URL: undefined}}),
    },
  ],
  app: [{name: 'App in Jest', run: runJest}],
  phones: [{name: 'Android and iOS', run: () => nodeTests('scripts/phones')}],
  e2e: [
    browserBuild,
    {
      name: 'Browser flows',
      lacks: () => !findChromium() && 'Chromium',
      // A flow keeps both a browser and a server busy.
      run: () => nodeTests('e2e', {concurrency: Math.ceil(CORES / 2)}),
    },
  ],
};
