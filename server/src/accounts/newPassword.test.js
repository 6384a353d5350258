import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  ANA,
  mistyped,
  OTHER_PASSWORD,
  PASSWORD,
  startRegistration,
  tally,
  times,
} from '../../testing/registration.js';

const RESET = ['POST', '/auth/password/reset'];
const CHANGE = ['PUT', '/me/password'];
const OLD_SIGN_IN = ['POST', '/auth/signin', {email: ANA, password: PASSWORD}];
const NEW = {newPassword: OTHER_PASSWORD};

test('a reset sets the password, lifts the wait, ends other sessions and says so', async t => {
  const {visitor, mailbox, holding, register, signIn, askCode} = await startRegistration(t);
  const before = await register();
  await tally(times(5, () => visitor.call('POST', '/auth/signin', {email: ANA, password: 'x'})));
  const entry = await askCode(ANA, 'reset');

  const {fields} = await visitor.refused('invalid_input', ...RESET, {...entry, password: ANA});
  assert.deepEqual(fields, {password: 'same_as_email'});
  const guess = {...mistyped(entry), password: OTHER_PASSWORD};
  assert.equal((await visitor.refused('wrong_code', ...RESET, guess)).triesLeft, 4);
  await before.get('/me');

  const after = holding((await visitor.call(...RESET, {...entry, password: OTHER_PASSWORD})).body);
  assert.equal(after.created, false);
  assert.equal((await after.get('/me')).id, before.user.id);
  await before.refused('unauthenticated', 'GET', '/me');
  await visitor.refused('wrong_credentials', ...OLD_SIGN_IN);
  await signIn(ANA, OTHER_PASSWORD);
  assert.equal((await mailbox.next(ANA)).subject, 'Your Local Plans password was changed');
  await visitor.refused('code_expired', ...RESET, {...entry, password: PASSWORD});
});

test('a reset for an address with no account creates it', async t => {
  const {visitor, signIn, askCode} = await startRegistration(t);
  const {body} = await visitor.call(...RESET, {
    ...(await askCode(ANA, 'reset')),
    password: PASSWORD,
  });
  assert.deepEqual([body.created, body.user.hasPassword], [true, true]);
  await signIn();
});

test('a sign-in with the old password that races a reset keeps no session', async t => {
  const {visitor, holding, register, askCode} = await startRegistration(t);
  await register();
  const entry = await askCode(ANA, 'reset');
  const [reset, ...signIns] = await Promise.all([
    visitor.call(...RESET, {...entry, password: OTHER_PASSWORD}),
    ...times(4, () => visitor.call(...OLD_SIGN_IN)),
  ]);

  assert.equal((await holding(reset.body).get('/me/sessions')).items.length, 1);
  for (const {status} of signIns) assert.ok(status === 200 || status === 403);
});

test('a change needs the current password, and keeps only this session', async t => {
  const {visitor, mailbox, register, signIn} = await startRegistration(t);
  const ana = await register();
  const tablet = await signIn();

  const fieldsOf = async body => (await ana.refused('invalid_input', ...CHANGE, body)).fields;
  assert.deepEqual(await fieldsOf(NEW), {password: 'required'});
  assert.deepEqual(await fieldsOf({...NEW, code: '123456'}), {attemptId: 'required'});
  assert.deepEqual(await fieldsOf({password: PASSWORD, newPassword: 'cerroporteño'}), {
    newPassword: 'too_common',
  });
  await ana.refused('wrong_password', ...CHANGE, {...NEW, password: 'not my password'});

  assert.equal((await ana.call(...CHANGE, {...NEW, password: PASSWORD})).status, 204);
  await ana.get('/me');
  await tablet.refused('unauthenticated', 'GET', '/me');
  await visitor.refused('wrong_credentials', ...OLD_SIGN_IN);
  await signIn(ANA, OTHER_PASSWORD);
  assert.match((await mailbox.next(ANA)).text, /other devices were signed out/);
});

test("a first password needs a proof code sent to the account's own address", async t => {
  const {signIn, askCode, verify} = await startRegistration(t);
  const ana = await verify(await askCode(ANA));
  assert.equal(ana.user.hasPassword, false);

  await ana.refused('wrong_password', ...CHANGE, {...NEW, password: PASSWORD});
  for (const unfit of [await askCode('beto@example.com', 'proof'), await askCode(ANA)]) {
    await ana.refused('code_expired', ...CHANGE, {...NEW, ...unfit});
  }

  const proof = await askCode(ANA, 'proof');
  await ana.refused('invalid_input', ...CHANGE, {...proof, newPassword: 'contraseña1'});
  await ana.put('/me/password', {...NEW, ...proof});
  await ana.refused('code_expired', ...CHANGE, {...NEW, ...proof});
  assert.equal((await signIn(ANA, OTHER_PASSWORD)).user.hasPassword, true);
});

test('guessing the password from inside a session meets the same wait', async t => {
  const {visitor, register} = await startRegistration(t);
  const ana = await register();
  const guesses = times(7, () => ana.call('DELETE', '/me', {password: OTHER_PASSWORD}));
  assert.deepEqual(await tally(guesses), {wrong_password: 5, too_many_passwords: 2});
  await visitor.refused('too_many_passwords', ...OLD_SIGN_IN);
  await ana.get('/me');
});
