import assert from 'node:assert/strict';
import {test} from 'node:test';
import {inspect} from '../support/inspect.js';
import {startWorld} from '../support/world.js';

const env = {OPERATOR_NAME: 'Asociación Planes de Luque', CONTACT_EMAIL: 'hola@planes.example.com'};

const link = (page, name) => page.getByRole('link', {name, exact: true});

test('the public pages hold on a small phone and a usual one', async t => {
  const world = await startWorld(t, {env});
  for (const [language, width, height] of [
    ['es', 320, 568],
    ['en', 390, 844],
  ]) {
    const page = await world.phone({path: '/terms', language, viewport: {width, height}});
    const missing = [];
    page.on('response', reply => reply.status() >= 400 && missing.push(reply.url()));
    for (const name of ['terms', 'privacy', 'safety', 'delete-account']) {
      await page.goto(`/${name}`);
      await inspect(page, `page-${name}-${width}`);
      assert.equal(await page.evaluate(() => document.documentElement.scrollWidth), width);
    }
    assert.deepEqual(missing, []);
  }
});

test('with no script, the links keep the chosen language and lead to deleting', async t => {
  const world = await startWorld(t, {env});
  const page = await world.phone({path: '/privacy', language: 'es', javaScriptEnabled: false});
  await link(page, 'English').click();
  await link(page, 'Delete account').click();
  await page.getByRole('heading', {name: 'If you cannot sign in'}).waitFor();
  await link(page, 'Continue to delete my account').click();
  await page.waitForURL('/app/profile/delete');
});
