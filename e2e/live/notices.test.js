import assert from 'node:assert/strict';
import {test} from 'node:test';
import {pinOf} from '../map/mapPage.js';
import {startScene} from '../map/scene.js';
import {stored} from '../plans/support.js';
import {inspect} from '../support/inspect.js';
import {SMALL} from '../support/mishaps.js';
import {say, whileClosed} from './scene.js';

const CANCELLED = 'This plan was cancelled.';

/** Runs in the page: keeps the words of each notification that the app raises. */
function keepNotifications() {
  window.raised = [];
  window.Notification = class {
    static permission = 'granted';
    constructor(title, {body}) {
      window.raised.push(`${title}: ${body}`);
    }
  };
}

test('on reopening, each plan gets one notice, of how it now stands', async t => {
  const scene = await startScene(t);
  const {ana, oscar} = scene;
  const luz = await scene.member();
  const edited = await scene.plan({title: 'Asado'}, [ana]);
  const full = await scene.plan({title: 'Vóley', capacity: 2}, [luz, ana]);
  const page = await scene.open();
  await stored(page, '"cursor":0');
  await page.addInitScript(keepNotifications);

  await whileClosed(page, async () => {
    for (let edit = 1; edit <= 20; edit++) {
      await oscar.put(`/plans/${edited.id}`, {pricePyg: edit * 1000});
    }
    await luz.delete(`/plans/${full.id}/rsvp`);
    for (const {id} of [edited, full]) await oscar.post(`/plans/${id}/cancel`);
  });
  await page.see(`Vóley: ${CANCELLED}`);
  const raised = await page.evaluate(() => window.raised);
  assert.deepEqual(raised, [`Asado: ${CANCELLED}`, `Vóley: ${CANCELLED}`]);
  await page.button('Notices, 2 new').click();
  await page.see('New');
  assert.equal(await page.text(CANCELLED).count(), 2);
});

test('notices and a chat that are read on one device are read on the other', async t => {
  const scene = await startScene(t);
  const {ana, oscar} = scene;
  await ana.patch('/me', {language: 'es'});
  const plan = await scene.plan({}, [ana]);
  const [small, other] = [await scene.open({viewport: SMALL}), await scene.open()];
  for (const page of [small, other]) await stored(page, '"cursor":0');

  await oscar.put(`/plans/${plan.id}`, {pricePyg: 90_000});
  await small.button('Avisos, 1 nuevo').waitFor();
  await small.gone('Fútbol 5: Cambió de precio.');
  await inspect(small, 'notices-bell-320');
  await other.button('Avisos, 1 nuevo').click();
  await other.see('Nuevo');
  await inspect(other, 'notices-list');
  await small.button('Avisos').waitFor();
  await other.button('Volver').click();

  await say(scene, oscar, plan, 'Cancha 2');
  await small.see('Fútbol 5: Quien organiza escribió en el chat.');
  await pinOf(small, 'Fútbol 5').click();
  await small.see('Mensajes nuevos');
  await inspect(small, 'unread-card-320');
  await small.tab('Calendario, Mensajes nuevos').click();
  await small.reload();
  await small.see('Mensajes nuevos');
  await inspect(small, 'unread-calendar-320');

  await other.button('Avisos, 1 nuevo').click();
  await other.text('Quien organiza escribió en el chat.').click();
  await other.see('Cancha 2');
  await small.gone('Mensajes nuevos');
  await small.tab('Calendario').waitFor();
  await small.button('Avisos').click();
  await small.see('Cambió de precio.');
  await small.see('Quien organiza escribió en el chat.');
  await inspect(small, 'notices-list-320');
});
