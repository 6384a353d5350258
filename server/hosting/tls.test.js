import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {delimiter, join} from 'node:path';
import {test} from 'node:test';
import {sql} from 'kysely';
import {dumpPostgres} from '../src/db/dumpPostgres.js';
import {makeCertificate} from '../testing/certificate.js';
import {enterChat} from '../testing/chat.js';
import {makeCommunity, makePlan} from '../testing/fixtures.js';
import {ownCluster} from '../testing/ownCluster.js';
import {findPostgres} from '../testing/postgres.js';
import {runCommand, scratchFolder, startProcess} from '../testing/process.js';
import {withDatabase} from '../testing/withDatabase.js';

const encrypted = ownCluster({tls: true});
const plain = ownCluster();
process.env.PATH = [findPostgres(), process.env.PATH].join(delimiter);

const byName = url => url.replace('127.0.0.1', 'localhost');

/** Whether the server's own connection and a backup each get through. */
async function outcomesOf(DATABASE_URL, folder) {
  const settings = {DATABASE_URL, SECRET: 's'.repeat(32)};
  const attempts = [
    async () => withDatabase(settings, db => sql`select 1`.execute(db)),
    async () => dumpPostgres({databaseUrl: DATABASE_URL}, join(folder, 'dump')),
  ];
  const outcomes = [];
  for (const attempt of attempts) {
    const [{status}] = await Promise.allSettled([attempt()]);
    outcomes.push(status === 'fulfilled');
  }
  return outcomes;
}

test('each sslmode connects exactly where psql does', async t => {
  const folder = scratchFolder(t);
  const roots = [encrypted.certificate, makeCertificate(folder).cert];
  const seen = new Set();
  for (const server of [plain.url, encrypted.url, byName(encrypted.url)]) {
    for (const mode of ['', 'disable', 'allow', 'prefer', 'require', 'verify-ca', 'verify-full']) {
      for (const root of ['', ...roots]) {
        const query = [mode && `sslmode=${mode}`, root && `sslrootcert=${root}`].filter(Boolean);
        const url = `${server}?${query.join('&')}`;
        const connects = spawnSync('psql', ['-Xwc', 'select 1', url]).status === 0;
        assert.deepEqual(await outcomesOf(url, folder), [connects, connects], url);
        seen.add(connects);
      }
    }
  }
  assert.equal(seen.size, 2);
});

test("other programs' parameters, which libpq refuses, stop neither", async t => {
  for (const query of [
    'sslmode=no-verify',
    'ssl=1',
    'sslmode=require&uselibpqcompat=true&schema=public',
    'sslmode=require&options=-c%20work_mem%3D8MB&password=a+b',
  ]) {
    const url = `${encrypted.url}?${query}`;
    assert.deepEqual(await outcomesOf(url, scratchFolder(t)), [true, true], query);
  }
});

const backUp = (t, env) =>
  runCommand(['backup', join(scratchFolder(t), 'dump')], {...env, PATH: process.env.PATH});

test('copy, two servers, backup and check all take one URL with sslmode=require', async t => {
  const {DATABASE_URL, SECRET} = await encrypted.newSettings();
  const env = {DATABASE_URL: `${DATABASE_URL}?sslmode=require`, SECRET};
  const source = {DATA_DIR: scratchFolder(t), SECRET};
  const before = await startProcess(t, {env: source});
  const [ana, beto] = [await before.signUp('Ana'), await before.signUp('Beto')];
  const plan = await makePlan(ana, await makeCommunity(ana, [beto]));
  await before.stop();

  const mistyped = await runCommand(['copy', `${env.DATABASE_URL}d`], source);
  assert.match(mistyped, /^1: Nothing was copied. sslmode must be one of/);
  assert.match(await runCommand(['copy', env.DATABASE_URL], source), /^0: Copied/);

  const [one, two] = [await startProcess(t, {env}), await startProcess(t, {env})];
  const {socket} = await enterChat(two.as(beto), plan);
  const {id} = await (await enterChat(one.as(ana), plan)).say(randomUUID());
  await socket.hears('message:new', message => message.id === id);
  assert.match(await backUp(t, env), /^0: Saved/);
  assert.match(await runCommand(['check'], {...env, PUBLIC_URL: one.url}), /ok +DATABASE_URL/);
});

test('verify-full with no file trusts the authorities that Node does, in a backup too', async t => {
  const {DATABASE_URL, SECRET} = await encrypted.newSettings();
  for (const query of ['sslmode=verify-full', 'sslrootcert=system']) {
    const env = {DATABASE_URL: `${byName(DATABASE_URL)}?${query}`, SECRET};
    assert.match(await runCommand(['serve'], env), /^1: .*DATABASE_URL.*self-signed/);
    assert.match(await backUp(t, env), /^1: .*certificate verify failed/s);

    const trusting = {...env, NODE_EXTRA_CA_CERTS: encrypted.certificate};
    await startProcess(t, {env: trusting});
    assert.match(await backUp(t, trusting), /^0: Saved/);
  }
});
