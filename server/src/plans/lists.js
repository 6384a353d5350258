import {sql} from 'kysely';
import {CANCELLED_IN_CALENDAR} from '#core/limits';
import {assertCanRead, findCommunity} from '../communities/access.js';
import {withMyMembership} from '../communities/records.js';
import {ascending, readPage} from '../db/paging.js';
import {preparePage} from '../db/preparePage.js';
import {cardColumn, cardOf} from './card.js';
import {overlapping, selectPlans, SIGNED_UP, spanOf, unfinished} from './records.js';

export const SOONEST_FIRST = [
  ascending('plans.startsAt', 'number'),
  ascending('plans.id', 'string'),
];

const selectCards = (ctx, userId, now) =>
  selectPlans(ctx.db, userId).select(['plans.id', 'plans.startsAt', cardColumn(ctx, now)]);

export async function listCommunityPlans(ctx, user, communityId, page) {
  assertCanRead(await findCommunity(ctx, user, communityId));
  const now = ctx.now();
  const query = selectCards(ctx, user.id, now)
    .where('plans.communityId', '=', communityId)
    .where(unfinished(now));
  return readPage(query, SOONEST_FIRST, page, cardOf);
}

const readCalendar = preparePage(
  SOONEST_FIRST,
  (db, {userId, now, cancelledSince, ...span}, {pool}) =>
    overlapping(selectCards({db, pool}, userId, now), span)
      .$call(withMyMembership(userId))
      .select('plans.removedByModerator')
      // Given a parameter here, PostgreSQL expects no row to pass, and starts from every community.
      .where('mine.status', 'is distinct from', sql.lit('banned'))
      .where('rsvps.state', 'in', SIGNED_UP)
      .where(eb =>
        eb.or([eb('plans.cancelledAt', 'is', null), eb('plans.cancelledAt', '>', cancelledSince)]),
      ),
);

export async function listCalendar(ctx, user, {from, to, ...page}) {
  const now = ctx.now();
  const cancelledSince = now - CANCELLED_IN_CALENDAR;
  const values = {userId: user.id, now, cancelledSince, ...spanOf({from, to})};
  const {items, nextCursor} = await readCalendar(ctx, values, page);
  return {
    items: items.map(row => ({
      ...cardOf(row),
      removedByModerator: Boolean(row.removedByModerator),
    })),
    nextCursor,
  };
}
