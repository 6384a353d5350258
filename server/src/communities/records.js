import {sql} from 'kysely';
import {toIso} from '#core/time';
import {personOf} from '../accounts/person.js';

export const MY_STANDING = ['mine.role as myRole', 'mine.status as myStatus'];

/** Joins the user's membership of `communities`, if any, as `mine`. */
export const withMyMembership = userId => query =>
  query.leftJoin('memberships as mine', join =>
    join.onRef('mine.communityId', '=', 'communities.id').on('mine.userId', '=', userId),
  );

const PENDING_COUNT = sql`case when mine.role <> 'member' then (
  select count(*) from memberships where "communityId" = communities.id and status = 'pending'
) end`.as('pendingCount');

export const selectCommunities = (db, userId) =>
  db
    .selectFrom('communities')
    .$call(withMyMembership(userId))
    .selectAll('communities')
    .select([...MY_STANDING, PENDING_COUNT])
    .where('communities.archivedAt', 'is', null);

export const myMembershipOf = ({myRole, myStatus}) =>
  myStatus ? {role: myRole, status: myStatus} : null;

export const communityOf = row => ({
  id: row.id,
  name: row.name,
  category: row.category,
  description: row.description,
  rules: row.rules,
  coverUrl: row.coverUrl,
  visibility: row.visibility,
  ownerId: row.ownerId,
  memberCount: row.memberCount,
  createdAt: toIso(row.createdAt),
  myMembership: myMembershipOf(row),
  ...(row.pendingCount !== null && {pendingCount: row.pendingCount}),
});

export const selectMembers = (db, communityId) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'displayName', 'photoUrl', 'role', 'status', 'joinedAt'])
    .where('communityId', '=', communityId);

export const findMember = (ctx, communityId, userId) =>
  selectMembers(ctx.db, communityId).where('userId', '=', userId).executeTakeFirst();

export const memberOf = row => ({
  user: personOf(row.userId, row),
  role: row.role,
  status: row.status,
  joinedAt: toIso(row.joinedAt),
});
