import {enterChat} from '../../server/testing/chat.js';
import {makeCommunity, makePlan, makeUsers} from '../../server/testing/fixtures.js';
import {startWorld} from '../support/world.js';

/** Ana owns a community and organizes a plan; Beto and Caro are members. `asBeto` is his socket. */
export async function startChat(t, planFields) {
  const world = await startWorld(t);
  const [ana, beto, caro] = await makeUsers(world, 'Ana Duarte', 'Beto Giménez', 'Caro Núñez');
  const community = await makeCommunity(ana, [beto, caro]);
  const plan = await makePlan(ana, community, planFields);
  return {
    ...{world, ana, beto, caro, community, plan},
    asBeto: await enterChat(beto, plan),
    open: (user, options) => world.phone({user, path: `/app/plans/${plan.id}/chat`, ...options}),
    async stored() {
      const {items} = await ana.get(`/plans/${plan.id}/messages`);
      return items.map(({text}) => text).reverse();
    },
  };
}

export async function write(page, text) {
  await page.field('Message').fill(text);
  await page.button('Send').click();
}

/** A message that the server has stored. */
export const bubble = (page, text) => page.getByRole('button', {name: `: ${text}, `});

/** The texts that match `pattern`, from the top of the screen down. */
export const topToBottom = (page, pattern) =>
  page.text(pattern).evaluateAll(nodes =>
    nodes
      .filter(node => node.isConnected)
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(node => node.textContent),
  );
