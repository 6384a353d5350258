import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {planPhase} from '#core/planRules';
import {DAY} from '#core/time';
import {createClient} from '../../testing/client.js';
import {eventually} from '../../testing/eventually.js';
import {freePort} from '../../testing/freePort.js';
import {startServer} from '../../testing/server.js';
import {resetDemoFolder} from './folder.js';
import {VISITOR} from './samples.js';
import {seedDemo} from './seed.js';

const COMMAND = fileURLToPath(new URL('../../bin/local-plans.js', import.meta.url));

function scratchFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), 'local-plans-demo-'));
  t.after(() => rmSync(folder, {recursive: true}));
  return folder;
}

test('the sample account has communities to join, plans to find and a calendar', async t => {
  const {app, ctx, clock, visitor} = await startServer(t, {time: '2027-06-14T23:55:00-03:00'});
  const now = clock.now() + DAY;
  await seedDemo(ctx, now);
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
  assert.equal(planPhase(plans[0], now), 'inProgress');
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
  const env = {
    PORT: String(await freePort()),
    DATA_DIR: 'real',
    DATABASE_URL: 'not an address',
    SMTP_URL: 'not an address',
  };
  const demo = spawn(process.execPath, [COMMAND, 'demo'], {
    cwd,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(demo, 'exit');
  let printed = '';
  demo.stdout.on('data', chunk => (printed += chunk));

  try {
    const [, url, email, password] = await eventually(() =>
      /(http:\S+)[^]*Email: +(\S+)\s+Password: (\S+)\n/.exec(printed),
    );
    const reply = await fetch(`${url}/auth/signin`, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify({email, password}),
    });
    assert.equal((await reply.json()).user.hasProfile, true);
    assert.deepEqual(readdirSync(cwd), ['data-demo']);
  } finally {
    demo.kill();
    await exited;
  }
});
