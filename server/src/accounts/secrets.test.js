import assert from 'node:assert/strict';
import {test} from 'node:test';
import pino from 'pino';
import {MINUTE} from '#core/time';
import {eventually} from '../../testing/eventually.js';
import {ANA, OTHER_PASSWORD, PASSWORD, startRegistration} from '../../testing/registration.js';

async function dump({db}) {
  const tables = await db.introspection.getTables();
  const rows = await Promise.all(tables.map(({name}) => db.selectFrom(name).selectAll().execute()));
  return JSON.stringify(rows);
}

test('no password, code or token is stored or logged, even while mail is stuck', async t => {
  const lines = [];
  const log = pino({level: 'trace', base: null}, {write: line => lines.push(line)});
  const {ctx, clock, visitor, mailbox, register} = await startRegistration(t, {log});
  const ana = await register();
  const next = await visitor.post('/auth/refresh', {refreshToken: ana.refreshToken});
  await visitor.call('POST', '/auth/signin', {email: ANA, password: OTHER_PASSWORD});

  await mailbox.stop();
  const beto = {email: 'beto@example.com', password: OTHER_PASSWORD};
  const {attemptId} = await visitor.post('/auth/signup', beto);
  await eventually(() => lines.some(line => line.includes('was not sent')));
  const stored = await dump(ctx);
  await mailbox.resume();
  clock.advance(MINUTE);
  const code = await mailbox.nextCode(beto.email);
  await visitor.post('/auth/code/verify', {attemptId, code});

  const everything = stored + lines.join('');
  assert.ok(stored.includes(attemptId));
  // Six digits turn up by chance inside longer numbers and ids.
  assert.doesNotMatch(everything, new RegExp(`(?<![\\w.-])${code}(?![\\w-])`));
  const tokens = [ana, next].flatMap(pair => [pair.accessToken, pair.refreshToken]);
  const tokenSecrets = tokens.flatMap(token => token.match(/[\w-]{43}/g));
  for (const secret of [PASSWORD, OTHER_PASSWORD, ...tokenSecrets]) {
    assert.ok(!everything.includes(secret), secret);
  }
});
