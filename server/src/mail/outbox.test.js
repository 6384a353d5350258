import assert from 'node:assert/strict';
import {test} from 'node:test';
import pino from 'pino';
import {HOUR, MINUTE} from '#core/time';
import {eventually} from '../../testing/eventually.js';
import {makeCommunity, makePlan, makeUsers} from '../../testing/fixtures.js';
import {startMailbox} from '../../testing/mailbox.js';
import {times} from '../../testing/registration.js';
import {startServer} from '../../testing/server.js';
import {ACCOUNT_EMAILS} from '../accounts/emails.js';
import {createCourier} from './courier.js';
import {queueMail} from './outbox.js';
import {CONNECTIONS} from './transport.js';

const ANA = 'ana@example.com';
const notice = (to, more) => ({to, language: 'es', kind: 'password_changed', ...more});
const waiting = ({db}) => db.selectFrom('outbox').selectAll().execute();
const emptied = ctx => eventually(async () => !(await waiting(ctx)).length);
const failedOnce = ctx =>
  eventually(async () =>
    (await waiting(ctx)).every(({tries, claimedUntil}) => tries === 1 && !claimedUntil),
  );

async function start(t, options) {
  const mailbox = await startMailbox(t);
  return {mailbox, ...(await startServer(t, {env: mailbox.env, ...options}))};
}

test('an email goes out as text and HTML, unless its transaction is undone', async t => {
  const {ctx, mailbox} = await start(t);
  const undone = ctx.transact(async tx => {
    await queueMail(tx, notice('undone@example.com'));
    throw new Error('undo');
  });
  await assert.rejects(undone, /undo/);
  await ctx.transact(tx => queueMail(tx, notice(ANA)));

  const {subject, text, html} = await mailbox.next(ANA);
  assert.equal(subject, 'Tu contraseña de Local Plans cambió');
  assert.match(text, /Si no fuiste vos/);
  assert.ok(html.includes(`<a href="${ctx.settings.publicUrl}">`));
  await emptied(ctx);
  assert.deepEqual(mailbox.received('undone@example.com'), []);
});

test('emails wait for a mail server that is down, but not past their expiry', async t => {
  const {ctx, clock, mailbox} = await start(t);
  await mailbox.stop();
  await queueMail(ctx, [notice(ANA), notice('late@example.com', {expiresAt: ctx.now() + MINUTE})]);
  await failedOnce(ctx);

  await mailbox.resume();
  clock.advance(HOUR);
  await emptied(ctx);
  assert.equal(mailbox.received(ANA).length, 1);
  assert.deepEqual(mailbox.received('late@example.com'), []);
});

test('an address that the mail server rejects for good is not tried again', async t => {
  const {ctx, mailbox} = await start(t);
  await queueMail(ctx, [notice('nobody@example.invalid'), notice(ANA)]);
  await emptied(ctx);
  assert.equal(mailbox.received(ANA).length, 1);
});

test('with no mail server, emails are printed', async t => {
  const {ctx, printed} = await startServer(t);
  await queueMail(ctx, notice(ANA, {language: 'en'}));
  assert.match(await eventually(() => printed[0]), /To: ana@example.com\nSubject: Your Local/);
});

test('two couriers on one database send each email once', async t => {
  const {ctx, mailbox} = await start(t);
  const second = createCourier(ctx, ACCOUNT_EMAILS);
  second.start();
  const addresses = Array.from({length: 24}, (_, index) => `member${index}@example.com`);
  await queueMail(
    ctx,
    addresses.map(address => notice(address)),
  );
  second.wake();

  await emptied(ctx);
  await second.stop();
  for (const address of addresses) assert.equal(mailbox.received(address).length, 1, address);
});

test("users' words stay text in an email's HTML", async t => {
  const {mailbox, ...server} = await start(t);
  const [ana, beto] = await makeUsers(server, 'Ana', 'Beto');
  const title = '<a href="//example.com">Tú & yo</a>';
  const plan = await makePlan(ana, await makeCommunity(ana, [beto]), {title}, [beto]);
  await ana.post(`/plans/${plan.id}/cancel`);

  const {text, html} = await mailbox.next(beto.email);
  assert.ok(text.includes(title));
  assert.ok(html.includes('&#60;a href=&#34;//example.com&#34;&#62;Tú &#38; yo'));
  assert.ok(!html.includes(title));
});

test('when our login or relay is refused, the email is kept and the log names the setting', async t => {
  const lines = [];
  const {ctx, clock, mailbox} = await start(t, {
    log: pino({level: 'warn'}, {write: line => lines.push(line)}),
  });
  mailbox.beforeEach(() => Promise.reject(new Error('5.7.1 Relaying denied')));
  await queueMail(ctx, notice(ANA));
  await failedOnce(ctx);
  assert.match(lines.join(), /SMTP_URL/);

  mailbox.beforeEach(null);
  clock.advance(MINUTE);
  await mailbox.next(ANA);
});

test('many emails share a few connections, and a code passes them while they hang', async t => {
  const {ctx, visitor, mailbox} = await start(t);
  let release;
  const released = new Promise(resolve => (release = resolve));
  mailbox.beforeEach(address => address !== ANA && released);
  await queueMail(
    ctx,
    times(30, index => notice(`member${index}@example.com`)),
  );

  await visitor.post('/auth/code/request', {email: ANA});
  await mailbox.nextCode(ANA).finally(release);
  await emptied(ctx);
  assert.ok(mailbox.connections() <= CONNECTIONS + 1);
});

test('an attempt says whether the mail server took its code', async t => {
  const {clock, visitor, mailbox} = await start(t);
  mailbox.beforeEach(() => Promise.reject(new Error('5.7.1 Relaying denied')));
  const {attemptId} = await visitor.post('/auth/code/request', {email: ANA});
  const becomes = state =>
    eventually(async () => (await visitor.get(`/auth/attempts/${attemptId}`)).delivery === state);
  await becomes('failed');
  mailbox.beforeEach(null);
  clock.advance(MINUTE);
  await becomes('sent');
});
