// If this fails after a change to the schema, add a migration. The sample is never made again.
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import Database from 'better-sqlite3';
import {createClient} from '../../testing/client.js';
import {createDatabase} from '../../testing/postgres.js';
import {scratchFolder} from '../../testing/process.js';
import {withDatabase} from '../../testing/withDatabase.js';
import {buildApp} from '../app.js';
import {openContext} from '../context.js';
import {readSettings} from '../settings.js';
import {copyTables} from './copyTables.js';
import {migrate} from './migrate.js';

const SAMPLE = new URL('../../testing/samples/format-1.sql', import.meta.url);
const LAST_STEP_OF_SAMPLE = '011-relay';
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
async function installSample(t) {
  const cluster = process.env.TEST_DATABASE_URL;
  const database = cluster && (await createDatabase(cluster));
  const env = {DATA_DIR: scratchFolder(t), DATABASE_URL: database?.url, SECRET: 's'.repeat(32)};
  const settings = readSettings(env);
  const sqlite = new Database(settings.sqliteFile).exec(readFileSync(SAMPLE, 'utf8'));
  if (database) {
    t.after(database.drop);
    await withDatabase(env, async db => {
      await migrate(db, 'postgres', LAST_STEP_OF_SAMPLE);
      await copyTables(sqlite, db);
    });
  }
  sqlite.close();
  return settings;
}

test('an installation of format 1 opens, serves its data and takes changes', async t => {
  const surroundings = {now: () => BEFORE_THE_PLAN, print() {}};
  const app = await buildApp(await openContext(await installSample(t), surroundings));
  try {
    await assertSampleIsServed(app);
  } finally {
    await app.close();
  }
});
