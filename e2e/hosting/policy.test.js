import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../../server/testing/eventually.js';
import {watchPolicy} from '../support/watchPolicy.js';
import {startWorld} from '../support/world.js';

test('the app draws itself under the policy, which stops an inline script', async t => {
  const world = await startWorld(t);
  const page = await world.phone({user: await world.signUp('Ana')});
  await page.tab('Calendar').click();
  const layout = await page.tab('Calendar').evaluate(tab => getComputedStyle(tab).display);
  assert.equal(layout, 'flex');

  // In a context of its own, since a breach in a phone's fails the test.
  const context = await page.context().browser().newContext();
  t.after(() => context.close());
  const breaches = await watchPolicy(context, world);
  const probe = await context.newPage();
  await probe.goto(world.url);
  await probe.evaluate(() => {
    const script = Object.assign(document.createElement('script'), {text: 'window.ran = true'});
    document.head.append(script);
  });
  await eventually(() => breaches.length);
  assert.match(breaches.join('\n'), /^Broke script-src-elem .*: inline$/);
  assert.equal(await probe.evaluate(() => window.ran), undefined);
});
