import {eventually} from '../../server/testing/eventually.js';
import {makeCommunity, makePlan, makeUsers} from '../../server/testing/fixtures.js';
import {startWorld} from '../support/world.js';

/** A world where Óscar runs "Fútbol Martes", with Ana, Bruno and Celia as members. */
export async function startClub(t, communityFields) {
  const world = await startWorld(t);
  const names = ['Óscar Benítez', 'Ana López', 'Bruno Giménez', 'Celia Ortiz'];
  const [oscar, ana, bruno, celia] = await makeUsers(world, ...names);
  const fields = {name: 'Fútbol Martes', ...communityFields};
  const club = await makeCommunity(oscar, [ana, bruno, celia], fields);

  return {
    ...{world, club, oscar, ana, bruno, celia},
    publish: (planFields, guests) => makePlan(oscar, club, planFields, guests),
    open: (user, plan, options) => world.phone({user, path: `/app/plans/${plan.id}`, ...options}),
  };
}

/** Waits until the device's storage holds `text`, which is when closing the app would keep it. */
export const stored = (page, text) =>
  eventually(async () => {
    const saved = await page.evaluate(() => localStorage.getItem('persist:local-plans'));
    return saved.replaceAll('\\', '').includes(text);
  });

export async function chooseFromMenu(page, option) {
  await page.button('More options').click();
  await page.button(option).click();
}
