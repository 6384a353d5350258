import {Refusal} from '#core/refusals';
import {removeMessages} from '../chat/removing.js';
import {assertAdmin, assertCanBan, assertOwner, lockCommunity} from '../communities/access.js';
import {findMember, memberOf} from '../communities/records.js';
import {
  approve,
  decline,
  dropMemberships,
  recordBan,
  setOwner,
  setRole,
} from '../communities/roster.js';
import {notify} from '../notices/notify.js';
import {forgetBan, withdrawFromPlans} from '../plans/departures.js';
import {removePosts} from '../posts/posting.js';
import {lockUser} from '../users/records.js';

/** Takes down all that `authorId` posted or wrote, in one community or with no `communityId` in all. */
export async function removeAllContent(tx, {authorId, communityId}) {
  await removePosts(tx, {authorId, communityId});
  await removeMessages(tx, {authorId, communityId}, {byModerator: true});
}

async function ban(tx, admin, community, userId, member) {
  const {id: communityId, name: title} = community;
  assertCanBan(community, member?.role);
  if (member?.status === 'banned') return;
  await recordBan(tx, communityId, userId, member?.status);
  await withdrawFromPlans(tx, userId, {communityId, bannedById: admin.id});
  await notify(tx, [{userId, type: 'banned', communityId, title}]);
}

/** Bans on behalf of `admin`, who must be allowed to. It also reaches someone who has left. */
export const banMember = (ctx, admin, communityId, userId) =>
  ctx.transact(async tx => {
    if (!(await lockUser(tx, {id: userId}))) throw new Refusal('not_found');
    const community = await lockCommunity(tx, admin, communityId);
    await ban(tx, admin, community, userId, await findMember(tx, communityId, userId));
  });

async function lockMember(tx, admin, communityId, userId) {
  const community = await lockCommunity(tx, admin, communityId);
  assertAdmin(community);
  const member = await findMember(tx, communityId, userId);
  if (!member) throw new Refusal('not_found');
  return {community, member};
}

async function changeStatus(tx, admin, community, member, status) {
  const {userId} = member;
  if (status === 'banned') {
    await ban(tx, admin, community, userId, member);
  } else if (member.status === 'pending') {
    await approve(tx, community, userId);
  } else if (member.status === 'banned') {
    // Lifting a ban puts nobody back in: whether to return is their own choice.
    await dropMemberships(tx, [community.id], userId);
    await forgetBan(tx, community.id, userId);
  }
}

async function changeRole(tx, community, userId, role) {
  assertOwner(community);
  const member = await findMember(tx, community.id, userId);
  if (member?.status !== 'active') throw Refusal.fields({role: 'invalid'});
  if (member.role === role) return;
  if (member.role === 'admin') throw new Refusal('hand_over_first');
  if (role === 'admin') {
    await setRole(tx, community.id, community.ownerId, 'moderator');
    await setOwner(tx, [community.id], userId);
  } else {
    await setRole(tx, community.id, userId, role);
  }
}

/** Gives the member as they now stand. After a ban is lifted, their `status` is null. */
export const changeMember = (
  ctx,
  admin,
  communityId,
  userId,
  {status, role, seenStatus, removeContent},
) =>
  ctx.transact(async tx => {
    const {community, member} = await lockMember(tx, admin, communityId, userId);
    // Approving and lifting a ban are both `active`, so a stale button for one would do the other.
    if (seenStatus && ![seenStatus, status].includes(member.status))
      throw new Refusal('member_changed');
    if (status) await changeStatus(tx, admin, community, member, status);
    if (status === 'banned' && removeContent)
      await removeAllContent(tx, {authorId: userId, communityId});
    if (role) await changeRole(tx, community, userId, role);
    return memberOf((await findMember(tx, communityId, userId)) ?? {...member, status: null});
  });

export const declineRequest = (ctx, admin, communityId, userId) =>
  ctx.transact(async tx => {
    const {community, member} = await lockMember(tx, admin, communityId, userId);
    if (member.status !== 'pending') throw new Refusal('not_found');
    await decline(tx, [community], userId);
  });
