import {sql} from 'kysely';
import {MAX_MAP_PLANS} from '#core/limits';
import {comesAfter, readCursor, writeCursor} from '../db/paging.js';
import {prepare} from '../db/prepare.js';
import {cardColumn} from './card.js';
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

// JSON has no line break of its own, so this marks where each card ends.
const BETWEEN_CARDS = ',\n';

/**
 * All the cards come as one value, which is much quicker to read than a row for each. pg makes a string
 * of every value, and text with accents takes it twice as long as base64.
 */
const findCards = prepare((db, values, engine) => {
  const text = sql`coalesce(string_agg(card, ${sql.lit(BETWEEN_CARDS)}), '')`;
  return db
    .selectFrom(selectMap(db, values, engine).as('sorted'))
    .select(sql`count(*)`.as('count'))
    .select(
      (engine.pool
        ? sql`encode(convert_to(${text}, 'UTF8'), 'base64')`
        : sql`cast(${text} as blob)`
      ).as('cards'),
    );
});

/** Drops the card that does not fit, and gives the cursor that leads to it. */
function cutShort(cards) {
  const items = cards.subarray(0, cards.lastIndexOf(BETWEEN_CARDS));
  const last = JSON.parse(items.subarray(items.lastIndexOf('\n')));
  const nextCursor = writeCursor({...last, startsAt: Date.parse(last.startsAt)}, SOONEST_FIRST);
  return {items, nextCursor};
}

/** Gives the reply's JSON, as bytes. */
export async function listMap(ctx, user, {bbox, category, cursor, ...span}) {
  const [{count, cards}] = await findCards(ctx, {
    userId: user.id,
    now: ctx.now(),
    category,
    bbox,
    spansAntimeridian: bbox && bbox[0] > bbox[2],
    cursor: cursor ? readCursor(cursor, SOONEST_FIRST) : undefined,
    ...spanOf(span),
  });
  const all = ctx.pool ? Buffer.from(cards, 'base64') : cards;
  const truncated = count > MAX_MAP_PLANS;
  const {items, nextCursor} = truncated ? cutShort(all) : {items: all, nextCursor: null};
  return Buffer.concat([
    Buffer.from('{"items":['),
    items,
    Buffer.from(`],"truncated":${truncated},"nextCursor":${JSON.stringify(nextCursor)}}`),
  ]);
}
