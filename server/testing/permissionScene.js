import {randomUUID} from 'node:crypto';
import {removeMessages} from '../src/chat/removing.js';
import {sendMessage} from '../src/chat/sending.js';
import {removePlanAsModerator} from '../src/plans/cancelling.js';
import {makeCommunity, makePlan} from './fixtures.js';
import {report} from './safety.js';

export const REMOVED_TEXT = 'Words that a moderator removed';
export const HOME = {homeLat: -25.123456, homeLng: -57.654321};

const PEOPLE = ['outsider', 'pending', 'banned', 'member', 'moderator', 'owner', 'author', 'guest'];

async function stageCommunity({ctx}, people, visibility) {
  const {pending, banned, member, moderator, owner, author, guest} = people;
  const members = [banned, member, moderator, author, guest];
  const community = await makeCommunity(owner, members, {visibility});
  const url = `/communities/${community.id}`;
  await owner.put(`${url}/members/${moderator.id}`, {role: 'moderator'});
  await owner.put(`${url}/members/${banned.id}`, {status: 'banned'});
  // Written directly, since no route leaves a request waiting in a public community.
  const request = {role: 'member', status: 'pending', joinedAt: ctx.now()};
  await ctx.db
    .insertInto('memberships')
    .values(
      [pending, people.applicant].map(({id}) => ({
        communityId: community.id,
        userId: id,
        ...request,
      })),
    )
    .execute();
  return community;
}

/**
 * New people in every standing, and a community where `author`, an ordinary member, organizes a
 * plan and has a post and a message, one of each that was removed, and an open report against them.
 */
export async function stageScene(server, visibility) {
  const {ctx, signUp} = server;
  const people = {};
  for (const name of [...PEOPLE, 'applicant']) people[name] = await signUp(name, HOME);
  const {owner, author, guest, member} = people;
  const community = await stageCommunity(server, people, visibility);
  const plan = await makePlan(author, community, {}, [guest]);
  const write = text => author.post(`/communities/${community.id}/posts`, {text});
  const send = text => sendMessage(ctx, author, {planId: plan.id, clientId: randomUUID(), text});

  const removedPlan = await makePlan(author, community, {title: REMOVED_TEXT}, [member]);
  await removePlanAsModerator(ctx, removedPlan.id);
  await removeMessages(ctx, await send(REMOVED_TEXT), {byModerator: true});
  const upheld = await report(guest, 'post', await write(REMOVED_TEXT));
  await owner.post(`/reports/${upheld.id}/resolve`, {action: 'remove'});
  await member.put(`/me/blocks/${guest.id}`);

  const [post, message] = [await write('Hello'), await send('Hello')];
  const open = await report(guest, 'post', post);
  return {...people, community, plan, removedPlan, post, message, open, now: ctx.now()};
}
