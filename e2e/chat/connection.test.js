import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE, SECOND} from '#core/time';
import {endSessions} from '../../server/src/accounts/sessions.js';
import {enterChat} from '../../server/testing/chat.js';
import {eventually} from '../../server/testing/eventually.js';
import {makeCommunity, makePlan, makeUsers} from '../../server/testing/fixtures.js';
import {scratchFolder, startProcess} from '../../server/testing/process.js';
import {openPhone} from '../support/phone.js';
import {launchBrowser} from '../support/world.js';
import {bubble, startChat, topToBottom, write} from './scene.js';

const FAILED = 'Not sent';

/** Opens the chat, and waits until the server has the page's socket in its room. */
async function openLive({world, plan, open}, user) {
  const page = await open(user);
  await page.field('Message').waitFor();
  const socket = await eventually(() =>
    [...world.ctx.live.io.sockets.sockets.values()].find(
      ({data, rooms}) => data.user.id === user.id && rooms.has(`chat:${plan.id}`),
    ),
  );
  return {page, socket};
}

const retryOf = page => page.text(FAILED).locator('..').getByRole('button', {name: 'Retry'});

test('check 12: a message sent offline is marked failed, and Retry delivers it', async t => {
  const scene = await startChat(t);
  const {page} = await openLive(scene, scene.caro);
  await page.context().setOffline(true);
  await write(page, 'Llego en 10');
  await page.see(FAILED);
  await page.see("You're offline");

  await page.context().setOffline(false);
  await scene.asBeto.say('¿Venís?');
  await page.see('¿Venís?');
  assert.deepEqual(await scene.stored(), ['¿Venís?']);

  await retryOf(page).click();
  await page.gone(FAILED);
  await scene.asBeto.socket.hears('message:new', ({text}) => text === 'Llego en 10');
  assert.deepEqual(await scene.stored(), ['¿Venís?', 'Llego en 10']);
});

test('failed messages survive a restart, unsent, until they are retried or discarded', async t => {
  const scene = await startChat(t);
  const {page} = await openLive(scene, scene.caro);
  await page.cutOff();
  await write(page, 'Uno');
  await write(page, 'Dos');
  await eventually(async () => (await page.text(FAILED).count()) === 2);
  await page.reload();
  await page.see('Uno');

  await page.reconnect();
  await scene.asBeto.say('Hola');
  await page.see('Hola');
  await page.button('Discard').first().click();
  await page.gone('Dos');
  await retryOf(page).click();
  await bubble(page, 'Uno').waitFor();
  assert.deepEqual(await scene.stored(), ['Hola', 'Uno']);
});

test('a double tap on Discard or Retry acts on one message', async t => {
  const scene = await startChat(t);
  const {page} = await openLive(scene, scene.caro);
  await page.cutOff();
  for (const text of ['m1', 'm2', 'm3', 'm4']) await write(page, text);
  await eventually(async () => (await page.text(FAILED).count()) === 4);
  await page.reconnect();
  await scene.asBeto.say('Hola');
  await page.see('Hola');

  // The taps carry their own times, so they are 250 ms apart however slow the machine is.
  const devtools = await page.context().newCDPSession(page);
  async function doubleTap(button, effect) {
    const {x, y} = await button.boundingBox();
    const start = Date.now() / SECOND;
    for (const timestamp of [start, start + 0.25]) {
      for (const type of ['mousePressed', 'mouseReleased']) {
        const press = {type, timestamp, x: x + 20, y: y + 20, button: 'left', clickCount: 1};
        await devtools.send('Input.dispatchMouseEvent', press);
      }
      await effect();
    }
  }
  await doubleTap(page.button('Discard').first(), () => page.gone('m4'));
  await doubleTap(retryOf(page).first(), () => bubble(page, 'm3').waitFor());

  await write(page, 'm5');
  await bubble(page, 'm5').waitFor();
  assert.deepEqual(await scene.stored(), ['Hola', 'm3', 'm5']);
  assert.deepEqual(await topToBottom(page, /^m\d$/), ['m3', 'm5', 'm1', 'm2']);
});

test('a message that is discarded on a stalled link reaches nobody when the link recovers', async t => {
  const scene = await startChat(t);
  const {page, socket} = await openLive(scene, scene.caro);
  const link = socket.conn.transport;
  const stalled = [];
  link.onPacket = packet => stalled.push(packet);
  await write(page, 'Mejor no');
  await eventually(() => stalled.some(({data}) => data?.includes('Mejor no')));
  scene.world.clock.advance(10 * SECOND);
  await page.clock.fastForward(10 * SECOND);
  await page.button('Discard').click();

  delete link.onPacket;
  stalled.forEach(packet => link.onPacket(packet));
  await write(page, 'Voy');
  await bubble(page, 'Voy').waitFor();
  assert.deepEqual(await scene.stored(), ['Voy']);
});

