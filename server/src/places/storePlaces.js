import {createHash} from 'node:crypto';
import {sql} from 'kysely';
import {CITIES} from '#core/cities';
import {nameKey, searchWords} from '#core/text';
import {VENUES} from '#core/venues';
import {keywordsOf, spaced} from './words.js';

const PLACES_PER_INSERT = 50;
const ONLY_IN_CITY = 1000;

const BUNDLED = [
  ...VENUES,
  ...CITIES.map(({department, ...city}) => ({...city, city: department, kind: 'city'})),
];

/** The same name within about ten metres is the same place, however a spreadsheet respelled it. */
const idOf = ({name, lat, lng}) =>
  createHash('sha256')
    .update(`${nameKey(name)}|${lat.toFixed(4)}|${lng.toFixed(4)}`)
    .digest('base64url')
    .slice(0, 16);

function toRow({name, city, kind, lat, lng}, rank = null) {
  const nameWords = searchWords(name);
  // People put "barrio" before a neighbourhood's name as often as not.
  const otherWords = searchWords(`${city ?? ''} ${kind === 'neighbourhood' ? 'barrio' : ''}`);
  return {
    id: idOf({name, lat, lng}),
    name,
    city: city || null,
    kind: kind || null,
    lat,
    lng,
    rank,
    nameWords: spaced(nameWords),
    allWords: spaced([...nameWords, ...otherWords]),
  };
}

const toWordRows = ({id, nameWords, allWords}) =>
  keywordsOf(allWords.trim().split(' ')).map(word => ({
    word,
    weight: nameWords.length + (nameWords.split(' ').includes(word) ? 0 : ONLY_IN_CITY),
    placeId: id,
    allWords,
  }));

const insertMissing = (db, rows) =>
  db
    .insertInto('places')
    .values(rows)
    .onConflict(conflict => conflict.doNothing())
    .returning(['id', 'nameWords', 'allWords'])
    .execute();

/** Puts this version's cities and venues in the table, in place of any earlier version's. */
export function storeBundledPlaces(ctx) {
  const rows = BUNDLED.map(toRow);
  return ctx.transact(async ({db}) => {
    await db.deleteFrom('places').where('rank', 'is not', null).execute();
    await insertMissing(db, rows);
  });
}

/** Adds all the places that the table lacks, or none, and gives how many those were. */
export function importPlaces(ctx, places) {
  const rows = places.map(place => toRow(place));
  return ctx.transact(async ({db}) => {
    let count = 0;
    for (let start = 0; start < rows.length; start += PLACES_PER_INSERT) {
      const added = await insertMissing(db, rows.slice(start, start + PLACES_PER_INSERT));
      if (!added.length) continue;
      await db.insertInto('place_words').values(added.flatMap(toWordRows)).execute();
      count += added.length;
    }
    // Without fresh statistics PostgreSQL would ignore the indexes until it next vacuums.
    for (const table of ['places', 'place_words'])
      await sql`analyze ${sql.table(table)}`.execute(db);
    return count;
  });
}
