// Who may see or do what in a community. The checks take any row, of a community or of a plan,
// that holds the caller's `myRole` and `myStatus` and the community's `visibility`.
import {Refusal} from '#core/refusals';
import {lockCommunityRows} from './locks.js';
import {selectCommunities} from './records.js';

/** The community with the user's membership of it. An archived one is not found. */
export async function findCommunity(ctx, user, communityId) {
  const community = await selectCommunities(ctx.db, user.id)
    .where('communities.id', '=', communityId)
    .executeTakeFirst();
  if (!community) throw new Refusal('community_not_found');
  return community;
}

/** Like `findCommunity`, and none of its memberships can change until the transaction ends. */
export async function lockCommunity(tx, user, communityId) {
  await lockCommunityRows(tx, [communityId]);
  return findCommunity(tx, user, communityId);
}

export const isMember = ({myStatus}) => myStatus === 'active';

/** The owner or a moderator. */
export const isAdmin = membership => isMember(membership) && membership.myRole !== 'member';

/** Whether its posts and plans are open to the user. */
export const canRead = membership =>
  isMember(membership) || (membership.visibility === 'public' && membership.myStatus !== 'banned');

export function assertNotBanned({myStatus}) {
  if (myStatus === 'banned') throw new Refusal('banned');
}

export function assertMember(membership) {
  assertNotBanned(membership);
  if (!isMember(membership)) throw new Refusal('members_only');
}

export function assertCanRead(membership) {
  if (!canRead(membership)) assertMember(membership);
}

export function assertAdmin(membership) {
  if (!isAdmin(membership)) throw new Refusal('admins_only');
}

export function assertOwner({myRole}) {
  if (myRole !== 'admin') throw new Refusal('owner_only');
}

/** `role` is that of the person to be banned, if they have one. */
export function assertCanBan(membership, role) {
  assertAdmin(membership);
  if (role === 'admin') throw new Refusal('forbidden');
  if (role === 'moderator') assertOwner(membership);
}
