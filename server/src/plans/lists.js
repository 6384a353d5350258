import {CANCELLED_IN_CALENDAR} from '#core/limits';
import {assertCanRead, findCommunity} from '../communities/access.js';
import {ascending, readPage} from '../db/paging.js';
import {SIGNED_UP, cardOf, overlapping, selectCards, spanOf, unfinished} from './records.js';

const SOONEST_FIRST = [ascending('plans.startsAt', 'number'), ascending('plans.id', 'string')];

export async function listCommunityPlans(ctx, user, communityId, page) {
  assertCanRead(await findCommunity(ctx, user, communityId));
  const now = ctx.now();
  const query = selectCards(ctx.db, user.id)
    .where('plans.communityId', '=', communityId)
    .where(unfinished(now));
  return readPage(query, SOONEST_FIRST, page, row => cardOf(row, now));
}

export function listCalendar(ctx, user, {from, to, ...page}) {
  const now = ctx.now();
  const query = selectCards(ctx.db, user.id)
    .select('plans.removedByModerator')
    .where('rsvps.state', 'in', SIGNED_UP)
    .where(eb =>
      eb.or([
        eb('plans.cancelledAt', 'is', null),
        eb('plans.cancelledAt', '>', now - CANCELLED_IN_CALENDAR),
      ]),
    );
  return readPage(overlapping(query, spanOf({from, to})), SOONEST_FIRST, page, row => ({
    ...cardOf(row, now),
    removedByModerator: Boolean(row.removedByModerator),
  }));
}
