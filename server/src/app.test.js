import assert from 'node:assert/strict';
import {test} from 'node:test';
import {connectSocket} from '../testing/socket.js';
import {startServer, TEST_TIME} from '../testing/server.js';

test('health answers with the time on the server', async t => {
  const {visitor} = await startServer(t);
  const {status, headers} = await visitor.call('GET', '/health');
  assert.equal(status, 200);
  assert.equal(Date.parse(headers.date), Date.parse(TEST_TIME));
});

test('an unknown path and a broken one are refusals with a code', async t => {
  const {visitor} = await startServer(t);
  await visitor.refused('not_found', 'GET', '/nowhere');
  await visitor.refused('not_found', 'POST', '/nowhere');
  await visitor.refused('malformed_request', 'GET', '/%zz');
});

test('a socket needs a genuine token', async t => {
  const {url, signUp} = await startServer(t);
  const ana = await signUp('Ana');
  assert.ok((await ana.connect()).connected);

  const forged = (await ana.token()).replace(/.{43}$/, 'A'.repeat(43));
  await assert.rejects(connectSocket(t, url, forged), ({data}) => data.code === 'unauthenticated');
});
