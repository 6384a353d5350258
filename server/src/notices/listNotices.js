import {sql} from 'kysely';
import {DAY} from '#core/time';
import {ascending, descending, readPage} from '../db/paging.js';
import {prepare} from '../db/prepare.js';
import {announceTo} from '../live/createLive.js';
import {noticeOf} from './records.js';

const KEPT_FOR = 90 * DAY;

// Read afresh, so that a title which a moderator removed lives on in no notice.
const TITLE = sql`coalesce(nullif(plans.title, ''), communities.name)`.as('title');

const findCounter = prepare((db, {userId}) =>
  db
    .selectFrom('noticeCounters')
    .select(['seq as latestSeq', 'readSeq'])
    .where('userId', '=', userId),
);

export const readNoticeCounter = async (ctx, user) =>
  (await findCounter(ctx, {userId: user.id}))[0] ?? {latestSeq: 0, readSeq: 0};

/** Oldest first, or with `before` newest first. */
export async function listNotices(ctx, user, {after, before, ...page}) {
  const counter = await readNoticeCounter(ctx, user);
  const query = ctx.db
    .selectFrom('notices')
    .leftJoin('communities', 'communities.id', 'notices.communityId')
    .leftJoin('plans', 'plans.id', 'notices.planId')
    .selectAll('notices')
    .select(TITLE)
    .where('notices.userId', '=', user.id)
    .where('notices.seq', '>', after)
    .where('notices.seq', '<', Math.min(before ?? Infinity, counter.latestSeq + 1));
  const order = before === undefined ? ascending : descending;
  return {...(await readPage(query, [order('notices.seq', 'number')], page, noticeOf)), ...counter};
}

/** The mark never moves back, nor past the newest notice. */
export async function markNoticesRead(ctx, user, seq) {
  const readSeq = Math.min(seq, (await readNoticeCounter(ctx, user)).latestSeq);
  await ctx.db
    .updateTable('noticeCounters')
    .set({readSeq})
    .where('userId', '=', user.id)
    .where('readSeq', '<', readSeq)
    .execute();
  announceTo(ctx, user.id, 'notices:read', {readSeq});
}

export const purgeOldNotices = ctx =>
  ctx.db
    .deleteFrom('notices')
    .where('createdAt', '<=', ctx.now() - KEPT_FOR)
    .execute();
