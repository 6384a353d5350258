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

test('only the public address may use the cookie, which is Secure under https', async t => {
  const server = await startRegistration(t, {env: {PUBLIC_URL: 'https://plans.example.com'}});
  const post = browserAt('https://plans.example.com', server);
  const entry = await server.askCode(ANA);
  assert.equal((await post('/auth/code/verify', entry, {origin: server.url})).status, 403);
  assert.ok(attributesOf(await post('/auth/code/verify', entry)).includes('Secure'));

  for (const origin of ['https://evil.example.com', 'http://plans.example.com', 'null', '']) {
    assert.equal((await post('/auth/refresh', {}, {origin})).body.code, 'wrong_origin');
    assert.equal((await post('/auth/signout', {}, {origin})).status, 204);
  }
  assert.equal((await post('/auth/refresh')).status, 200);
});

test('localhost is 127.0.0.1, and signing in again ends the session it replaces', async t => {
  const server = await startRegistration(t);
  await server.register();
  const post = browserAt(server.url.replace('127.0.0.1', 'localhost'), server);
  const first = await post('/auth/signin', {email: ANA, password: PASSWORD});
  const second = await post('/auth/signin', {email: ANA, password: PASSWORD});

  await server.holding(first.body).refused('unauthenticated', 'GET', '/me');
  await server.holding(second.body).get('/me');
  assert.equal((await post('/auth/refresh', {}, {origin: 'http://localhost:1'})).status, 403);
});
