import {test} from 'node:test';
import {makeCommunity, makePlan} from '../../server/testing/fixtures.js';
import {stored} from '../plans/support.js';
import {inspect} from '../support/inspect.js';
import {startWorld} from '../support/world.js';

test('a plan months away reads offline after a restart, though the tab was never opened', async t => {
  const world = await startWorld(t);
  const ana = await world.signUp('Ana', {language: 'es'});
  const fields = {title: 'Torneo', startsAt: '2027-11-01T20:00:00-03:00'};
  await makePlan(ana, await makeCommunity(ana), fields);
  const page = await world.phone({user: ana, path: '/app/communities', language: 'es', width: 320});
  await stored(page, '"endpointName":"calendar"');
  await page.cutOff();
  await page.reload();
  await page.tab('Calendario').click();
  await page.see('Torneo');
  await inspect(page, 'calendar-es');

  // What was stored in June still serves in July.
  await page.clock.setSystemTime('2027-07-02T10:00:00-03:00');
  await page.reload();
  await page.see('Torneo');
});
