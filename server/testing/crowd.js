import {randomUUID} from 'node:crypto';
import {sendMessage} from '../src/chat/sending.js';
import {makeCommunity, makePlan} from './fixtures.js';
import {report} from './safety.js';

const ask = (user, {id}) => user.post(`/communities/${id}/membership`);

async function addOne(server, {owner, author, community, plan}) {
  const [person, applicant] = [await server.signUp('Person'), await server.signUp('Applicant')];
  await ask(person, community);
  await owner.put(`/communities/${community.id}/members/${person.id}`, {status: 'active'});
  await ask(applicant, community);
  await person.post(`/plans/${plan.id}/rsvp`);

  const organized = await makePlan(author, community, {}, [person, owner]);
  const full = await makePlan(owner, community, {capacity: 2}, [author, person]);
  const inherited = await makeCommunity(author, [person]);
  await author.put(`/communities/${inherited.id}/members/${person.id}`, {role: 'moderator'});
  const heirless = await makeCommunity(author, [person], {visibility: 'approval'});
  const orphaned = await makePlan(person, heirless);
  await ask(applicant, heirless);

  const post = await person.post(`/communities/${community.id}/posts`, {text: 'Hello'});
  await report(author, 'post', post);
  await sendMessage(server.ctx, person, {planId: plan.id, clientId: randomUUID(), text: 'Hello'});
  await owner.put(`/me/blocks/${applicant.id}`);
  await author.put(`/plans/${organized.id}`, {pricePyg: 5000});
  return {person, applicant, organized, full, inherited, heirless, orphaned};
}

/**
 * Adds `size` of everything to a scene from `stageScene`, whose community needs approval. Each time,
 * `author` also organizes a plan, takes a place that someone waits for, and founds two communities.
 */
export async function addCrowd(server, scene, size) {
  const crowd = [];
  while (crowd.length < size) crowd.push(await addOne(server, scene));
  return crowd;
}
