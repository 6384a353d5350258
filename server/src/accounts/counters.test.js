import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY, HOUR, MINUTE, SECOND} from '#core/time';
import {
  ANA,
  from,
  mistyped,
  OTHER_PASSWORD,
  PASSWORD,
  startRegistration,
  tally,
  times,
} from '../../testing/registration.js';
import {purgeExpiredAttempts} from './attempts.js';
import {purgeExpiredCounters} from './counters.js';

const REQUEST = ['POST', '/auth/code/request', {email: ANA}];
const VERIFY = ['POST', '/auth/code/verify'];
const GUESS = ['POST', '/auth/signin', {email: ANA, password: OTHER_PASSWORD}];

test('a code has five tries, even in parallel', async t => {
  const {visitor, askCode} = await startRegistration(t);
  const entry = await askCode(ANA);
  const replies = await Promise.all(times(12, () => visitor.call(...VERIFY, mistyped(entry))));

  assert.deepEqual(await tally(replies), {wrong_code: 5, code_expired: 7});
  assert.deepEqual(replies.flatMap(({body}) => body.triesLeft ?? []).sort(), [0, 1, 2, 3, 4]);
  await visitor.refused('code_expired', ...VERIFY, entry);
});

test('an address gets 6 code emails an hour from one client, and 20 from all', async t => {
  const {clock, visitor, mailbox, allMailSent} = await startRegistration(t);
  const stranger = times(25, () => visitor.call(...REQUEST, from(1)));
  assert.deepEqual(await tally(stranger), {202: 6, too_many_codes: 19});
  const signUp = ['POST', '/auth/signup', {email: ANA, password: PASSWORD}];
  await visitor.refused('too_many_codes', ...signUp, from(1));
  await visitor.post('/auth/code/request', {email: 'beto@example.com'}, from(1));

  const crowd = times(20, index => visitor.call(...REQUEST, from(2 + index)));
  assert.deepEqual(await tally(crowd), {202: 14, too_many_codes: 6});
  await allMailSent();
  assert.equal(mailbox.received(ANA).length, 20);

  clock.advance(HOUR - MINUTE);
  assert.equal((await visitor.call(...REQUEST, from(99))).headers['retry-after'], '60');
  clock.advance(MINUTE);
  assert.equal((await visitor.call(...REQUEST, from(1))).status, 202);
});

test('resends count as emails', async t => {
  const {clock, visitor, askCode} = await startRegistration(t);
  const {attemptId} = await askCode(ANA);
  const replies = [];
  for (let resend = 0; resend < 6; resend += 1) {
    clock.advance(30 * SECOND);
    replies.push(await visitor.call('POST', '/auth/code/request', {attemptId}));
  }
  assert.deepEqual(await tally(replies), {202: 5, too_many_codes: 1});
});

test('one IPv6 network is one client, and an untrusted proxy header makes no new one', async t => {
  const {visitor} = await startRegistration(t);
  const calls = times(8, index =>
    visitor.call(...REQUEST, {
      remoteAddress: `2001:db8::${index + 1}`,
      headers: {'x-forwarded-for': `198.51.100.${index}`},
    }),
  );
  assert.deepEqual(await tally(calls), {202: 6, too_many_codes: 2});
});

test('an address takes 15 wrong codes a day from one client, and 100 from all', async t => {
  const {clock, visitor, askCode, verify} = await startRegistration(t);
  async function guessTwenty(client) {
    clock.advance(HOUR);
    const entries = [];
    while (entries.length < 4) entries.push(mistyped(await askCode(ANA, 'signin', client)));
    return tally(times(20, index => visitor.call(...VERIFY, entries[index % 4], client)));
  }

  assert.deepEqual(await guessTwenty(from(1)), {wrong_code: 15, too_many_wrong_codes: 5});
  const entry = await askCode(ANA);
  await visitor.refused('too_many_wrong_codes', ...VERIFY, entry, from(1));
  const ana = await verify(entry);

  for (const client of [2, 3, 4, 5, 6]) await guessTwenty(from(client));
  assert.deepEqual(await guessTwenty(from(7)), {wrong_code: 10, too_many_wrong_codes: 10});
  await visitor.refused('too_many_wrong_codes', ...VERIFY, await askCode(ANA));
  await visitor.post('/auth/refresh', {refreshToken: ana.refreshToken});

  clock.advance(DAY - 6 * HOUR);
  await verify(await askCode(ANA));
});

test('after 5 wrong passwords the wait grows to 15 minutes, and a code still works', async t => {
  const {clock, visitor, register, signIn, askCode, verify} = await startRegistration(t);
  const ana = await register();
  const guesses = times(12, index => visitor.call(...GUESS, from(index)));
  assert.deepEqual(await tally(guesses), {wrong_credentials: 5, too_many_passwords: 7});
  await ana.get('/me');
  await verify(await askCode(ANA));

  const right = ['POST', '/auth/signin', {email: ANA, password: PASSWORD}];
  for (const wait of [30, 60, 120, 240, 480, 900, 900]) {
    assert.equal((await visitor.refused('too_many_passwords', ...right)).retryAfter, wait);
    clock.advance(wait * SECOND);
    await visitor.refused('wrong_credentials', ...GUESS);
  }

  clock.advance(15 * MINUTE);
  await signIn();
  assert.deepEqual(await tally(times(5, () => visitor.call(...GUESS))), {wrong_credentials: 5});
});

test('right passwords in parallel are not taken for guesses', async t => {
  const {visitor, register} = await startRegistration(t);
  await register();
  const body = {email: ANA, password: PASSWORD};
  const calls = times(8, () => visitor.call('POST', '/auth/signin', body));
  assert.deepEqual(await tally(calls), {200: 8});
});

test('purging removes attempts and counters only once they have expired', async t => {
  const {ctx, clock, visitor, askCode} = await startRegistration(t);
  await askCode(ANA);
  await visitor.call(...GUESS);

  async function leftAfter(duration) {
    clock.advance(duration);
    await Promise.all([purgeExpiredAttempts(ctx), purgeExpiredCounters(ctx)]);
    const size = async table => (await ctx.db.selectFrom(table).select('id').execute()).length;
    return [await size('attempts'), await size('counters')];
  }
  assert.deepEqual(await leftAfter(MINUTE), [1, 3]);
  assert.deepEqual(await leftAfter(HOUR), [0, 1]);
  assert.deepEqual(await leftAfter(DAY), [0, 0]);
});
