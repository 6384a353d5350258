import {CANCELLED_IN_CALENDAR, MAX_MAP_PLANS} from '#core/limits';
import {assertCanRead, findCommunity} from '../communities/access.js';
import {ascending, readPage} from '../db/paging.js';
import {SIGNED_UP, cardOf, selectCards, unfinished} from './records.js';

const SOONEST_FIRST = [ascending('plans.startsAt', 'number'), ascending('plans.id', 'string')];

function overlapping(query, {from, to}) {
  if (from) query = query.where('plans.endsAt', '>', Date.parse(from));
  if (to) query = query.where('plans.startsAt', '<', Date.parse(to));
  return query;
}

const within =
  ([west, south, east, north]) =>
  eb =>
    eb.and([
      eb.between('plans.lat', south, north),
      west <= east
        ? eb.between('plans.lng', west, east)
        : eb.or([eb('plans.lng', '>=', west), eb('plans.lng', '<=', east)]),
    ]);

export async function listMapPlans(ctx, user, {bbox, category, ...span}) {
  const now = ctx.now();
  let query = selectCards(ctx.db, user.id)
    .innerJoin('memberships', 'memberships.communityId', 'plans.communityId')
    .where('memberships.userId', '=', user.id)
    .where('memberships.status', '=', 'active')
    .where(unfinished(now));
  if (bbox) query = query.where(within(bbox));
  if (category?.length) query = query.where('plans.category', 'in', category);

  const rows = await overlapping(query, span)
    .orderBy('plans.startsAt')
    .orderBy('plans.id')
    .limit(MAX_MAP_PLANS + 1)
    .execute();
  return {
    items: rows.slice(0, MAX_MAP_PLANS).map(row => cardOf(row, now)),
    truncated: rows.length > MAX_MAP_PLANS,
  };
}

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
  return readPage(overlapping(query, {from, to}), SOONEST_FIRST, page, row => ({
    ...cardOf(row, now),
    removedByModerator: Boolean(row.removedByModerator),
  }));
}
