import assert from 'node:assert/strict';
import {eventually} from '../../server/testing/eventually.js';

const mapOf = page => page.getByRole('group', {name: /^(Map of plans|Mapa de planes)$/});

export const pinsOf = page => mapOf(page).getByRole('button');

/** The pin whose label starts with `words`. */
export const pinOf = (page, words) =>
  mapOf(page).getByRole('button', {name: new RegExp(`^${words}`)});

/** Waits until the pins are exactly these, each named by its label up to the first comma. */
export const seePins = (page, names) =>
  eventually(async () => {
    const labels = await pinsOf(page).evaluateAll(pins => pins.map(pin => pin.ariaLabel));
    assert.deepEqual(labels.map(label => label.split(',')[0]).sort(), [...names].sort());
    return true;
  });

/** The query of each request for the map's plans from now on. */
export function watchPlanRequests(page) {
  const queries = [];
  page.on('request', request => {
    const {pathname, searchParams} = new URL(request.url());
    if (pathname === '/plans') queries.push(Object.fromEntries(searchParams));
  });
  return queries;
}

/** Drags the map from a spot that nothing covers, slowly enough that it does not glide on. */
export async function dragMap(page, across, down) {
  const [x, y] = [150, 170];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + across, y + down, {steps: 5});
  await page.evaluate(() => new Promise(resolve => setTimeout(resolve, 100)));
  await page.mouse.up();
}

export const isMapReply = url => url.pathname === '/plans';
