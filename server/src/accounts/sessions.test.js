import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY, MINUTE, SECOND, toIso} from '#core/time';
import {eventually} from '../../testing/eventually.js';
import {ANA, PASSWORD, PROFILE, startRegistration, times} from '../../testing/registration.js';
import {connectSocket} from '../../testing/socket.js';
import {endSessions, purgeExpiredSessions} from './sessions.js';

async function start(t) {
  const server = await startRegistration(t);
  const {visitor, holding} = server;
  const request = ({refreshToken}) => ['/auth/refresh', {refreshToken}];
  return {
    ...server,
    ana: await server.register(),
    refresh: async pair => holding(await visitor.post(...request(pair))),
    refreshFails: pair => visitor.refused('unauthenticated', 'POST', ...request(pair)),
  };
}

const isShutOut = device => device.refused('unauthenticated', 'GET', '/me');

test('an access token lasts 15 minutes, and neither token stands in for the other', async t => {
  const {ana, clock, holding, refresh, refreshFails} = await start(t);
  await isShutOut(holding({accessToken: ana.refreshToken}));
  await refreshFails({refreshToken: ana.accessToken});

  clock.advance(15 * MINUTE - 1);
  await ana.get('/me');
  clock.advance(1);
  await isShutOut(ana);
  await (await refresh(ana)).get('/me');
});

test('parallel refreshes and a lost reply all give one successor', async t => {
  const {ana, clock, refresh} = await start(t);
  const pairs = await Promise.all(times(3, () => refresh(ana)));
  clock.advance(3 * DAY);
  const repeated = await refresh(ana);

  assert.notEqual(repeated.refreshToken, ana.refreshToken);
  for (const {refreshToken} of pairs) assert.equal(refreshToken, repeated.refreshToken);
  await repeated.get('/me');
});

const FIRST_USES = {access: pair => pair.get('/me'), refresh: (pair, refresh) => refresh(pair)};

for (const [name, use] of Object.entries(FIRST_USES)) {
  test(`30 s after the new ${name} token is used, the replaced one ends the session`, async t => {
    const {ana, clock, refresh, refreshFails} = await start(t);
    const next = await refresh(ana);
    await use(next, refresh);

    clock.advance(30 * SECOND);
    assert.equal((await refresh(ana)).refreshToken, next.refreshToken);
    await next.get('/me');
    clock.advance(1);
    await refreshFails(ana);
    await isShutOut(next);
    await refreshFails(next);
  });
}

test('a token from long ago ends the session, and a forged one does not', async t => {
  const {ana, ctx, clock, refresh, refreshFails} = await start(t);
  let latest = ana;
  for (let round = 0; round < 10; round += 1) {
    clock.advance(DAY);
    latest = await refresh(latest);
  }
  assert.ok((await ctx.db.selectFrom('refresh_tokens').select('hash').execute()).length <= 3);

  await refreshFails({refreshToken: latest.refreshToken.replace('.', '.A')});
  await refreshFails({});
  await latest.get('/me');
  await refreshFails(ana);
  await isShutOut(latest);
});

test('a session ends after 60 idle days, or a year however busy', async t => {
  const {ana, ctx, clock, signIn, refresh, refreshFails} = await start(t);
  const idle = await signIn();
  await signIn();
  let busy = ana;
  for (const days of [59, 1, 59, 59, 59, 59, 59]) {
    clock.advance(days * DAY);
    busy = await refresh(busy);
    if (days === 1) await refreshFails(idle);
  }
  await purgeExpiredSessions(ctx);
  assert.equal((await ctx.db.selectFrom('sessions').select('id').execute()).length, 1);

  clock.advance(10 * DAY - MINUTE);
  busy = await refresh(busy);
  clock.advance(MINUTE);
  await isShutOut(busy);
  await refreshFails(busy);
});

test('signing out takes either token, and is never refused', async t => {
  const {ana, visitor, signIn, refreshFails} = await start(t);
  const [byAccess, byRefresh] = [await signIn(), await signIn()];
  await byAccess.post('/auth/signout');
  await visitor.post('/auth/signout', {refreshToken: byRefresh.refreshToken});
  for (const device of [byAccess, byRefresh]) {
    await isShutOut(device);
    await refreshFails(device);
  }

  for (const body of [undefined, {}, {refreshToken: 'nonsense'}, {refreshToken: 7}]) {
    assert.equal((await byAccess.call('POST', '/auth/signout', body)).status, 204);
  }
  await ana.get('/me');
});

test('devices are listed by name, and only their owner can end them', async t => {
  const {ana, ctx, clock, register, signIn, refresh} = await start(t);
  const safari =
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 Mobile/15E148 Safari/604.1';
  const devices = [];
  for (const headers of [
    {'user-agent': safari},
    {'x-device': encodeURIComponent('Teléfono de\0\nAna'), 'user-agent': safari},
    {'x-device': `100% ${'x'.repeat(500)}`},
  ]) {
    clock.advance(MINUTE);
    devices.push(await signIn(ANA, PASSWORD, {headers}));
  }
  await refresh(ana);

  const {items} = await ana.get('/me/sessions');
  assert.deepEqual(
    items.map(({device, current}) => [device, current]),
    [
      [`100% ${'x'.repeat(55)}`, false],
      ['Teléfono de Ana', false],
      ['Safari · iPhone', false],
      ['', true],
    ],
  );
  assert.equal(items[3].createdAt, ana.user.createdAt);
  assert.equal(items[3].lastUsedAt, toIso(ctx.now()));

  await (await register('beto@example.com')).delete(`/me/sessions/${items[2].id}`);
  await devices[0].get('/me');
  await ana.delete(`/me/sessions/${items[2].id}`);
  await isShutOut(devices[0]);
  assert.equal((await ana.get('/me/sessions')).items.length, 3);
});

test('ending a session drops its sockets and no others', async t => {
  const {ana, ctx, url, signIn, signUp} = await start(t);
  await ana.put('/me', PROFILE);
  const tablet = await signIn();
  const onPhone = await connectSocket(t, url, ana.accessToken);
  const onTablet = await connectSocket(t, url, tablet.accessToken);
  await (await signUp('Beto')).connect();

  await tablet.post('/auth/signout');
  await tablet.post('/auth/signout');
  assert.equal(ctx.live.io.sockets.sockets.size, 2);
  await eventually(() => onTablet.disconnected);

  await ctx.transact(tx => endSessions(tx, ana.user.id));
  assert.equal(ctx.live.io.sockets.sockets.size, 1);
  await eventually(() => onPhone.disconnected);
});

test('requests that arrive together are each taken for their own sender', async t => {
  const server = await startRegistration(t);
  const users = await Promise.all(times(20, () => server.signUp('Socia')));
  const signedOut = await server.register();
  await signedOut.post('/auth/signout');

  const senders = [signedOut, ...users, ...users.toReversed(), signedOut];
  const replies = await Promise.all(senders.map(sender => sender.call('GET', '/me')));
  assert.deepEqual(
    replies.map(({body}) => body.id ?? body.code),
    senders.map(sender => (sender === signedOut ? 'unauthenticated' : sender.id)),
  );
});
