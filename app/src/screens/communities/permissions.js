// What to offer the user in a community. The server decides what is allowed.

export const isMember = ({myMembership}) => myMembership?.status === 'active';

/** The owner or a moderator. */
export const isAdmin = community => isMember(community) && community.myMembership.role !== 'member';

export const isOwner = ({myMembership}) => myMembership?.role === 'admin';

export const isBanned = ({myMembership}) => myMembership?.status === 'banned';

export const canRead = community =>
  isMember(community) || (community.visibility === 'public' && !isBanned(community));

export const canBan = (community, {role}) =>
  role === 'member' ? isAdmin(community) : role === 'moderator' && isOwner(community);

/** What leaving would come to: `withdraw`, `leave`, `handOver` or `archive`. */
export function wayOut(community) {
  if (!isMember(community)) return 'withdraw';
  if (!isOwner(community)) return 'leave';
  return community.memberCount > 1 ? 'handOver' : 'archive';
}
