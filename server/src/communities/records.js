import {CATEGORIES, VISIBILITIES} from '#core/choices';
import {toIso} from '#core/time';
import {shape} from '../http/replySchemas.js';
import {PERSON, personOf} from '../users/records.js';
import {QUEUE_COUNTS} from './queues.js';

export const MY_MEMBERSHIP = ['mine.role as myRole', 'mine.status as myStatus'];

/** Joins the user's membership of `communities`, if any, as `mine`. */
export const withMyMembership = userId => query =>
  query.leftJoin('memberships as mine', join =>
    join.onRef('mine.communityId', '=', 'communities.id').on('mine.userId', '=', userId),
  );

export const selectCommunities = (db, userId) =>
  db
    .selectFrom('communities')
    .$call(withMyMembership(userId))
    .selectAll('communities')
    .select([...MY_MEMBERSHIP, ...QUEUE_COUNTS])
    .where('communities.archivedAt', 'is', null);

const ROLE = shape.choice('member', 'moderator', 'admin');
const STATUS = shape.choice('pending', 'active', 'banned');

export const MEMBERSHIP = shape.orNull(shape.record({role: ROLE, status: STATUS}));

export const COMMUNITY = shape.record(
  {
    id: shape.id,
    name: shape.text,
    category: shape.choice(...CATEGORIES),
    description: shape.text,
    rules: shape.text,
    coverUrl: shape.orNull(shape.text),
    visibility: shape.choice(...VISIBILITIES),
    ownerId: shape.id,
    memberCount: shape.integer,
    createdAt: shape.time,
    myMembership: MEMBERSHIP,
  },
  {
    pendingCount: shape.integer,
    reportCount: shape.integer,
    nextPlan: shape.orNull(shape.record({id: shape.id, title: shape.text, startsAt: shape.time})),
    archived: shape.flag,
  },
);

export const MEMBER = shape.record({
  user: PERSON,
  role: ROLE,
  status: shape.orNull(STATUS),
  joinedAt: shape.time,
});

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
  ...(row.pendingCount !== null && {pendingCount: row.pendingCount, reportCount: row.reportCount}),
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
