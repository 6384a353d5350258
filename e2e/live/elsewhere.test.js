// What happens on another device, or by someone else's hand, while a screen is open or the app is shut.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../../server/testing/eventually.js';
import {makeCommunity} from '../../server/testing/fixtures.js';
import {pinOf, seePins} from '../map/mapPage.js';
import {startScene} from '../map/scene.js';
import {stored} from '../plans/support.js';
import {say, socketOf, whileClosed} from './scene.js';

const BANS = {
  'while it is open': (page, ban) => ban(),
  'while the app is closed': whileClosed,
};

for (const [when, around] of Object.entries(BANS)) {
  test(`a plan opened by its link is gone offline, after a ban ${when}`, async t => {
    const scene = await startScene(t);
    const {ana, oscar, community} = scene;
    const {shareSlug} = await scene.plan({description: 'Portón 3'}, [ana]);
    const page = await scene.open({path: `/p/${shareSlug}`});
    await stored(page, 'Portón 3');
    await stored(page, 'latestSeq');

    await around(page, async () => {
      await oscar.put(`/communities/${community.id}/members/${ana.id}`, {status: 'banned'});
      await ana.put('/me/notices/read', {seq: (await ana.get('/me/notices?before=')).latestSeq});
    });
    await page.waitForFunction(() => !localStorage['persist:local-plans'].includes('Portón 3'));
    await page.cutOff();
    await page.goto(`/p/${shareSlug}`);
    await page.button('Retry').waitFor();
    assert.equal(await page.text('Fútbol 5').count(), 0);
    await page.button('Back').click();
    await page.button('Discover communities').waitFor();
    await seePins(page, []);
  });
}

test('a renamed community shows on an open plan, and on the card behind it', async t => {
  const scene = await startScene(t);
  await scene.plan({description: 'Portón 3'});
  const page = await scene.open();
  await pinOf(page, 'Fútbol 5').click();
  await page.button('View plan').click();
  await page.see('Portón 3');
  await socketOf(scene, scene.ana);

  const renamed = {name: 'Fútbol Jueves', category: 'sports'};
  await scene.oscar.put(`/communities/${scene.community.id}`, renamed);
  await page.see('Fútbol Jueves');
  await page.button('Back').click();
  await page.getByRole('region', {name: 'Fútbol 5'}).getByText('Fútbol Jueves').waitFor();
});

test('an open link follows a request that is declined, and then one that is approved', async t => {
  const scene = await startScene(t);
  const closed = await makeCommunity(scene.oscar, [], {visibility: 'approval'});
  const {shareSlug} = await scene.plan({communityId: closed.id});
  const member = `/communities/${closed.id}/members/${scene.ana.id}`;
  const page = await scene.open({path: `/p/${shareSlug}`});
  async function ask() {
    await page.button('Request to join community').click();
    await page.see(/^Request sent/);
  }

  await ask();
  await scene.oscar.delete(member);
  await ask();
  await scene.oscar.put(member, {status: 'active'});
  await page.see('Parque de la Salud');
  await page.button('Join').waitFor();
});

test('an open chat follows a block made on another device, also one that it did not hear of', async t => {
  const scene = await startScene(t);
  const {ana, oscar} = scene;
  const plan = await scene.plan();
  const page = await scene.open({path: `/app/plans/${plan.id}/chat`});
  await page.see('No messages yet');
  await say(scene, oscar, plan, 'Hola');
  await page.see('Hola');

  await ana.put(`/me/blocks/${oscar.id}`);
  await page.see('No messages yet');
  await ana.delete(`/me/blocks/${oscar.id}`);
  await page.see('Hola');
  await say(scene, oscar, plan, 'Sigo acá');
  await page.see('Sigo acá');

  await page.cutOff();
  await eventually(() => !scene.ctx.live.io.sockets.sockets.size);
  await ana.put(`/me/blocks/${oscar.id}`);
  await page.reconnect();
  await page.see('No messages yet');
});

test('a list that was last open before a reconnect opens again, and is current', async t => {
  const scene = await startScene(t);
  const page = await scene.open({path: '/app/communities'});
  await page.text('Fútbol Martes').click();
  await page.see('No posts yet');
  await page.button('Back').click();

  await page.cutOff();
  await scene.oscar.post(`/communities/${scene.community.id}/posts`, {text: 'Hay torneo'});
  await scene.plan();
  await page.reconnect();
  await stored(page, 'Parque de la Salud');
  await page.text('Fútbol Martes').click();
  await page.see('Hay torneo');
});
