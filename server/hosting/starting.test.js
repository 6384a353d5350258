import assert from 'node:assert/strict';
import {mkdirSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {freePort} from '../testing/freePort.js';
import {ownCluster} from '../testing/ownCluster.js';
import {runCommand, scratchFolder, startProcess} from '../testing/process.js';
import {withDatabase} from '../testing/withDatabase.js';

const cluster = ownCluster();
const SECRET = 'a secret of more than thirty-two characters';

async function assertStops(env, message) {
  const outcome = await runCommand(['serve'], {PORT: String(await freePort()), ...env});
  assert.match(outcome, /^1: [^\n]+\n$/, 'one line, and no stack trace');
  assert.match(outcome, message);
  assert.doesNotMatch(outcome, /hunter2/);
}

test('a bad setting, a missing mail server and a taken port each stop the start', async t => {
  const DATA_DIR = scratchFolder(t);
  await assertStops({DATA_DIR, SMTP_URL: 'smtp://ana:hunter2#@localhost'}, /SMTP_URL must be like/);
  await assertStops({DATA_DIR, PUBLIC_URL: 'https://plans.example.com'}, /SMTP_URL must be set/);
  await assertStops({DATA_DIR, PAGES_DIR: join(DATA_DIR, 'none')}, /PAGES_DIR.*ENOENT/);

  const {url} = await startProcess(t, {env: {DATA_DIR}});
  await assertStops({DATA_DIR, PORT: new URL(url).port}, /PORT \d+ is taken/);
});

test('the demo needs no mail server at any address', async t => {
  const env = {PUBLIC_URL: 'http://plans.example.com'};
  const {visitor} = await startProcess(t, {env, cwd: scratchFolder(t), name: 'demo'});
  assert.equal((await visitor.get('/config')).mailIsPrinted, true);
});

test('a DATA_DIR that cannot be written, or holds damaged files, is named', async t => {
  const folder = scratchFolder(t);
  writeFileSync(join(folder, 'file'), '');
  const DATA_DIR = join(folder, 'file', 'data');
  await assertStops({DATA_DIR}, /DATA_DIR.*ENOTDIR/);
  await assertStops({DATA_DIR, SECRET}, /DATA_DIR.*ENOTDIR/);

  writeFileSync(join(folder, 'secret'), '');
  await assertStops({DATA_DIR: folder}, /DATA_DIR.*secret is cut short/);
  writeFileSync(join(folder, 'local-plans.sqlite'), 'not a database'.repeat(99));
  await assertStops({DATA_DIR: folder, SECRET}, /DATA_DIR.*not a database/);
});

test('what DATA_DIR holds is private to its owner', async t => {
  const DATA_DIR = join(scratchFolder(t), 'data');
  mkdirSync(DATA_DIR);
  await startProcess(t, {env: {DATA_DIR}});
  for (const name of ['secret', 'local-plans.sqlite', 'local-plans.sqlite-wal']) {
    assert.equal(statSync(join(DATA_DIR, name)).mode & 0o777, 0o600, name);
  }
});

test('a PostgreSQL that is away, or lacks the database, is named without its password', async () => {
  const at = port => ({SECRET, DATABASE_URL: `postgres://postgres:hunter2@127.0.0.1:${port}/no`});
  await assertStops(at(await freePort()), /DATABASE_URL.*ECONNREFUSED/);
  await assertStops(at(new URL(cluster.url).port), /DATABASE_URL.*"no" does not exist/);
});

test('a database from a newer release is refused, on either engine', async t => {
  for (const env of [{DATA_DIR: scratchFolder(t)}, await cluster.newSettings()]) {
    await (await startProcess(t, {env})).stop();
    const step = {name: '999-future', timestamp: '2999-01-01T00:00:00.000Z'};
    await withDatabase(env, db => db.insertInto('kysely_migration').values(step).execute());
    await assertStops(env, /(DATA_DIR|DATABASE_URL) was written by a newer release/);
  }
});
