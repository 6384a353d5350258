// Every write in the OpenAPI file is sent twice, as by a client whose first reply was lost.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {makeCommunity, makePlan, makeUsers, planBody} from '../testing/fixtures.js';
import {formWith, plainImage} from '../testing/images.js';
import {
  ANA,
  mistyped,
  OTHER_PASSWORD,
  PASSWORD,
  PROFILE,
  startRegistration,
  times,
} from '../testing/registration.js';
import {complaint, report, say} from '../testing/safety.js';
import {startServer} from '../testing/server.js';
import {idsOf} from './db/idsOf.js';

const OTHER = 'other@example.org';

async function stage(t) {
  const server = await startRegistration(t, {env: {MODERATOR_EMAILS: ANA}});
  const me = await server.register();
  await me.put('/me', PROFILE);
  const [guest, applicant] = await makeUsers(server, 'Beto', 'Caro');
  const community = await makeCommunity(me, [guest], {visibility: 'approval'});
  await applicant.post(`/communities/${community.id}/membership`);
  const post = await guest.post(`/communities/${community.id}/posts`, {text: 'Hola'});
  const plan = await makePlan(me, community, {}, [guest]);
  return {...server, me, guest, applicant, community, post, plan};
}

const onPlan = ({plan, guest}) => ({id: plan.id, userId: guest.id});

/** For each write, what it takes in a scene: the path's parameters, and a `body`. */
const WRITES = {
  'POST /crashes': () => ({
    body: {platform: 'ios', version: '0.3.0', name: 'TypeError', frames: []},
  }),
  'POST /auth/signup': () => ({body: {email: OTHER, password: PASSWORD}}),
  'POST /auth/code/request': () => ({body: {email: OTHER}}),
  'POST /auth/code/verify': async ({askCode}) => ({body: await askCode(OTHER)}),
  'POST /auth/signin': () => ({body: {email: ANA, password: PASSWORD}}),
  'POST /auth/password/reset': async ({askCode}) => ({
    body: {...(await askCode(ANA, 'reset')), password: OTHER_PASSWORD},
  }),
  'POST /auth/refresh': ({me}) => ({body: {refreshToken: me.refreshToken}}),
  'POST /auth/signout': () => ({body: {}}),
  'PUT /me': () => ({body: {...PROFILE, displayName: 'Anita'}}),
  'PATCH /me': () => ({body: {planEmails: false}}),
  'DELETE /me': () => ({body: {password: PASSWORD}}),
  'PUT /me/language': () => ({body: {language: 'es'}}),
  'PUT /me/password': () => ({body: {password: PASSWORD, newPassword: OTHER_PASSWORD}}),
  async 'POST /me/password/accept'({guest, startSignUp, verify}) {
    const sender = await verify(await startSignUp(guest.email, PASSWORD));
    return {sender, body: sender.passwordOffer};
  },
  'POST /me/email': () => ({body: {email: OTHER, password: PASSWORD}}),
  async 'POST /me/email/verify'({me, mailbox}) {
    const {attemptId} = await me.post('/me/email', {email: OTHER, password: PASSWORD});
    return {body: {attemptId, code: await mailbox.nextCode(OTHER)}};
  },
  'DELETE /me/sessions/{id}': async ({me}) => (await me.get('/me/sessions')).items[0],
  'POST /uploads': async () => ({body: formWith(await plainImage(8, 8).png().toBuffer())}),
  'POST /communities': () => ({body: {name: 'Fútbol Martes', category: 'sports'}}),
  'PUT /communities/{id}': ({community}) => ({...community, body: {name: 'Otro nombre'}}),
  'POST /communities/{id}/membership': ({guest}) => makeCommunity(guest),
  'DELETE /communities/{id}/membership': ({me}) => makeCommunity(me),
  'PUT /communities/{id}/members/{userId}': ({community, guest}) => ({
    ...community,
    userId: guest.id,
    body: {role: 'admin'},
  }),
  'DELETE /communities/{id}/members/{userId}': ({community, applicant}) => ({
    ...community,
    userId: applicant.id,
  }),
  'POST /communities/{id}/posts': ({community}) => ({...community, body: {text: 'Hola'}}),
  'DELETE /posts/{id}': ({guest, post}) => ({...post, sender: guest}),
  'POST /plans': ({community, clock}) => ({body: planBody(community, clock.now())}),
  'PUT /plans/{id}': ({plan}) => ({...plan, body: {pricePyg: 5000}}),
  'POST /plans/{id}/cancel': onPlan,
  'POST /plans/{id}/rsvp': ({guest, community}) => makePlan(guest, community),
  'DELETE /plans/{id}/rsvp': ({plan, guest}) => ({
    ...plan,
    sender: guest,
    body: {seenState: 'going'},
  }),
  'DELETE /plans/{id}/attendees/{userId}': onPlan,
  'POST /plans/{id}/attendees/{userId}/allow': onPlan,
  'PUT /plans/{id}/messages/read': ({plan}) => ({...plan, body: {seq: 1}}),
  'DELETE /messages/{id}': ({guest, plan}) => say(guest, plan, 'Hola'),
  'PUT /me/notices/read': () => ({body: {seq: 1}}),
  'PUT /me/blocks/{userId}': onPlan,
  'DELETE /me/blocks/{userId}': onPlan,
  'POST /reports': ({post}) => ({body: complaint('post', post)}),
  'POST /reports/{id}/resolve': async ({me, post}) => ({
    ...(await report(me, 'post', post)),
    body: {action: 'ban'},
  }),
  'DELETE /suspensions/{userId}': onPlan,
};

