// Many people see the same cards, so each is written as JSON once and kept under a stamp of all that
// can change in it. Every request reads its stamps from the database, so no card is ever stale.
import {sql} from 'kysely';
import {MAX_MAP_PLANS} from '#core/limits';
import {MINUTE} from '#core/time';
import {prepareList} from '../db/prepareList.js';
import {MY_POSITION, cardOf} from './records.js';
import {selectMap, viewOf} from './selectMap.js';

// A full store takes no more cards until it is emptied. To evict one for each new one would leave so
// much old garbage that the server grew by half.
const CARDS_KEPT = 30_000;
const EMPTIED_EVERY = 5 * MINUTE;

const STAMP = sql`concat(
  plans.id, plans.revision, ' ', plans."goingCount", rsvps.state, ${MY_POSITION}, ' ', communities.name
)`.as('stamp');

const findStamps = prepareList((db, view) => selectMap(db, view).clearSelect().select(STAMP));
const findRows = prepareList((db, view) => selectMap(db, view).select(STAMP));

// A card is kept as its UTF-8 bytes, one to a character, so that a reply only has to copy them.
const BYTES = 'latin1';

function replyOf(cards) {
  const items = cards.slice(0, MAX_MAP_PLANS).join();
  return Buffer.from(`{"items":[${items}],"truncated":${cards.length > MAX_MAP_PLANS}}`, BYTES);
}

/** Gives `writeMap(user, query)`, which gives the bytes of `{items, truncated}`. */
export function createMapWriter(ctx) {
  const written = new Map();
  let emptiedAt = 0;
  // Reading only the stamps is wasted on a map with a new card, so the last map decides whether to.
  let wasLastKnown = false;

  function write(row, now) {
    const card = Buffer.from(JSON.stringify(cardOf(row, now))).toString(BYTES);
    if (written.size < CARDS_KEPT) written.set(row.stamp, card);
    return card;
  }

  return async (user, query) => {
    const now = ctx.now();
    if (now - emptiedAt >= EMPTIED_EVERY) {
      written.clear();
      emptiedAt = now;
    }

    const view = viewOf(user, now, query);
    if (wasLastKnown) {
      const cards = (await findStamps(ctx, view)).map(({stamp}) => written.get(stamp));
      if (cards.every(Boolean)) return replyOf(cards);
    }
    const rows = await findRows(ctx, view);
    wasLastKnown = rows.every(({stamp}) => written.has(stamp));
    return replyOf(rows.map(row => written.get(row.stamp) ?? write(row, now)));
  };
}
