import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../../server/testing/eventually.js';
import {inspect} from '../support/inspect.js';
import {bubble, startChat, topToBottom, write} from './scene.js';

test('two members chat, and an author deletes by long press and an admin by keyboard', async t => {
  const {ana, caro, open, stored} = await startChat(t);
  const [admin, member] = [await open(ana), await open(caro)];
  await admin.see('No messages yet');

  await write(member, '1 <b>Hola</b>');
  await admin.see('Caro Núñez');
  await write(admin, '2 Bienvenida');
  await member.see('2 Bienvenida');
  await write(member, '3 Gracias');
  await admin.see('3 Gracias');
  assert.deepEqual(await topToBottom(admin, /^\d \S+$/), await stored());

  await bubble(member, '2 Bienvenida').click({delay: 700});
  await member.button('Report').waitFor();
  assert.equal(await member.button('Delete').count(), 0);
  await member.button('Close').click();

  await bubble(member, '3 Gracias').click({delay: 700});
  await member.button('Delete').click();
  await member.see('Delete this message?');
  await member.button('Delete').click();
  await admin.see('Message deleted');

  await bubble(admin, '1 <b>Hola</b>').press('Enter');
  await admin.button('Delete').press('Enter');
  await admin.see('Delete this message?');
  await admin.button('Delete').press('Enter');
  await member.see('Removed by moderator');
  assert.deepEqual(await stored(), ['', '2 Bienvenida', '']);
});

test('a message of over 1,000 characters is kept in the field, with the reason', async t => {
  const {caro, open, stored} = await startChat(t);
  const page = await open(caro);
  await page.field('Message').fill('  ');
  assert.ok(await page.button('Send').isDisabled());
  await page.field('Message').fill('🧉'.repeat(1001));
  await page.getByRole('alert').getByText('Use at most').waitFor();
  assert.ok(await page.button('Send').isDisabled());

  await write(page, '🧉'.repeat(1000));
  await eventually(async () => (await stored()).length === 1);
});

test('older pages load on scrolling up, each message once', async t => {
  const {caro, asBeto, open} = await startChat(t);
  for (let number = 1; number <= 130; number++) await asBeto.say(`m${number}`);
  const page = await open(caro);
  await page.see('m130');
  assert.equal(await page.text('m1').count(), 0);

  await page.mouse.move(200, 400);
  // The pages meet after m80 and after m30, and the list draws only the rows near those in view.
  for (const oldest of [71, 21, 1]) {
    await eventually(async () => {
      await page.mouse.wheel(0, -600);
      return page.text(`m${oldest}`).isVisible();
    });
    const shown = await topToBottom(page, /^m\d+$/);
    assert.deepEqual(
      shown.slice(shown.indexOf(`m${oldest}`)).slice(0, 20),
      Array.from({length: 20}, (_, index) => `m${oldest + index}`),
    );
  }
});

test("blocking an author clears their messages from the open chat, and no one else's", async t => {
  const {ana, caro, asBeto, open} = await startChat(t);
  await asBeto.say('Fetched');
  const [page, other] = [await open(caro), await open(ana)];
  await page.see('Fetched');
  await asBeto.say('Heard');
  await page.see('Heard');

  await page.button('Beto Giménez').click();
  await page.button('Block').click();
  await page.see('Block Beto Giménez?');
  await page.button('Block').click();
  await page.gone('Fetched');
  await page.gone('Heard');

  await asBeto.say('Later');
  await write(other, 'Last');
  await page.see('Last');
  await other.see('Later');
  assert.equal(await page.text('Later').count(), 0);
});

test("a chat opens while only its plan's card is known", async t => {
  const {caro, plan, open} = await startChat(t);
  const page = await open(caro, {path: '/health'});
  await page.route(`/plans/${plan.id}`, () => {});
  await page.goto(`/app/plans/${plan.id}/chat`);
  await page.getByRole('heading', {name: 'Fútbol 5'}).waitFor();
  await page.see('No messages yet');
});

test("a message's link opens, a long message unfolds, and Copy takes the whole of it", async t => {
  const {world, caro, asBeto, open} = await startChat(t);
  const long = `${'Traigan agua y pelota. '.repeat(25)}Fin`;
  await asBeto.say(long);
  await asBeto.say(`Reglas: ${world.url}/terms.`);
  const page = await open(caro, {
    viewport: {width: 320, height: 568},
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  const opening = page.context().waitForEvent('page');
  await page.text(`${world.url}/terms`).click();
  const opened = await opening;
  await opened.waitForURL('**/terms');
  await opened.close();
  assert.equal(await page.button('Copy').count(), 0);
  await inspect(page, 'chat-folded-320');

  await page.text(/^Traigan.*…$/).click({delay: 700});
  await page.button('Copy').click();
  await page.see('Message copied');
  assert.equal(await page.evaluate(() => navigator.clipboard.readText()), long);
  await page.button('Show more').click();
  await page.see(long);
});
