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
