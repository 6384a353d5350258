import {test} from 'node:test';
import {makeCommunity, makePlan} from '../../server/testing/fixtures.js';
import {stored} from '../plans/support.js';
import {inspect} from '../support/inspect.js';
import {startWorld} from '../support/world.js';

test('the calendar reads offline after a restart, though its tab was never opened', async t => {
  const world = await startWorld(t);
  const ana = await world.signUp('Ana');
  const fields = {title: 'Torneo', startsAt: '2027-07-01T20:00:00-03:00'};
  await makePlan(ana, await makeCommunity(ana), fields);
  const page = await world.phone({user: ana, path: '/app/communities', language: 'es', width: 320});
  await stored(page, 'calendar("2027-07")');
  await page.cutOff();
  await page.reload();
  await page.tab('Calendario').click();
  await page.button('Mes siguiente').click();
  await page.see('Torneo');
  await inspect(page, 'calendar-es');
});
