// Who may see or do what in a community. The checks take a standing: any row, of a community or of
// a plan, that holds the caller's `myRole` and `myStatus` and the community's `visibility`.
import {Refusal} from '#core/refusals';
import {lockCommunityRows} from './locks.js';
import {selectCommunities} from './records.js';

/** The community with the user's standing in it. An archived one is not found. */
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
export const isAdmin = standing => isMember(standing) && standing.myRole !== 'member';

/** Whether its posts and plans are open to the user. */
export const canRead = standing =>
  isMember(standing) || (standing.visibility === 'public' && standing.myStatus !== 'banned');

export function assertNotBanned({myStatus}) {
  if (myStatus === 'banned') throw new Refusal('banned');
}

export function assertMember(standing) {
  assertNotBanned(standing);
  if (!isMember(standing)) throw new Refusal('members_only');
}

export function assertCanRead(standing) {
  if (!canRead(standing)) assertMember(standing);
}

export function assertAdmin(standing) {
  if (!isAdmin(standing)) throw new Refusal('admins_only');
}

export function assertOwner({myRole}) {
  if (myRole !== 'admin') throw new Refusal('owner_only');
}

/** `role` is that of the person to be banned, if they have one. */
export function assertCanBan(standing, role) {
  assertAdmin(standing);
  if (role === 'admin') throw new Refusal('forbidden');
  if (role === 'moderator') assertOwner(standing);
}
