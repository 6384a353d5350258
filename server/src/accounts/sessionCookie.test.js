import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ANA, PASSWORD, startRegistration} from '../../testing/registration.js';

/** Posts as a page at `origin` would, keeping the cookie between calls. */
function browserAt(origin, {visitor}) {
  let cookie = '';
  return async (path, body, headers) => {
    const sent = {'x-session': 'cookie', origin, cookie, ...headers};
    if (!sent.origin) delete sent.origin;
    const reply = await visitor.call('POST', path, body, {headers: sent});
    cookie = reply.headers['set-cookie']?.split(';')[0] ?? cookie;
    return reply;
  };
}

const attributesOf = ({headers}) => headers['set-cookie'].split('; ').slice(1).sort();

test('a browser holds its refresh token only as a cookie', async t => {
  const server = await startRegistration(t);
  const post = browserAt(server.url, server);
  const opened = await post('/auth/code/verify', await server.askCode(ANA));
  assert.deepEqual(Object.keys(opened.body), ['user', 'accessToken', 'created']);
  assert.deepEqual(attributesOf(opened), [
    'HttpOnly',
    'Max-Age=31536000',
    'Path=/auth',
    'SameSite=Strict',
  ]);

  const refreshed = await post('/auth/refresh');
  assert.deepEqual(Object.keys(refreshed.body), ['userId', 'accessToken']);
  assert.notEqual(refreshed.headers['set-cookie'], opened.headers['set-cookie']);
  // Without the header, the cookie would be traded for a token that a script can read.
  assert.equal((await post('/auth/refresh', {}, {'x-session': ''})).status, 401);

  assert.ok(attributesOf(await post('/auth/signout')).includes('Max-Age=0'));
  await server.holding(refreshed.body).refused('unauthenticated', 'GET', '/me');
  assert.equal((await post('/auth/refresh')).status, 401);
});

test("only the app's own page may use the cookie, which is Secure under https", async t => {
  const server = await startRegistration(t, {env: {PUBLIC_URL: 'https://plans.example.com'}});
  const post = browserAt('https://plans.example.com', server);
  const entry = await server.askCode(ANA);
  assert.ok(attributesOf(await post('/auth/code/verify', entry)).includes('Secure'));

  const otherSites = [
    {origin: 'https://evil.example.com'},
    {origin: 'null'},
    {origin: 'http://laptop.test:1', host: 'laptop.test:8080'},
    {'sec-fetch-site': 'same-site'},
    {'sec-fetch-site': 'cross-site', origin: ''},
  ];
  for (const headers of otherSites) {
    assert.equal((await post('/auth/refresh', {}, headers)).body.code, 'wrong_origin');
    assert.equal((await post('/auth/signout', {}, headers)).status, 204);
  }

  const ownPage = {
    'a port forward': {'sec-fetch-site': 'same-origin', origin: 'http://localhost:9999'},
    'another host name': {origin: 'http://laptop.test:8080', host: 'laptop.test:8080'},
    'a proxy that drops Origin': {origin: ''},
  };
  for (const [way, headers] of Object.entries(ownPage)) {
    assert.equal((await post('/auth/refresh', {}, headers)).status, 200, way);
  }
});

test('signing in again ends the session that it replaces', async t => {
  const server = await startRegistration(t);
  await server.register();
  const post = browserAt(server.url, server);
  const first = await post('/auth/signin', {email: ANA, password: PASSWORD});
  const second = await post('/auth/signin', {email: ANA, password: PASSWORD});

  await server.holding(first.body).refused('unauthenticated', 'GET', '/me');
  await server.holding(second.body).get('/me');
  assert.equal((await post('/auth/refresh', {}, {origin: 'http://localhost:1'})).status, 403);
});
