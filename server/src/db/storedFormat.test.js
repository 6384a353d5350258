// If this fails after a change to the schema, add a migration. The samples are never made again.
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import Database from 'better-sqlite3';
import {createClient} from '../../testing/client.js';
import {eventually} from '../../testing/eventually.js';
import {createDatabase} from '../../testing/postgres.js';
import {scratchFolder} from '../../testing/process.js';
import {withDatabase} from '../../testing/withDatabase.js';
import {buildApp} from '../app.js';
import {openContext} from '../context.js';
import {readSettings} from '../settings.js';
import {copyTables} from './copyTables.js';
import {migrate} from './migrate.js';

const PASSWORD = 'tereré con yuyos';
const BEFORE_THE_PLAN = Date.parse('2027-06-15T14:00:00Z');

async function signIn(app, email) {
  const {accessToken} = await createClient(app).post('/auth/signin', {email, password: PASSWORD});
  return createClient(app, () => ({authorization: `Bearer ${accessToken}`}));
}

function assertHolds(record, fields) {
  for (const [name, value] of Object.entries(fields)) assert.deepEqual(record[name], value, name);
}

async function assertSampleIsServed(app) {
  const ana = await signIn(app, 'ana@example.com');
  const caro = await signIn(app, 'caro@example.com');
  assertHolds(await ana.get('/me'), {
    displayName: 'Ana Núñez',
    interests: ['sports'],
    homeCity: 'Luque',
  });

  const [plan] = (await caro.get('/plans')).items;
  assertHolds(plan, {
    communityName: 'Fútbol de los martes',
    title: 'Fútbol 5',
    placeName: "Ka'aguy ⚽",
    lat: -25.27,
    lng: -57.54,
    startsAt: '2027-06-16T13:00:00.000Z',
    capacity: 2,
    pricePyg: 25_000,
    goingCount: 2,
    myRsvp: {state: 'waitlisted', position: 1},
  });
  assertHolds(await ana.get(`/plans/${plan.id}`), {shareSlug: 'zah4xua3g6', waitingCount: 1});

  for (const q of ['futbol', 'artes', 's', 'de los']) {
    assert.equal((await ana.get(`/communities?q=${q}`)).items[0]?.id, plan.communityId, q);
  }

  const [post] = (await ana.get(`/communities/${plan.communityId}/posts`)).items;
  assert.equal(post.text, 'Ya reservé la cancha');
  const [message] = (await ana.get(`/plans/${plan.id}/messages`)).items;
  assert.equal(message.text, '¿Quién lleva la pelota?');
  const [block] = (await caro.get('/me/blocks')).items;
  assert.equal(block.user.displayName, 'Beto');

  const beto = await signIn(app, 'beto@example.com');
  await beto.delete(`/plans/${plan.id}/rsvp`);
  assert.equal((await caro.get(`/plans/${plan.id}`)).myRsvp.state, 'going');
}

/** Gives the settings of an installation that holds the sample, on the engine under test. */
async function installSample(t, name, lastMigration) {
  const cluster = process.env.TEST_DATABASE_URL;
  const database = cluster && (await createDatabase(cluster));
  const env = {DATA_DIR: scratchFolder(t), DATABASE_URL: database?.url, SECRET: 's'.repeat(32)};
  const settings = readSettings(env);
  const sqlite = new Database(settings.sqliteFile).exec(
    readFileSync(new URL(`../../testing/samples/${name}.sql`, import.meta.url), 'utf8'),
  );
  if (database) {
    t.after(database.drop);
    await withDatabase(env, async db => {
      await migrate(db, 'postgres', lastMigration);
      await copyTables(sqlite, db);
    });
  }
  sqlite.close();
  return settings;
}

async function assertSecondSampleIsServed(app, printed) {
  const [ana, beto] = [await signIn(app, 'ana@example.com'), await signIn(app, 'beto@example.com')];
  const [older, twin] = (await ana.get('/communities?q=martes')).items;
  assertHolds(older, {name: 'Fútbol Martes', reportCount: 1});
  assertHolds(await beto.put(`/communities/${twin.id}`, {rules: 'Sin barridas'}), {
    name: 'Fútbol Martes.',
  });
  await ana.refused('name_taken', 'POST', '/communities', {
    name: 'Fútbol Martes!',
    category: 'food',
  });

  const [member] = (await ana.get(`/communities/${older.id}/members?q=caro`)).items;
  assert.equal(member.user.displayName, 'Caronimda');
  const [{imageUrls}] = (await ana.get(`/reports?communityId=${older.id}`)).items;
  for (const url of [older.coverUrl, imageUrls[0]]) await ana.get(url);
  assertHolds(await beto.get('/me/notices'), {latestSeq: 2, readSeq: 2});

  // Two unsent emails for each of two people have become one each.
  await eventually(() => printed.length === 2);
  for (const email of printed) assert.match(email, /new place and price[^]+Cancha del barrio/);
}

const SAMPLES = [
  ['format-1', '011-relay', assertSampleIsServed],
  ['format-2', '014-plan-revisions', assertSecondSampleIsServed],
];

for (const [name, lastMigration, assertServed] of SAMPLES) {
  test(`an installation of ${name} opens, serves its data and takes changes`, async t => {
    const printed = [];
    const surroundings = {now: () => BEFORE_THE_PLAN, print: email => printed.push(email)};
    const app = await buildApp(
      await openContext(await installSample(t, name, lastMigration), surroundings),
    );
    try {
      await assertServed(app, printed);
    } finally {
      await app.close();
    }
  });
}
