import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {chromium} from 'playwright-core';
import {withPassword} from '../registration/accounts.js';
import {signIn} from '../registration/steps.js';
import {CHROMIUM_ARGS, findChromium} from '../support/chromium.js';
import {openPhone} from '../support/phone.js';
import {startWorld} from '../support/world.js';
import {startProxy} from './proxy.js';

// Over plain http a browser tells such a host less about a request than it tells localhost.
const OTHER_NAME = 'plans.test';

const browser = await chromium.launch({
  executablePath: findChromium(),
  args: [
    ...CHROMIUM_ARGS,
    '--no-proxy-server',
    `--host-resolver-rules=MAP ${OTHER_NAME} 127.0.0.1`,
  ],
});
after(() => browser.close());

const WAYS_IN = {
  'through a port forward': {name: 'localhost'},
  'under another host name': {name: OTHER_NAME},
  'through a proxy that drops Origin and Host': {
    name: OTHER_NAME,
    editHeaders: ({origin, ...headers}) => ({...headers, host: '127.0.0.1'}),
  },
};

for (const [way, {name, ...edits}] of Object.entries(WAYS_IN)) {
  test(`${way}, the app signs in, stays signed in and hears events`, async t => {
    const world = await startWorld(t);
    const ana = await withPassword(world);
    const proxy = Object.assign(await startProxy(t, world), edits);
    const url = proxy.url.replace('127.0.0.1', name);
    const page = await openPhone(t, browser, {...world, url}, {path: '/app/sign-in'});
    await signIn(page);
    await page.tab('Profile').click();
    await page.button('Devices').click();
    await page.see('This device');

    await page.reload();
    await page.see('This device');
    await page.button('Back').click();
    await page.tab('Profile').click();
    await ana.patch('/me', {displayName: 'Anita'});
    await page.see('Anita');
    assert.equal(new URL(page.url()).origin, url);
  });
}
