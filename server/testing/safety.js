import {enterChat} from './chat.js';
import {makeCommunity, makePlan, makeUsers} from './fixtures.js';

const STAFF_EMAIL = 'staff@example.com';

/** Settings under which `stageCommunity`'s `staff` reads the central queue. */
export const WITH_STAFF = {env: {MODERATOR_EMAILS: STAFF_EMAIL}};

/** A community of an owner, a moderator, Ana and Beto, with a plan that the owner organizes. */
export async function stageCommunity(server, fields) {
  const [owner, moderator, ana, beto] = await makeUsers(server, 'Olga', 'Mario', 'Ana', 'Beto');
  const staff = await server.signUp('Sara', {email: STAFF_EMAIL});
  const community = await makeCommunity(owner, [moderator, ana, beto], fields);
  const setRole = (user, role) =>
    owner.put(`/communities/${community.id}/members/${user.id}`, {role});
  await setRole(moderator, 'moderator');

  return {
    ...server,
    owner,
    moderator,
    ana,
    beto,
    staff,
    community,
    plan: await makePlan(owner, community),
    setRole,
    write: (user, text) => user.post(`/communities/${community.id}/posts`, {text}),
  };
}

/** Sends a chat message, and gives it as stored. */
export const say = async (user, plan, text) => (await enterChat(user, plan)).say(text);

export const complaint = (targetType, {id}, fields) => ({
  targetType,
  targetId: id,
  reason: 'spam',
  ...fields,
});

export const report = (user, ...about) => user.post('/reports', complaint(...about));

/** The open reports that `user` sees in a community's queue, or else in the central one. */
export async function queueOf(user, community) {
  const {items} = await user.get(community ? `/reports?communityId=${community.id}` : '/reports');
  return items;
}
