import {enterChat} from './chat.js';
import {makeCommunity, makePlan, makeUsers} from './fixtures.js';
import {uploadImage} from './images.js';
import * as safety from './safety.js';

/** One record of every kind that users make, on a server from `startServer` or `startProcess`. */
export async function makeEveryRecord(server) {
  const [ana, beto, caro] = await makeUsers(server, 'Ana Núñez', 'Beto', 'Caro');
  const [coverUrl, imageUrl] = [await uploadImage(ana), await uploadImage(beto)];
  const community = await makeCommunity(ana, [beto, caro], {coverUrl});
  const plan = await makePlan(ana, community, {capacity: 2, pricePyg: 25_000}, [beto, caro]);
  await ana.put(`/plans/${plan.id}`, {placeName: "Ka'aguy ⚽"});

  const posts = `/communities/${community.id}/posts`;
  const post = await beto.post(posts, {text: 'Fotos', imageUrls: [imageUrl]});
  const message = await (await enterChat(beto, plan)).say('¿Quién lleva la pelota?');
  await safety.report(caro, 'post', post);
  const [report] = await safety.queueOf(ana, community);
  await caro.put(`/me/blocks/${beto.id}`);
  return {ana, beto, caro, community, plan, post, message, report, coverUrl, imageUrl};
}
