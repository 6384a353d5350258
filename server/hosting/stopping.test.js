import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {Agent, request} from 'node:http';
import {connect} from 'node:net';
import {json} from 'node:stream/consumers';
import {test} from 'node:test';
import {eventually} from '../testing/eventually.js';
import {makeCommunity, makePlan} from '../testing/fixtures.js';
import {ownCluster} from '../testing/ownCluster.js';
import {scratchFolder, startProcess} from '../testing/process.js';

const cluster = ownCluster();

/** A request that the server has begun, and whose body is still to come. */
async function beginRequest({url}, {session: {accessToken}}) {
  const headers = {
    authorization: `Bearer ${accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const agent = new Agent({keepAlive: true});
  const begun = request(`${url}/communities`, {method: 'POST', headers, agent});
  await once(begun, 'continue');
  return begun;
}

const stopsListening = ({url}) =>
  eventually(() =>
    fetch(`${url}/health`).then(
      () => false,
      () => true,
    ),
  );

const ENGINES = {SQLite: t => ({DATA_DIR: scratchFolder(t)}), PostgreSQL: cluster.newSettings};

for (const [engine, settingsFor] of Object.entries(ENGINES)) {
  test(`SIGTERM lets work in progress finish and exits cleanly, on ${engine}`, async t => {
    const env = await settingsFor(t);
    const server = await startProcess(t, {env});
    const ana = await server.signUp('Ana');
    const {id: planId} = await makePlan(ana, await makeCommunity(ana));
    const socket = await ana.connect();
    const unused = connect(new URL(server.url).port, '127.0.0.1').on('error', () => {});
    await once(unused, 'connect');
    const begun = await beginRequest(server, ana);

    const send = () =>
      socket
        .timeout(30_000)
        .emitWithAck('message:send', {planId, clientId: randomUUID(), text: 'Ya'});
    const acks = Array.from({length: 20}, send);
    // An unknown event is answered out of turn, so this shows that all 20 have arrived.
    await socket.emitWithAck('unknown');

    const stopped = server.stop();
    await stopsListening(server);
    server.stop('SIGINT');
    const [reply] = await once(begun.end('{"name": "Tereré", "category": "food"}'), 'response');
    assert.equal(reply.statusCode, 201);
    const {id} = await json(reply);

    assert.ok((await Promise.all(acks)).every(({ok}) => ok));
    assert.equal(await stopped, 0);
    assert.doesNotMatch(server.output(), /"level"/);

    const again = (await startProcess(t, {env})).as(ana);
    assert.equal((await again.get(`/communities/${id}`)).name, 'Tereré');
    assert.equal((await again.get(`/plans/${planId}/messages`)).items.length, 20);
  });
}

test('a client that has stalled does not keep the server from stopping', async t => {
  const server = await startProcess(t, {env: {DATA_DIR: scratchFolder(t)}});
  const stalled = await beginRequest(server, await server.signUp('Ana'));
  const [[error], status] = await Promise.all([once(stalled, 'error'), server.stop()]);
  assert.deepEqual([error.code, status], ['ECONNRESET', 0]);
});
