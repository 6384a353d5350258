import assert from 'node:assert/strict';
import {subscribe} from 'node:diagnostics_channel';
import {test} from 'node:test';
import {VISIBILITIES} from '#core/choices';
import {HOME, REMOVED_TEXT, stageScene} from '../testing/permissionScene.js';
import {PAGES, PERMISSIONS, urlOf} from '../testing/permissionTable.js';
import {startServer} from '../testing/server.js';
import {connectSocket} from '../testing/socket.js';
import {SOCKET_EVENTS} from './app.js';

const CALLERS = ['visitor', 'outsider', 'pending', 'banned', 'member', 'moderator', 'owner'];
const OWN_ACCOUNT = ['GET /me', 'PUT /me', 'PATCH /me', 'PUT /me/language'];

const registered = new Set(Object.keys(SOCKET_EVENTS).map(name => `EVENT ${name}`));
subscribe('fastify.initialization', ({fastify}) =>
  fastify.addHook('onRoute', ({method, url}) => {
    for (const one of [method].flat()) if (one !== 'HEAD') registered.add(`${one} ${url}`);
  }),
);

async function emit(t, server, caller, event, payload) {
  const connecting = connectSocket(t, server.url, await caller.token?.());
  const socket = await connecting.catch(error => error);
  if (socket instanceof Error) return {outcome: socket.data.code, reply: socket.data};
  const reply = await socket.emitWithAck(event, payload);
  socket.close();
  return {outcome: reply.ok ? 'ok' : reply.code, reply};
}

async function attempt(t, server, caller, name, {params, query, body} = {}) {
  const [method, path] = name.split(' ');
  if (method === 'EVENT') return emit(t, server, caller, path, body);
  const {status, body: reply} = await caller.call(method, urlOf(name, params), body, {query});
  return {outcome: status < 300 ? 'ok' : reply.code, reply};
}

function assertNothingLeaks(name, caller, reply) {
  const isOwn = OWN_ACCOUNT.includes(name) && reply.id === caller.id;
  const secrets = isOwn ? [] : ['@example.com', ...Object.values(HOME)];
  for (const secret of [...secrets, REMOVED_TEXT]) {
    assert.ok(!JSON.stringify(reply).includes(secret), `${name} gave away ${secret}`);
  }
}

function expectedIn(visibility, outcomes) {
  const pick = outcome =>
    Array.isArray(outcome) ? outcome[VISIBILITIES.indexOf(visibility)] : outcome;
  return Object.fromEntries(CALLERS.map(role => [role, pick(outcomes[role] ?? outcomes.rest)]));
}

test('the table has every route and socket event', async t => {
  await startServer(t);
  const listed = new Set([...PERMISSIONS.map(([name]) => name), ...PAGES]);
  assert.deepEqual([...listed].sort(), [...registered].sort());
});

for (const visibility of VISIBILITIES) {
  test(`who may do what, where the community is ${visibility}`, async t => {
    const server = await startServer(t);
    let scene;
    for (const [name, outcomes, request] of PERMISSIONS) {
      await t.test(name, async () => {
        const got = {};
        for (const role of CALLERS) {
          scene ??= await stageScene(server, visibility);
          const caller = scene[role] ?? server.visitor;
          const {outcome, reply} = await attempt(t, server, caller, name, request?.(scene));
          // A write that went through spoils the scene for the next caller.
          if (outcome === 'ok' && !name.startsWith('GET')) scene = null;
          got[role] = outcome;
          assertNothingLeaks(name, caller, reply);
        }
        assert.deepEqual(got, expectedIn(visibility, outcomes));
      });
    }
  });
}
