import {sql} from 'kysely';
import {MAX_MAP_PLANS} from '#core/limits';
import {overlapping, selectCards, spanOf, unfinished} from './records.js';

/** The values that `selectMap` takes, in the form that a prepared query can branch on. */
export const viewOf = (user, now, {bbox, category, ...span}) => ({
  userId: user.id,
  now,
  category,
  bbox,
  spansAntimeridian: bbox && bbox[0] > bbox[2],
  ...spanOf(span),
});

const within =
  ([west, south, east, north], spansAntimeridian) =>
  eb =>
    eb.and([
      eb.between('plans.lat', south, north),
      spansAntimeridian
        ? eb.or([eb('plans.lng', '>=', west), eb('plans.lng', '<=', east)])
        : eb.between('plans.lng', west, east),
    ]);

/** Selects one card more than a map holds, so that a full one can be told from one cut short. */
export function selectMap(db, {userId, now, bbox, spansAntimeridian, category, ...span}) {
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
}
