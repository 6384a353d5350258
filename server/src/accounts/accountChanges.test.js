import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE, toIso} from '#core/time';
import {eventually} from '../../testing/eventually.js';
import {
  ANA,
  mistyped,
  OTHER_PASSWORD,
  PASSWORD,
  PROFILE,
  startRegistration,
} from '../../testing/registration.js';
import {connectSocket} from '../../testing/socket.js';

const NEW = 'nueva@example.com';

async function start(t, options) {
  const server = await startRegistration(t, options);
  const ana = await server.register();
  await ana.put('/me', PROFILE);
  async function askToMove(email) {
    const {attemptId} = await ana.post('/me/email', {email, password: PASSWORD});
    return {attemptId, code: await server.mailbox.nextCode(email)};
  }
  return {...server, ana, askToMove};
}

test('a patch changes only what it names, and accepting the terms is dated once', async t => {
  const {ana, clock} = await start(t);
  const before = await ana.get('/me');
  assert.deepEqual(await ana.patch('/me', {displayName: 'Anita'}), {
    ...before,
    displayName: 'Anita',
  });

  const {termsAcceptedAt} = await ana.patch('/me', {acceptsTerms: true});
  assert.equal(termsAcceptedAt, toIso(clock.now()));
  clock.advance(MINUTE);
  assert.equal(
    (await ana.put('/me', {...PROFILE, acceptsTerms: true})).termsAcceptedAt,
    termsAcceptedAt,
  );
});

test('a typed city gets its point, an unclear one a question, and half a profile is refused', async t => {
  const {ana, register} = await start(t);
  const {homeCity, homeLat} = await ana.patch('/me', {homeCity: 'CDE'});
  assert.deepEqual([homeCity, Math.round(homeLat * 2)], ['Ciudad del Este', -51]);
  assert.equal((await ana.patch('/me', {homeCity: 'Madrid'})).homeLat, null);
  const {fields} = await ana.refused('invalid_input', 'PATCH', '/me', {homeCity: 'San'});
  assert.deepEqual(fields, {homeCity: 'unclear_city'});
  await (await register(NEW)).refused('invalid_input', 'PATCH', '/me', {displayName: 'Nueva'});
});

test('asking again in the same attempt keeps its code, and takes the last password', async t => {
  const {visitor, mailbox, startSignUp, verify, signIn, allMailSent} = await startRegistration(t);
  const entry = await startSignUp(ANA, PASSWORD);
  const again = {email: ANA, password: OTHER_PASSWORD, continues: entry.attemptId};
  for (let count = 0; count < 7; count++) {
    assert.equal((await visitor.post('/auth/signup', again)).attemptId, entry.attemptId);
  }
  assert.notEqual(
    (await visitor.post('/auth/signup', {...again, email: NEW})).attemptId,
    entry.attemptId,
  );
  await allMailSent();
  assert.equal(mailbox.received(ANA).length, 1);
  await verify(entry);
  await signIn(ANA, OTHER_PASSWORD);
});

test('a sign-up on an account with no password offers that password, to that account alone', async t => {
  const {visitor, askCode, startSignUp, verify, signIn, register} = await startRegistration(t);
  await verify(await askCode(ANA));
  const ana = await verify(await startSignUp(ANA, PASSWORD));
  await visitor.refused('wrong_credentials', 'POST', '/auth/signin', {
    email: ANA,
    password: PASSWORD,
  });
  await (
    await register(NEW)
  ).refused('code_expired', 'POST', '/me/password/accept', ana.passwordOffer);

  await ana.post('/me/password/accept', ana.passwordOffer);
  await signIn();
  assert.equal((await verify(await startSignUp(ANA, OTHER_PASSWORD))).passwordOffer, undefined);
});

test('a new address takes effect with its code, and the old one loses every way in', async t => {
  const {ana, visitor, mailbox, askToMove, askCode, signIn} = await start(t, {
    env: {MODERATOR_EMAILS: NEW},
  });
  const [tablet, oldCode] = [await signIn(), await askCode(ANA)];
  await ana.refused('wrong_password', 'POST', '/me/email', {email: NEW, password: OTHER_PASSWORD});
  const entry = await askToMove(NEW);
  assert.equal((await ana.get('/me')).isModerator, false);
  await visitor.refused('code_expired', 'POST', '/auth/code/verify', entry);
  await ana.refused('wrong_code', 'POST', '/me/email/verify', mistyped(entry));

  const {email, isModerator} = await ana.post('/me/email/verify', entry);
  assert.deepEqual([email, isModerator], [NEW, true]);
  assert.match((await mailbox.next(ANA)).subject, /has a new address/);
  await tablet.refused('unauthenticated', 'GET', '/me');
  await visitor.refused('code_expired', 'POST', '/auth/code/verify', oldCode);
  await signIn(NEW);
});

test('a taken address is refused only once its code has been read', async t => {
  const {ana, askToMove, register} = await start(t);
  await register(NEW);
  await ana.refused('email_taken', 'POST', '/me/email/verify', await askToMove(NEW));
  assert.equal((await ana.get('/me')).email, ANA);
});

test('a new password ends a change of address that had begun', async t => {
  const {ana, askToMove} = await start(t);
  const entry = await askToMove(NEW);
  await ana.put('/me/password', {password: PASSWORD, newPassword: OTHER_PASSWORD});
  await ana.refused('code_expired', 'POST', '/me/email/verify', entry);
});

test("a socket asks for its next token, and takes only its own session's", async t => {
  const {ana, url, clock, visitor, signIn} = await start(t);
  clock.advance(14.5 * MINUTE);
  const socket = await connectSocket(t, url, ana.accessToken);
  await eventually(() => socket.heard('token:expiring').length);

  const renew = token => socket.emitWithAck('token:renew', {token});
  assert.equal((await renew((await signIn()).accessToken)).code, 'unauthenticated');
  const {accessToken} = await visitor.post('/auth/refresh', {refreshToken: ana.refreshToken});
  assert.ok((await renew(accessToken)).ok);
  clock.advance(5 * MINUTE);
  assert.equal(
    (await socket.emitWithAck('join:plan', {planId: ana.user.id})).code,
    'plan_not_found',
  );
});
