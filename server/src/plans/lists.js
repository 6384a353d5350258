import {CANCELLED_IN_CALENDAR} from '#core/limits';
import {assertCanRead, findCommunity} from '../communities/access.js';
import {withMyMembership} from '../communities/records.js';
import {ascending, readPage} from '../db/paging.js';
import {cardColumn, cardOf} from './card.js';
import {overlapping, selectPlans, SIGNED_UP, spanOf, unfinished} from './records.js';

export const SOONEST_FIRST = [
  ascending('plans.startsAt', 'number'),
  ascending('plans.id', 'string'),
];

const selectCards = (ctx, user, now) =>
  selectPlans(ctx.db, user.id).select(['plans.id', 'plans.startsAt', cardColumn(ctx, now)]);

export async function listCommunityPlans(ctx, user, communityId, page) {
  assertCanRead(await findCommunity(ctx, user, communityId));
  const now = ctx.now();
  const query = selectCards(ctx, user, now)
    .where('plans.communityId', '=', communityId)
    .where(unfinished(now));
  return readPage(query, SOONEST_FIRST, page, cardOf);
}

export function listCalendar(ctx, user, {from, to, ...page}) {
  const now = ctx.now();
  const query = selectCards(ctx, user, now)
    .$call(withMyMembership(user.id))
    .select('plans.removedByModerator')
    .where('mine.status', 'is distinct from', 'banned')
    .where('rsvps.state', 'in', SIGNED_UP)
    .where(eb =>
      eb.or([
        eb('plans.cancelledAt', 'is', null),
        eb('plans.cancelledAt', '>', now - CANCELLED_IN_CALENDAR),
      ]),
    );
  return readPage(overlapping(query, spanOf({from, to})), SOONEST_FIRST, page, row => ({
    ...cardOf(row),
    removedByModerator: Boolean(row.removedByModerator),
  }));
}
