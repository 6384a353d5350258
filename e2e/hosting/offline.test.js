import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {test} from 'node:test';
import {eventually} from '../../server/testing/eventually.js';
import {startClub, stored} from '../plans/support.js';
import {openPhone} from '../support/phone.js';
import {launchBrowser} from '../support/world.js';
import {startProxy} from './proxy.js';

const keptPaths = page =>
  page.evaluate(async () => {
    const names = await caches.keys();
    const lists = await Promise.all(names.map(async name => (await caches.open(name)).keys()));
    return lists.flat().map(({url}) => new URL(url).pathname);
  });

/** Ana has opened her plan's link through a proxy, and the worker has taken charge of the page. */
async function visit(t) {
  const {world, ana, publish} = await startClub(t);
  const plan = await publish({}, [ana]);
  const path = `/p/${plan.shareSlug}`;
  const proxy = await startProxy(t, world);
  const options = {user: ana, path, serviceWorkers: 'allow'};
  const page = await openPhone(t, await launchBrowser(), {...world, url: proxy.url}, options);
  await page.see('Going');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return {page, proxy, plan, path};
}

test('the worker keeps only files of the build, and lets other pages through', async t => {
  const {page, plan, path} = await visit(t);
  assert.match(await (await page.goto(path)).text(), new RegExp(plan.placeName));
  await page.see('Going');
  await page.goto('/privacy');
  await page.getByRole('link', {name: 'Terms', exact: true}).waitFor();

  const kept = await keptPaths(page);
  const isBuilt = file => existsSync(new URL(`../../dist/web${file}`, import.meta.url));
  assert.ok(kept.includes('/index.html'));
  assert.deepEqual(kept, kept.filter(isBuilt));
});

const OUTAGES = {
  'with no network': proxy => proxy.stop(),
  "on a proxy's error page": proxy => (proxy.isServerDown = true),
};

for (const [name, begin] of Object.entries(OUTAGES)) {
  test(`the app reopens ${name}, with its saved plans`, async t => {
    const {page, proxy, plan, path} = await visit(t);
    await stored(page, '"endpointName":"calendar"');
    begin(proxy);
    await page.goto('/app/calendar');
    await page.see(plan.title);
    await page.goto(path);
    await page.see(plan.placeName);
    await page.see('Going');
  });
}

test('a new release shows at the next load, and is then the one kept', async t => {
  const {page, proxy} = await visit(t);
  const script = (await keptPaths(page)).find(path => /\/index-\w+\.js$/.test(path));
  const nextScript = script.replace('index-', 'next-');
  proxy.editPath = path => path.replace(nextScript, script);
  proxy.editBody = (body, path) => {
    if (path === nextScript) return String(body).replace('Edit profile', 'Edit yourself');
    if (!body.includes(script.slice(1))) return body;
    return String(body)
      .replace(script.slice(1), nextScript.slice(1))
      .replace('"index.html",revision:"', '$&next');
  };
  await page.goto('/app/profile');
  await page.see('Edit yourself');

  await page.evaluate(async () => void (await navigator.serviceWorker.ready).update());
  await eventually(async () => !(await keptPaths(page)).includes(script));
  proxy.stop();
  await page.reload();
  await page.see('Edit yourself');
});
