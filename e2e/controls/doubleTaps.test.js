import assert from 'node:assert/strict';
import {test} from 'node:test';
import {makeUsers} from '../../server/testing/fixtures.js';
import {queueOf, report} from '../../server/testing/safety.js';
import {startScene} from '../safety/scene.js';
import {dialogButton} from '../support/dialogButton.js';
import {isWrite} from '../support/mishaps.js';

const GAP = 300;

const TAPS = {
  mouse: (page, x, y) => page.mouse.click(x, y),
  touch: (page, x, y) => page.touchscreen.tap(x, y),
};

// Far from the page's own clock, and from one pair of taps to the next.
let pairStart = 1e9;

const stampNextClick = value =>
  window.addEventListener('click', event => Object.defineProperty(event, 'timeStamp', {value}), {
    capture: true,
    once: true,
  });

for (const [pointer, tapAt] of Object.entries(TAPS)) {
  /**
   * Taps, waits until that has `changed` the screen, and taps there again. The taps are stamped
   * `GAP` apart, however slow the machine.
   */
  async function tapTwice(target, changed) {
    const page = target.page();
    await target.click({trial: true});
    const {x, y, width, height} = await target.boundingBox();
    async function tap(time, slip) {
      await page.evaluate(stampNextClick, time);
      await tapAt(page, x + width / 2 + slip, y + height / 2);
    }

    pairStart += 10 * GAP;
    await tap(pairStart, 0);
    await changed();
    await tap(pairStart + GAP, 4);
  }

  /** Also gives `writes`, which lists those that the page has sent. */
  async function open({phone}, user, path) {
    const page = await phone({user, path, hasTouch: pointer === 'touch'});
    const writes = [];
    page.on('request', request => isWrite(request) && writes.push(request.url()));
    return Object.assign(page, {writes});
  }

  /** Double-taps the first of several rows' buttons, and lets the next row take its place. */
  async function actsOnce(page, name) {
    const buttons = page.button(name);
    await buttons.nth(1).waitFor();
    const last = buttons.nth((await buttons.count()) - 1);
    await tapTwice(buttons.first(), () => last.waitFor({state: 'detached'}));
    await buttons.first().click({trial: true});
    assert.equal(page.writes.splice(0).length, 1, `${name} acted twice`);
  }

  test(`a double tap by ${pointer} leaves the next row alone`, async t => {
    const scene = await startScene(t);
    const {owner, ana, beto, community, write} = scene;
    const url = `/communities/${community.id}`;
    await owner.put(url, {visibility: 'approval'});
    const people = await makeUsers(scene, 'Uno', 'Dos', 'Tres', 'Cuatro', 'Cinco');
    for (const person of people) await person.post(`${url}/membership`);
    for (const {id, displayName} of people.slice(3)) {
      await owner.put(`${url}/members/${id}`, {status: 'banned'});
      await owner.put(`/me/blocks/${id}`);
      await report(ana, 'post', await write(beto, `Chau ${displayName}`));
    }

    const page = await open(scene, owner, `/app${url}/members`);
    await actsOnce(page, /^Approve/);
    await actsOnce(page, /^Decline/);
    await page.tab('Banned').click();
    await actsOnce(page, /^Unban/);
    await page.goto('/app/blocked');
    await actsOnce(page, /^Unblock/);
    await page.goto(`/app/moderation/${community.id}`);
    await actsOnce(page, 'Dismiss');
    assert.equal((await queueOf(owner, community)).length, 1);
  });

  test(`a double tap by ${pointer} leaves alone the button, dialog or sheet that it brings up`, async t => {
    const scene = await startScene(t);
    const {owner, ana, staff, community, plan} = scene;
    await ana.post(`/plans/${plan.id}/rsvp`);

    const guest = await open(scene, staff, `/app/communities/${community.id}`);
    await tapTwice(guest.button('Join community'), () => guest.see('Create plan'));
    await guest.button('Create plan').click({trial: true});
    await guest.button('Back').click();
    await guest.tab('Profile').click();
    await tapTwice(guest.button('Sign out'), () => guest.see('Sign out?'));
    await dialogButton(guest, 'Cancel').click();

    const page = await open(scene, owner, `/app/plans/${plan.id}`);
    await tapTwice(page.button('More options'), () =>
      page.button('Edit plan').click({trial: true}),
    );
    await page.button('Close').click();
    await page.button('See who is going').click();
    await tapTwice(page.button('Remove Ana'), () => page.see('Remove Ana?'));
    await dialogButton(page, 'Cancel').click();
    await tapTwice(page.button('Back'), () => page.see('Open chat'));
    await page.button('Open chat').click({trial: true});
    assert.deepEqual(page.writes, []);
  });
}
