import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {copyFileSync, readdirSync, readFileSync, statSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {test} from 'node:test';
import {sql} from 'kysely';
import {enterChat} from '../testing/chat.js';
import {makeEveryRecord} from '../testing/everyRecord.js';
import {makePlan} from '../testing/fixtures.js';
import {ownCluster} from '../testing/ownCluster.js';
import {findPostgres} from '../testing/postgres.js';
import {runCommand, scratchFolder, startProcess} from '../testing/process.js';
import {withDatabase} from '../testing/withDatabase.js';

const cluster = ownCluster();

const whatAnaSees = (server, {ana, community, plan, coverUrl}) =>
  Promise.all(
    [
      '/me',
      coverUrl,
      `/communities/${community.id}/posts`,
      `/plans/${plan.id}/attendees`,
      `/plans/${plan.id}/messages`,
    ].map(path => server.as(ana).get(path)),
  );

/** Serves the database that `env` names, and asserts that life goes on there with the old sessions. */
async function assertCarriesOn(t, env, records, seen) {
  const server = await startProcess(t, {env});
  assert.deepEqual(await whatAnaSees(server, records), seen);
  const {beto, caro, plan} = records;
  await server.as(beto).delete(`/plans/${plan.id}/rsvp`);
  assert.equal((await server.as(caro).get(`/plans/${plan.id}`)).myRsvp.state, 'going');
  await (await enterChat(server.as(caro), plan)).say('¡Entré!');
  return server;
}

test('a backup of SQLite taken amid writes restores', async t => {
  const [DATA_DIR, restored, vault] = [1, 2, 3].map(() => scratchFolder(t));
  const server = await startProcess(t, {env: {DATA_DIR}});
  const records = await makeEveryRecord(server);
  const file = join(vault, "Ana's copy.sqlite");

  let outcome;
  runCommand(['backup', file], {DATA_DIR}).then(ended => (outcome = ended));
  while (!outcome) await makePlan(records.ana, records.community);
  assert.match(outcome, /^0: Saved .*\n.*secret.*sign in again/);
  assert.equal(statSync(file).mode & 0o777, 0o600);
  assert.match(await runCommand(['backup', file], {DATA_DIR}), /^1: .* exists already/);
  assert.match(await runCommand(['backup', `${file}2`], {DATA_DIR: restored}), /^1: .*no database/);
  assert.equal(readdirSync(vault).length, 1);

  copyFileSync(file, join(restored, 'local-plans.sqlite'));
  copyFileSync(join(DATA_DIR, 'secret'), join(restored, 'secret'));
  await assertCarriesOn(t, {DATA_DIR: restored}, records, await whatAnaSees(server, records));
});

test('a backup of PostgreSQL restores, and without pg_dump says what to run', async t => {
  const [env, restored] = [await cluster.newSettings(), await cluster.newSettings()];
  const server = await startProcess(t, {env});
  const records = await makeEveryRecord(server);
  const PATH = scratchFolder(t);
  const file = join(PATH, 'plans.dump');

  const withPrograms = {...env, PATH: [findPostgres(), process.env.PATH].join(delimiter)};
  assert.match(await runCommand(['backup', file], {...env, PATH}), /^1: .*\n +pg_dump --format/);
  assert.match(await runCommand(['backup', file], withPrograms), /^0: Saved/);

  const restore = ['--no-owner', `--dbname=${restored.DATABASE_URL}`, file];
  execFileSync('pg_restore', restore, {env: withPrograms});
  await assertCarriesOn(t, restored, records, await whatAnaSees(server, records));
});

/** Every table's rows, in a form that is the same on both engines. */
async function contentsOf(db) {
  const contents = {};
  for (const {name} of await db.introspection.getTables()) {
    const {rows} = await sql`select * from ${sql.table(name)}`.execute(db);
    const plain = value => (Buffer.isBuffer(value) ? value.toString('base64') : value);
    if (rows.length) contents[name] = rows.map(row => String(Object.values(row).map(plain))).sort();
  }
  return contents;
}

test('copy moves every row to an empty PostgreSQL, and nowhere else', async t => {
  const source = {DATA_DIR: scratchFolder(t)};
  const target = await cluster.newSettings();
  const copy = (url = target.DATABASE_URL) => runCommand(['copy', url], source);
  const server = await startProcess(t, {env: source});
  const records = await makeEveryRecord(server);
  const seen = await whatAnaSees(server, records);

  assert.match(await copy(), /^1: Nothing was copied.*Stop the server first/);
  await server.stop();
  assert.match(await copy('mysql://ana:hunter2@localhost'), /^1: POSTGRES_URL must be like/);
  await withDatabase(source, async db => {
    // More bytes than one statement carries.
    for (let count = 0; count < 9; count += 1) {
      const upload = {url: count, userId: records.ana.id, createdAt: 0, image: randomBytes(1e6)};
      await db.insertInto('uploads').values(upload).execute();
    }
  });

  assert.match(await copy(), /^0: Copied \d+ rows.*\n.*set SECRET to the text in/);
  assert.deepEqual(await withDatabase(target, contentsOf), await withDatabase(source, contentsOf));
  assert.match(await copy(), /^1: Nothing was copied.*not empty/);

  const SECRET = readFileSync(join(source.DATA_DIR, 'secret'), 'utf8');
  await assertCarriesOn(t, {...target, SECRET}, records, seen);
});
