import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE, SECOND, toIso} from '#core/time';
import {
  ANA,
  mistyped,
  OTHER_PASSWORD,
  PASSWORD,
  startRegistration,
  tally,
  times,
} from '../../testing/registration.js';

const VERIFY = ['POST', '/auth/code/verify'];
const SIGN_IN = ['POST', '/auth/signin'];
const usersOf = ({db}) => db.selectFrom('users').selectAll().execute();

test('an account exists only once its address is proved', async t => {
  const {ctx, visitor, mailbox, verify} = await startRegistration(t);
  const {status, body} = await visitor.call('POST', '/auth/signup', {
    email: ANA,
    password: PASSWORD,
  });
  assert.equal(status, 202);
  assert.equal(body.expiresAt, toIso(ctx.now() + 10 * MINUTE));
  assert.equal(body.resendAt, toIso(ctx.now() + 30 * SECOND));
  assert.deepEqual(await usersOf(ctx), []);
  await visitor.refused('wrong_credentials', ...SIGN_IN, {email: ANA, password: PASSWORD});

  const ana = await verify({attemptId: body.attemptId, code: await mailbox.nextCode(ANA)});
  assert.equal(ana.created, true);
  assert.deepEqual(ana.user, {
    hasChosenLanguage: false,
    planEmails: true,
    termsAcceptedAt: null,
    id: ana.user.id,
    email: ANA,
    displayName: null,
    photoUrl: null,
    interests: [],
    homeCity: null,
    homeLat: null,
    homeLng: null,
    language: 'en',
    createdAt: toIso(ctx.now()),
    hasProfile: false,
    hasPassword: true,
    isModerator: false,
  });
  assert.deepEqual(await ana.get('/me'), ana.user);
  assert.match((await usersOf(ctx))[0].passwordHash, /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test('an address is tidied alike on every route, keeping its dots and plus', async t => {
  const {register, askCode, verify, signIn} = await startRegistration(t);
  const {user} = await register('Socia.Uno@Example.com ');
  assert.equal((await verify(await askCode('socia.uno@example.com'))).user.id, user.id);
  assert.equal((await signIn(' socia.uno@example.com')).user.id, user.id);
  assert.equal((await register('sociauno@example.com')).created, true);
  assert.equal((await register('socia.uno+b@example.com')).created, true);
});

test('a password is normalised but never trimmed', async t => {
  const {visitor, register, signIn} = await startRegistration(t);
  await register();
  await signIn(ANA, PASSWORD.normalize('NFD'));
  await visitor.refused('wrong_credentials', ...SIGN_IN, {email: ANA, password: `${PASSWORD} `});
});

test('a weak password is refused with the reason', async t => {
  const {visitor} = await startRegistration(t);
  const reasons = {too_short: 'ñandutí', too_common: 'contraseña1', same_as_email: ANA};
  for (const [reason, password] of Object.entries(reasons)) {
    const body = {email: ANA, password};
    const {fields} = await visitor.refused('invalid_input', 'POST', '/auth/signup', body);
    assert.deepEqual(fields, {password: reason});
  }
});

test('a resend repeats the code, which works once and for 10 minutes from the start', async t => {
  const {clock, visitor, mailbox, askCode, verify} = await startRegistration(t);
  const entry = await askCode(ANA);
  const unused = await askCode(ANA);
  const resend = ({attemptId}) => ['POST', '/auth/code/request', {attemptId}];
  await visitor.refused('wrong_code', ...VERIFY, mistyped(entry));

  clock.advance(29 * SECOND);
  assert.equal((await visitor.refused('resend_too_soon', ...resend(entry))).retryAfter, 1);
  clock.advance(31 * SECOND);
  const resends = times(3, () => visitor.call(...resend(entry)));
  assert.deepEqual(await tally(resends), {202: 1, resend_too_soon: 2});
  assert.equal(await mailbox.nextCode(ANA), entry.code);
  await visitor.call(...resend(unused));

  clock.advance(3 * MINUTE);
  assert.equal((await visitor.refused('wrong_code', ...VERIFY, mistyped(entry))).triesLeft, 3);
  await verify({...entry, code: entry.code.replace(/^.../, '$& ')});
  await visitor.refused('code_expired', ...VERIFY, entry);

  clock.advance(6 * MINUTE + SECOND);
  await visitor.refused('code_expired', ...VERIFY, unused);
  await visitor.refused('code_expired', ...resend(unused));
});

test('a code is bound to its purpose', async t => {
  const {visitor, askCode} = await startRegistration(t);
  await visitor.refused('code_expired', ...VERIFY, await askCode(ANA, 'reset'));
  await visitor.refused('code_expired', ...VERIFY, await askCode(ANA, 'proof'));
  const reset = {...(await askCode(ANA)), password: PASSWORD};
  await visitor.refused('code_expired', 'POST', '/auth/password/reset', reset);
});

test('codes that race open one session each, in one account', async t => {
  const {ctx, visitor, askCode} = await startRegistration(t);
  const entries = [await askCode(ANA), await askCode(ANA)];
  const calls = times(6, index => visitor.call(...VERIFY, entries[index % 2]));
  assert.deepEqual(await tally(calls), {200: 2, code_expired: 4});
  assert.equal((await usersOf(ctx)).length, 1);
});

test('the password of a sign-up that was not confirmed first never works', async t => {
  const {visitor, startSignUp, askCode, verify} = await startRegistration(t);
  const orders = {
    'before@example.com': async email => [
      await startSignUp(email, OTHER_PASSWORD),
      await startSignUp(email, PASSWORD),
    ],
    'after@example.com': async email =>
      [await startSignUp(email, PASSWORD), await startSignUp(email, OTHER_PASSWORD)].reverse(),
    'code@example.com': async email => [
      await startSignUp(email, OTHER_PASSWORD),
      await askCode(email),
    ],
  };
  for (const [email, start] of Object.entries(orders)) {
    const [abandoned, confirmed] = await start(email);
    const tryAbandoned = () =>
      visitor.refused('wrong_credentials', ...SIGN_IN, {email, password: OTHER_PASSWORD});
    await verify(confirmed);
    await tryAbandoned();
    assert.equal((await verify(abandoned)).created, false);
    await tryAbandoned();
  }
});

test('known and unknown addresses get the same replies', async t => {
  const {visitor, register, askCode, verify} = await startRegistration(t);
  await register();
  await verify(await askCode('no.password@example.com'));

  const requests = [
    ['/auth/signup', {password: OTHER_PASSWORD}],
    ['/auth/code/request', {}],
    ['/auth/code/request', {purpose: 'reset'}],
    ['/auth/code/request', {purpose: 'proof'}],
    ...times(6, () => ['/auth/signin', {password: OTHER_PASSWORD}]),
  ];
  for (const [path, fields] of requests) {
    const replies = [];
    for (const email of [ANA, 'no.password@example.com', 'nobody@example.com']) {
      const {status, body, headers} = await visitor.call('POST', path, {email, ...fields});
      replies.push([status, {...body, attemptId: body.attemptId?.length}, Object.keys(headers)]);
    }
    assert.deepEqual(replies[1], replies[0], path);
    assert.deepEqual(replies[2], replies[0], path);
  }
});

test("emails follow the request's language, and then the user's", async t => {
  const {visitor, mailbox, verify} = await startRegistration(t);
  const guarani = {headers: {'accept-language': 'gn-PY,en;q=0.5'}};
  await visitor.post('/auth/code/request', {email: ANA, language: 'en'}, guarani);
  assert.match((await mailbox.next(ANA)).subject, /^\d{6} is your Local Plans code$/);

  const {attemptId} = await visitor.post('/auth/code/request', {email: ANA}, guarani);
  const {subject, html} = await mailbox.next(ANA);
  const [, code] = /^(\d{6}) es tu código de Local Plans$/.exec(subject);
  assert.ok(html.includes(`>${code}</p>`));
  assert.equal((await verify({attemptId, code})).user.language, 'es');

  await visitor.post('/auth/signup', {email: ANA, password: PASSWORD, language: 'en'});
  assert.match((await mailbox.next(ANA)).text, /Este correo ya tiene una cuenta/);
});

test('a suspended account is told so only after proving itself, and stays out', async t => {
  const {ctx, visitor, register, askCode} = await startRegistration(t);
  const ana = await register();
  await ctx.db.updateTable('users').set({suspendedAt: ctx.now()}).execute();

  await ana.refused('unauthenticated', 'GET', '/me');
  await visitor.refused('wrong_credentials', ...SIGN_IN, {email: ANA, password: OTHER_PASSWORD});
  await visitor.refused('account_suspended', ...SIGN_IN, {email: ANA, password: PASSWORD});
  await visitor.refused('account_suspended', ...VERIFY, await askCode(ANA));
  const reset = {...(await askCode(ANA, 'reset')), password: OTHER_PASSWORD};
  await visitor.refused('account_suspended', 'POST', '/auth/password/reset', reset);
});
