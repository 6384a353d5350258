import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE} from '#core/time';
import {makeUsers} from '../testing/fixtures.js';
import {from, PROFILE, startRegistration, times} from '../testing/registration.js';
import {startServer} from '../testing/server.js';
import {ROUTE_BUDGETS} from './http/limitRoutes.js';
import {BUDGETS} from './rateLimits.js';

/** The store's windows follow `Date`, which stands still until the test moves it. */
function startLimited(t, env) {
  t.mock.timers.enable({apis: ['Date'], now: Date.now()});
  return startServer(t, {env: {RATE_LIMITS: 'on', ...env}});
}

/** Uses up all but one of a budget, which is quicker than making that many requests. */
function leaveOne({limits}, budget, client) {
  for (let used = 1; used < BUDGETS[budget][0]; used += 1) limits.spend(budget, client);
}

const ADDRESS_BUDGETS = ['codes', 'proofs', 'previews', 'crashes', 'visits'];
const ROUTES = {
  ...ROUTE_BUDGETS,
  'GET /plans': 'reads',
  'PUT /me': 'writes',
  'GET /config': 'visits',
};

test("each route's budget stops its own client, for a while, and nobody else", async t => {
  const {app, ctx, signUp} = await startLimited(t);
  for (const [index, [route, budget]] of Object.entries(ROUTES).entries()) {
    const [method, url] = route.split(' ');
    assert.ok(app.hasRoute({method, url}), `${route} is not a route`);
    const [ana, beto] = await makeUsers({signUp}, 'Ana', 'Beto');
    const ask = (user, place) => user.call(method, url, undefined, place);
    const here = from(index);
    const isByAddress = ADDRESS_BUDGETS.includes(budget);

    leaveOne(ctx, budget, isByAddress ? here.remoteAddress : ana.id);
    assert.notEqual((await ask(ana, here)).status, 429, route);
    const {body, headers} = await ask(ana, here);
    assert.equal(body.code, 'rate_limited', route);
    assert.notEqual((await ask(beto, isByAddress ? from(200) : here)).status, 429, route);

    t.mock.timers.tick(headers['retry-after'] * 1000);
    assert.notEqual((await ask(ana, here)).status, 429, route);
  }
});

test("a socket's events and handshakes count for its user, and connections for its address", async t => {
  const server = await startLimited(t);
  const [ana, beto] = await makeUsers(server, 'Ana', 'Beto');
  const codeOf = async socket => (await socket.emitWithAck('join:plan', {})).code;

  leaveOne(server.ctx, 'events', ana.id);
  assert.equal(await codeOf(await ana.connect()), 'invalid_input');
  assert.equal(await codeOf(await ana.connect()), 'rate_limited');
  assert.equal(await codeOf(await beto.connect()), 'invalid_input');

  t.mock.timers.tick(MINUTE);
  leaveOne(server.ctx, 'handshakes', ana.id);
  await ana.connect();
  await assert.rejects(ana.connect(), ({data}) => data.code === 'rate_limited');

  t.mock.timers.tick(MINUTE);
  leaveOne(server.ctx, 'connections', '127.0.0.1');
  await beto.connect();
  await assert.rejects(beto.connect(), /websocket error/);
});

test('X-Forwarded-For is believed only from TRUST_PROXY, and only its last entry', async t => {
  const {ctx, visitor} = await startLimited(t, {TRUST_PROXY: 'loopback'});
  const ask = async (forwarded, place) =>
    (
      await visitor.call('GET', '/config', undefined, {
        headers: {'x-forwarded-for': forwarded},
        ...place,
      })
    ).status;

  leaveOne(ctx, 'visits', '203.0.113.1');
  assert.equal(await ask('203.0.113.1'), 200);
  assert.equal(await ask('203.0.113.2, 203.0.113.1'), 429);
  assert.equal(await ask('203.0.113.2', from(1)), 429);
  assert.equal(await ask('203.0.113.2'), 200);
});

test('30 people register from one address at once', async t => {
  const {register} = await startRegistration(t, {env: {RATE_LIMITS: 'on'}});
  const arrive = async index => (await register(`socio${index}@example.com`)).put('/me', PROFILE);
  const accounts = await Promise.all(times(30, arrive));
  assert.equal(accounts.filter(({hasProfile}) => hasProfile).length, 30);
});