test('a retry after a lost acknowledgement makes one message, and retyping a second', async t => {
  const scene = await startChat(t);
  const {page, socket} = await openLive(scene, scene.caro);
  await page.route(/\/messages/, route => route.abort());
  socket.conn.write = () => {};
  await write(page, 'Voy');
  await scene.asBeto.socket.hears('message:new');
  await page.clock.fastForward(10 * SECOND);
  await page.see(FAILED);

  delete socket.conn.write;
  await retryOf(page).click();
  await bubble(page, 'Voy').waitFor();
  assert.deepEqual(await scene.stored(), ['Voy']);

  await write(page, 'Voy');
  await bubble(page, 'Voy').nth(1).waitFor();
  assert.deepEqual(await scene.stored(), ['Voy', 'Voy']);
  assert.equal(await page.text('Voy').count(), 2);
});

test('a reconnected chat shows what it missed, and hears what comes next', async t => {
  const scene = await startChat(t);
  const {beto, caro, asBeto} = scene;
  const m1 = await asBeto.say('m1');
  const {page} = await openLive(scene, caro);
  await page.see('m1');

  await page.cutOff();
  await asBeto.say('m2');
  await beto.delete(`/messages/${m1.id}`);
  await page.reconnect();
  await page.see('m2');
  await asBeto.say('m3');
  await page.text('m3').waitFor({timeout: 20 * SECOND});
  const shown = await topToBottom(page, /^(m\d|Message deleted)$/);
  assert.deepEqual(shown, ['Message deleted', 'm2', 'm3']);
});

test('an open chat carries on after its server is killed and started again', async t => {
  const env = {DATA_DIR: scratchFolder(t)};
  const server = await startProcess(t, {env});
  const [ana, beto] = await makeUsers(server, 'Ana', 'Beto');
  const plan = await makePlan(ana, await makeCommunity(ana, [beto]));
  const path = `/app/plans/${plan.id}/chat`;
  const page = await openPhone(
    t,
    await launchBrowser(),
    {...server, clock: Date},
    {user: ana, path},
  );
  await write(page, 'm1');
  await bubble(page, 'm1').waitFor();

  await server.stop('SIGKILL');
  await write(page, 'm3');
  await page.see(FAILED);
  await startProcess(t, {env: {...env, PORT: new URL(server.url).port}});
  const asBeto = await enterChat(beto, plan);
  await asBeto.say('m2');
  await page.see('m2');

  await retryOf(page).click();
  await asBeto.socket.hears('message:new', ({text}) => text === 'm3');
  await asBeto.say('m4');
  await page.see('m4');
  assert.deepEqual(await topToBottom(page, /^m\d$/), ['m1', 'm2', 'm3', 'm4']);
});

test('a chat that is reopened offline is as it was left', async t => {
  const {ana, caro, plan, asBeto, open} = await startChat(t);
  const spam = await asBeto.say('Spam');
  const page = await open(caro, {path: `/app/plans/${plan.id}`});
  await page.button('Open chat').click();
  await page.see('Spam');
  await write(page, 'Voy');
  await ana.delete(`/messages/${spam.id}`);
  await page.gone('Spam');
  await bubble(page, 'Voy').waitFor();

  await page.button('Back').click();
  await page.cutOff();
  await page.button('Open chat').click();
  await page.see(/^You're offline · updated/);
  const shown = await topToBottom(page, /^(Spam|Removed by moderator|Voy)$/);
  assert.deepEqual(shown, ['Removed by moderator', 'Voy']);
});

test('an expired token is renewed unnoticed, and an ended session signs out', async t => {
  const scene = await startChat(t);
  const {world, caro} = scene;
  const {page} = await openLive(scene, caro);
  world.clock.advance(16 * MINUTE);
  await write(page, 'Sigo acá');
  await bubble(page, 'Sigo acá').waitFor();
  assert.deepEqual(await scene.stored(), ['Sigo acá']);

  await page.field('Message').fill('A medio escribir');
  await endSessions(world.ctx, caro.id);
  await page.see('Sign in again to continue.');
  await page.gone('Sigo acá');
});
