import {sql} from 'kysely';
import {CANCELLED_IN_CALENDAR, MAX_MAP_PLANS} from '#core/limits';
import {assertCanRead, findCommunity} from '../communities/access.js';
import {ascending, readPage} from '../db/paging.js';
import {prepareList} from '../db/prepareList.js';
import {SIGNED_UP, cardOf, selectCards, unfinished} from './records.js';

const SOONEST_FIRST = [ascending('plans.startsAt', 'number'), ascending('plans.id', 'string')];

const spanOf = ({from, to}) => ({from: from && Date.parse(from), to: to && Date.parse(to)});

function overlapping(query, {from, to}) {
  if (from) query = query.where('plans.endsAt', '>', from);
  if (to) query = query.where('plans.startsAt', '<', to);
  return query;
}

const within =
  ([west, south, east, north], spansAntimeridian) =>
  eb =>
    eb.and([
      eb.between('plans.lat', south, north),
      spansAntimeridian
        ? eb.or([eb('plans.lng', '>=', west), eb('plans.lng', '<=', east)])
        : eb.between('plans.lng', west, east),
    ]);

const findMapPlans = prepareList(
  (db, {userId, now, bbox, spansAntimeridian, category, ...span}) => {
    let query = selectCards(db, userId)
      .innerJoin('memberships', 'memberships.communityId', 'plans.communityId')
      .where('memberships.userId', '=', userId)
      .where('memberships.status', '=', 'active')
      .where(unfinished(now));
    if (bbox) query = query.where(within(bbox, spansAntimeridian));
    if (category?.length) query = query.where('plans.category', 'in', category);
    return overlapping(query, span)
      .orderBy('plans.startsAt')
      .orderBy('plans.id')
      .limit(sql.lit(MAX_MAP_PLANS + 1));
  },
);

export async function listMapPlans(ctx, user, {bbox, category, ...span}) {
  const now = ctx.now();
  const area = {bbox, spansAntimeridian: bbox && bbox[0] > bbox[2]};
  const rows = await findMapPlans(ctx, {userId: user.id, now, category, ...area, ...spanOf(span)});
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
  return readPage(overlapping(query, spanOf({from, to})), SOONEST_FIRST, page, row => ({
    ...cardOf(row, now),
    removedByModerator: Boolean(row.removedByModerator),
  }));
}
