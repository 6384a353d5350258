import assert from 'node:assert/strict';
import {mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {DAY, PARAGUAY, wallClock} from '#core/time';
import {createClient} from '../../testing/client.js';
import {eventually} from '../../testing/eventually.js';
import {scratchFolder, startProcess} from '../../testing/process.js';
import {startServer} from '../../testing/server.js';
import {resetDemoFolder} from './folder.js';
import {VISITOR} from './samples.js';
import {seedDemo} from './seed.js';

test('the sample account has communities to join, plans to find and a calendar', async t => {
  const {app, ctx, clock, visitor} = await startServer(t, {time: '2027-06-14T23:55:00-03:00'});
  const now = clock.now() + DAY;
  await seedDemo(ctx, now);
  assert.deepEqual(await ctx.db.selectFrom('outbox').select('kind').execute(), []);
  clock.set(now);
  const {accessToken} = await visitor.post('/auth/signin', VISITOR);
  const ana = createClient(app, () => ({authorization: `Bearer ${accessToken}`}));

  const {items: communities} = await ana.get('/communities');
  const toJoin = communities.filter(({myMembership}) => !myMembership);
  assert.deepEqual(toJoin.map(({visibility}) => visibility).sort(), [
    'approval',
    'public',
    'public',
  ]);

  const {items: plans} = await ana.get('/plans');
  for (const {startsAt} of plans) {
    const time = wallClock(PARAGUAY).timeOf(Date.parse(startsAt));
    assert.ok(
      time >= '05:00' && time <= '22:00',
      `Started late at night, it has a plan at ${time}`,
    );
  }
  assert.equal(plans.filter(({placeName}) => placeName === 'Costanera de Asunción').length, 3);
  const {items: calendar} = await ana.get('/me/calendar');
  assert.deepEqual(
    calendar.map(({myRsvp}) => myRsvp.state),
    ['going', 'waitlisted', 'going'],
  );
});

test('the demo empties its own folder and no other', t => {
  const [own, foreign] = ['own', 'foreign'].map(name => join(scratchFolder(t), name));
  resetDemoFolder(own);
  mkdirSync(foreign);
  for (const folder of [own, foreign]) writeFileSync(join(folder, 'local-plans.sqlite'), 'data');

  resetDemoFolder(own);
  assert.ok(!readdirSync(own).includes('local-plans.sqlite'));
  assert.throws(() => resetDemoFolder(foreign), /was not made by the demo/);
  assert.deepEqual(readdirSync(foreign), ['local-plans.sqlite']);
});

test("the command prints a sign-in that works, and ignores a real installation's settings", async t => {
  const cwd = scratchFolder(t);
  const env = {DATA_DIR: 'real', DATABASE_URL: 'not an address', SMTP_URL: 'not an address'};
  const {visitor, output} = await startProcess(t, {env, cwd, name: 'demo'});

  const [, email, password] = await eventually(() =>
    /Email: +(\S+)\s+Password: (\S+)\n/.exec(output()),
  );
  assert.equal((await visitor.post('/auth/signin', {email, password})).user.hasProfile, true);
  assert.deepEqual(readdirSync(cwd), ['data-demo']);
});
