import {makeCommunity, makeUsers} from '../../server/testing/fixtures.js';
import {plainImage} from '../../server/testing/images.js';
import {startWorld} from '../support/world.js';

/** Ana owns Cerros, Beto is a member and Celia is not. `open` shows a user its page. */
export async function startClub(t, fields) {
  const world = await startWorld(t);
  const [ana, beto, celia] = await makeUsers(world, 'Ana', 'Beto', 'Celia');
  const club = await makeCommunity(ana, [beto], {name: 'Cerros', ...fields});
  const url = `/communities/${club.id}`;
  const open = (user, options) => world.phone({user, path: `/app${url}`, ...options});
  return {world, ana, beto, celia, club, url, open};
}

/** Presses `button` and chooses the files in `before`, then `count` upright images. */
export async function attach(page, button, count = 1, before = []) {
  const choosing = page.waitForEvent('filechooser');
  await page.button(button).click();
  const buffer = await plainImage(30, 40).png().toBuffer();
  const file = {name: 'photo.png', mimeType: 'image/png', buffer};
  await (await choosing).setFiles([...before, ...Array(count).fill(file)]);
}
