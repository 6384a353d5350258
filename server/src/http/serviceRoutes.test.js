import assert from 'node:assert/strict';
import {test} from 'node:test';
import pino from 'pino';
import {startServer} from '../../testing/server.js';

const CRASH = {
  platform: 'android',
  version: '0.2.0',
  name: 'TypeError',
  frames: ['PlanCard@index.android.bundle:1:88213'],
};

async function startLogging(t, env) {
  const lines = [];
  const log = pino({level: 'warn', base: null}, {write: line => lines.push(JSON.parse(line))});
  return {lines, ...(await startServer(t, {env, log}))};
}

test('/config gives the oldest app that is served, and the contact', async t => {
  const read = async env => {
    const {minAppVersion, contactEmail} = await (
      await startServer(t, {env})
    ).visitor.get('/config');
    return [minAppVersion, contactEmail];
  };
  assert.deepEqual(await read(), [null, null]);
  const env = {MIN_APP_VERSION: '0.10.0', CONTACT_EMAIL: ' Hola@Example.com'};
  assert.deepEqual(await read(env), ['0.10.0', 'hola@example.com']);
});

test('a crash reaches the log, and no token or text comes with it', async t => {
  const {lines, visitor, signUp} = await startLogging(t);
  const ana = await signUp('Ana');
  for (const secret of [await ana.token(), ana.email, 'Nos vemos en casa']) {
    for (const field of Object.keys(CRASH)) {
      await visitor.refused('invalid_input', 'POST', '/crashes', {...CRASH, [field]: secret});
    }
  }
  await ana.post('/crashes', {...CRASH, message: ana.email});
  assert.deepEqual(
    lines.map(({level, time, msg, ...rest}) => rest),
    [{crash: CRASH}],
  );
});

test('crashes are limited in size and in number', async t => {
  const {lines, visitor} = await startLogging(t, {RATE_LIMITS: 'on'});
  await visitor.refused('too_large', 'POST', '/crashes', {...CRASH, filler: 'x'.repeat(5000)});
  for (let sent = 1; sent < 30; sent += 1) await visitor.post('/crashes', CRASH);
  await visitor.refused('rate_limited', 'POST', '/crashes', CRASH);
  assert.equal(lines.length, 29);
});
