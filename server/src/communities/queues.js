// What waits for a community's admins: requests to join, and reports.
import {sql} from 'kysely';
import {isAmong} from '../db/isAmong.js';

/**
 * A condition on `reports`: the central moderators decide it, and not its community's admins. The
 * last term keeps a target's open reports together, or demoting its author would let the community
 * close the central ones too.
 */
export const IS_CENTRAL = sql`(
  reports."communityId" is null
  or reports."communityId" in (select id from communities as archived where archived."archivedAt" is not null)
  or coalesce(reports."authorId", '') in (
    select "userId" from memberships as admins
    where admins."communityId" = reports."communityId" and admins.role <> 'member'
  )
  or exists (
    select 1 from reports as peers
    where peers."targetId" = reports."targetId" and peers.status = 'open' and peers."aboutAdmin" = 1
  )
)`;

/** For a query on `communities` with the user's membership as `mine`. Null for all but admins. */
export const QUEUE_COUNTS = [
  sql`case when mine.role <> 'member' then (
    select count(*) from memberships where "communityId" = communities.id and status = 'pending'
  ) end`.as('pendingCount'),
  sql`case when mine.role <> 'member' then (
    select count(distinct "targetId") from reports
    where "communityId" = communities.id and status = 'open' and not ${IS_CENTRAL}
  ) end`.as('reportCount'),
];

/** Gives `{communityId, userId}` for the owner and each moderator of these communities. */
export const findAdmins = (ctx, communityIds) =>
  ctx.db
    .selectFrom('memberships')
    .select(['communityId', 'userId'])
    .where(isAmong(ctx, 'communityId', communityIds))
    .where('role', '<>', sql.lit('member'))
    .execute();
