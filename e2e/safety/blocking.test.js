import assert from 'node:assert/strict';
import {test} from 'node:test';
import {dialogButton} from '../support/dialogButton.js';
import {inspect} from '../support/inspect.js';
import {startScene} from './scene.js';

test('check 10: A does not see what B posts after A has blocked B', async t => {
  const {ana, beto, owner, community, write, phone} = await startScene(t);
  await write(beto, 'Before');
  const path = `/app/communities/${community.id}`;
  const [page, bystander] = [await phone({user: ana, path}), await phone({user: owner, path})];
  await page.button(/^Beto/).click();
  await page.button('Block').click();
  await page.see('Block Beto?');
  await inspect(page, 'safety-block-en');
  await dialogButton(page, 'Block').click();
  await page.gone('Before');

  await write(beto, 'From Beto');
  await write(owner, 'From Olga');
  await bystander.see('From Beto');
  await page.see('From Olga');
  assert.equal(await page.text('From Beto').count(), 0);
});

test('an admin still moderates someone whom she has blocked, and is offered Unblock', async t => {
  const {beto, owner, community, write, phone} = await startScene(t);
  await write(beto, 'Cheap followers');
  await owner.put(`/me/blocks/${beto.id}`);
  const page = await phone({user: owner, path: `/app/communities/${community.id}`});
  await page.see('No posts yet');
  await page.button('Moderate posts by people you blocked (1)').click();

  await page.button(/^Beto/).click();
  await page.button('Unblock').waitFor();
  assert.equal(await page.button('Block').count(), 0);
  await page.button('Close').click();

  await page.button('Options for the post by Beto').click();
  await page.button('Remove').click();
  await page.see('Remove this post?');
  await dialogButton(page, 'Remove').click();
  await page.gone('Cheap followers');
  const [post] = (await beto.get(`/communities/${community.id}/posts`)).items;
  assert.equal(post.removedByModerator, true);
});
