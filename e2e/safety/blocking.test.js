import assert from 'node:assert/strict';
import {test} from 'node:test';
import {say} from '../../server/testing/safety.js';
import {inspect} from '../support/inspect.js';
import {inDialog, person, startScene} from './scene.js';

test('check 10: blocking someone hides their messages and their posts', async t => {
  const {ana, beto, owner, community, plan, write, openChat} = await startScene(t);
  await say(beto, plan, 'Before');
  const page = await openChat(ana);
  await person(page, 'Beto').click();
  await page.button('Block').click();
  await page.see('Block Beto?');
  await inspect(page, 'safety-block-en');
  await inDialog(page, 'Block').click();
  await page.gone('Before');

  await say(beto, plan, 'After');
  await say(owner, plan, 'See you there');
  await page.see('See you there');
  assert.equal(await page.text('After').count(), 0);

  await write(beto, 'From Beto');
  await write(owner, 'From Olga');
  const feed = await ana.get(`/communities/${community.id}/posts`);
  assert.deepEqual(
    feed.items.map(({text}) => text),
    ['From Olga'],
  );
});
