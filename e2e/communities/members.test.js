import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../../server/testing/eventually.js';
import {makeCommunity, makeUsers} from '../../server/testing/fixtures.js';
import {inspect} from '../support/inspect.js';
import {startWorld} from '../support/world.js';

async function start(t) {
  const world = await startWorld(t);
  const [ana, beto] = await makeUsers(world, 'Ana', 'Beto');
  const {id} = await makeCommunity(ana, [beto], {name: 'Cerros'});
  const open = user => world.phone({user, path: `/app/communities/${id}`});
  return {...world, ana, beto, id, open};
}

test('an owner promotes a member, hands over, and only then leaves', async t => {
  const {ana, beto, id, open} = await start(t);
  const page = await open(ana);
  await page.button('Leave').click();
  await page.button('Choose a member').click();
  await page.button('Options for Beto').click();
  await page.button('Make moderator').click();
  await page.see('Moderator');
  await inspect(page, 'members-en');
  await page.button('Options for Beto').click();
  await page.button('Hand over community').click();
  await page.see('Hand the community over to Beto?');
  await page.button('Hand over community').click();
  await page.button('Options for Beto').waitFor({state: 'detached'});
  await page.button('Back').click();
  await page.see('Moderator');
  await page.button('Leave').click();
  await page.button('Leave community').click();
  await page.button('Join community').waitFor();
  assert.equal((await beto.get(`/communities/${id}`)).ownerId, beto.id);
});

test('the feed reads its next page as it is scrolled', async t => {
  const {ana, beto, id, clock, open} = await start(t);
  for (let number = 1; number <= 32; number++) {
    await ana.post(`/communities/${id}/posts`, {text: `Aviso ${number}`});
    clock.advance(1);
  }
  const page = await open(beto);
  await page.text('Aviso 32').hover();
  await eventually(async () => {
    await page.mouse.wheel(0, 600);
    return page.text('Aviso 1').isVisible();
  }, 30_000);
});
