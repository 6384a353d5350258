import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY, HOUR} from '#core/time';
import {makeEveryRecord} from '../testing/everyRecord.js';
import {uploadImage} from '../testing/images.js';
import {PROFILE} from '../testing/registration.js';
import {startServer} from '../testing/server.js';
import {startHousekeeping} from './housekeeping.js';
import {IMAGE_COLUMNS} from './uploads/lifetime.js';

const keepHouseOnce = ctx => startHousekeeping(ctx)();

test('an upload goes once it is a day old and no record shows it', async t => {
  const server = await startServer(t);
  const {ctx, clock, visitor} = server;
  const {ana, coverUrl, imageUrl} = await makeEveryRecord(server);
  const [photoUrl, abandoned] = [await uploadImage(ana), await uploadImage(ana)];
  await ana.put('/me', {...PROFILE, photoUrl});
  clock.advance(2 * HOUR);
  const recent = await uploadImage(ana);

  clock.advance(DAY - HOUR);
  await keepHouseOnce(ctx);
  await visitor.refused('not_found', 'GET', abandoned);
  for (const url of [coverUrl, imageUrl, photoUrl, recent]) await visitor.get(url);
});

test('every column that can hold an image is one that the purge looks in', async t => {
  const {ctx} = await startServer(t);
  const columns = (await ctx.db.introspection.getTables())
    .flatMap(table => table.columns.map(column => `${table.name}.${column.name}`))
    .filter(column => /Urls?$/.test(column));
  assert.deepEqual(columns.sort(), Object.values(IMAGE_COLUMNS).flat().sort());
});

test('attempts, counters and sessions go when they have expired, and not before', async t => {
  const {ctx, clock, visitor, signUp} = await startServer(t);
  await signUp('Ana');
  await visitor.post('/auth/code/request', {email: 'beto@example.com'});
  async function rowsLeft() {
    await keepHouseOnce(ctx);
    const count = async table => (await ctx.db.selectFrom(table).selectAll().execute()).length;
    return Promise.all(['attempts', 'counters', 'sessions', 'refresh_tokens'].map(count));
  }

  assert.deepEqual(await rowsLeft(), [1, 2, 1, 1]);
  clock.advance(61 * DAY);
  assert.deepEqual(await rowsLeft(), [0, 0, 0, 0]);
});