/** Every row, apart from the mail in transit and the versions, which may rise for nothing. */
async function readEverything({db}) {
  const tables = (await db.introspection.getTables()).filter(
    ({name}) => !/outbox|places|socket/.test(name),
  );
  const rows = await Promise.all(tables.map(({name}) => db.selectFrom(name).selectAll().execute()));
  return rows
    .flat()
    .map(({version, delivery, ...row}) => JSON.stringify(row))
    .sort();
}

const withKey = (key = 'a-key-that-only-its-sender-has') => ({headers: {'idempotency-key': key}});

test('the table has every write', async t => {
  const {paths} = await (await startServer(t)).visitor.get('/openapi.json');
  const writes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).flatMap(method =>
      method === 'get' ? [] : `${method.toUpperCase()} ${path}`,
    ),
  );
  assert.deepEqual(Object.keys(WRITES).sort(), writes.sort());
});

for (const [name, inputOf] of Object.entries(WRITES)) {
  test(`${name}, sent again, succeeds as before and changes nothing`, async t => {
    const scene = await stage(t);
    const {sender = scene.me, body, ...params} = await inputOf(scene);
    const [method, path] = name.replace(/\{(\w+)\}/g, (_, param) => params[param]).split(' ');
    async function send() {
      const {status, body: reply} = await sender.call(method, path, body, withKey());
      return {status, reply: {...reply, version: 0}, rows: await readEverything(scene.ctx)};
    }

    const first = await send();
    assert.ok(first.status < 300, JSON.stringify(first.reply));
    assert.deepEqual(await send(), first);
  });
}

test('a repeat that overtakes the first waits for its reply', async t => {
  const ana = await (await startServer(t)).signUp('Ana');
  const create = () => ana.post('/communities', {name: 'Fútbol', category: 'sports'}, withKey());
  assert.equal(new Set(idsOf(await Promise.all(times(4, create)))).size, 1);
});

test('nobody but the sender can repeat a write, and no token is stored in the clear', async t => {
  const {ctx, visitor, askCode, me, guest} = await stage(t);
  const entry = await askCode(OTHER);
  const inBrowser = {headers: {...withKey().headers, 'x-session': 'cookie'}};
  const [first, again] = [
    await visitor.call('POST', '/auth/code/verify', entry, inBrowser),
    await visitor.call('POST', '/auth/code/verify', entry, inBrowser),
  ];
  assert.match(again.headers['set-cookie'], /local_plans_session/);
  assert.equal(again.headers['set-cookie'], first.headers['set-cookie']);

  await visitor.refused(
    'code_expired',
    'POST',
    '/auth/code/verify',
    entry,
    withKey('k'.repeat(20)),
  );
  await visitor.refused('code_expired', 'POST', '/auth/code/verify', mistyped(entry), withKey());
  await me.patch('/me', {}, withKey());
  assert.equal((await guest.patch('/me', {}, withKey())).id, guest.id);

  const stored = await ctx.db.selectFrom('stored_replies').select('reply').execute();
  assert.ok(
    stored.length > 0 && stored.every(({reply}) => !reply.includes(first.body.accessToken)),
  );
});
