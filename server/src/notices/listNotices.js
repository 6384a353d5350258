import {sql} from 'kysely';
import {ascending, readPage} from '../db/paging.js';
import {noticeOf} from './records.js';

// Read afresh, so that a title which a moderator removed lives on in no notice.
const TITLE = sql`coalesce(nullif(plans.title, ''), communities.name)`.as('title');

export async function listNotices(ctx, user, {after, ...page}) {
  const counter = await ctx.db
    .selectFrom('noticeCounters')
    .select('seq')
    .where('userId', '=', user.id)
    .executeTakeFirst();
  const latestSeq = counter?.seq ?? 0;

  const query = ctx.db
    .selectFrom('notices')
    .innerJoin('communities', 'communities.id', 'notices.communityId')
    .leftJoin('plans', 'plans.id', 'notices.planId')
    .selectAll('notices')
    .select(TITLE)
    .where('notices.userId', '=', user.id)
    .where('notices.seq', '>', after)
    .where('notices.seq', '<=', latestSeq);
  const list = await readPage(query, [ascending('notices.seq', 'number')], page, noticeOf);
  return {...list, latestSeq};
}
