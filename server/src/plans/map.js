import {sql} from 'kysely';
import {MAX_MAP_PLANS} from '#core/limits';
import {comesAfter, readCursor, writeCursor} from '../db/paging.js';
import {prepare} from '../db/prepare.js';
import {cardColumn, cardOf} from './card.js';
import {SOONEST_FIRST} from './lists.js';
import {overlapping, selectPlans, spanOf, unfinished} from './records.js';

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
function selectMap(db, {userId, now, cursor, bbox, spansAntimeridian, category, ...span}, engine) {
  let query = selectPlans(db, userId)
    .select(cardColumn(engine, now))
    .innerJoin('memberships', 'memberships.communityId', 'plans.communityId')
    .where('memberships.userId', '=', userId)
    .where('memberships.status', '=', 'active')
    .where(unfinished(now));
  if (cursor) query = query.where(eb => comesAfter(eb, SOONEST_FIRST, cursor));
  if (bbox) query = query.where(within(bbox, spansAntimeridian));
  if (category?.length) query = query.where('plans.category', 'in', category);
  return overlapping(query, span)
    .orderBy('plans.startsAt')
    .orderBy('plans.id')
    .limit(sql.lit(MAX_MAP_PLANS + 1));
}

const findCards = prepare(selectMap);

/** Gives the reply's JSON, as bytes. */
export async function listMap(ctx, user, {bbox, category, cursor, ...span}) {
  const now = ctx.now();
  const rows = await findCards(ctx, {
    userId: user.id,
    now,
    category,
    bbox,
    spansAntimeridian: bbox && bbox[0] > bbox[2],
    cursor: cursor && readCursor(cursor, SOONEST_FIRST),
    ...spanOf(span),
  });
  const page = rows.slice(0, MAX_MAP_PLANS);
  const truncated = rows.length > page.length;
  const last = truncated && cardOf(page.at(-1));
  const nextCursor = last
    ? writeCursor({...last, startsAt: Date.parse(last.startsAt)}, SOONEST_FIRST)
    : null;
  const items = page.map(({card}) => card).join();
  return Buffer.from(
    `{"items":[${items}],"truncated":${truncated},"nextCursor":${JSON.stringify(nextCursor)}}`,
  );
}
