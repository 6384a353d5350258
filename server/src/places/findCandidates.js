// Each query here reads a bounded number of rows through an index. `searchPlaces` ranks them.
import {VENUES} from '#core/venues';
import {findCommunity, isMember} from '../communities/access.js';
import {contains} from '../db/contains.js';
import {rarestOf, startsWith} from '../db/wordIndex.js';
import {keywordsOf, spaced} from './words.js';

const CANDIDATES = 100;
const RECENT_PLANS = 500;
const COMMON_WORD = 2000;

const COLUMNS = ['name', 'city', 'kind', 'lat', 'lng'];

const hasAll = keywords => eb => eb.and(keywords.map(word => contains('allWords', spaced([word]))));

// PostgreSQL guesses that few rows hold all the words, so it would sort every match to find the first
// hundred. It cannot estimate a condition inside COALESCE, so it reads the index and stops early.
const unestimated = condition => eb => eb.fn.coalesce(condition(eb), eb.lit(false));

/** Where the community's latest plans meet, for its active members only. */
export async function findCommunityPlaces(ctx, user, communityId) {
  if (!communityId || !isMember(await findCommunity(ctx, user, communityId))) return [];

  const plans = await ctx.db
    .selectFrom('plans')
    .select(['placeName', 'lat', 'lng'])
    .where('communityId', '=', communityId)
    .where('removedByModerator', '=', 0)
    .orderBy('endsAt', 'desc')
    .limit(RECENT_PLANS)
    .execute();
  return plans.map(({placeName, ...at}) => ({name: placeName, city: null, kind: 'recent', ...at}));
}

const APPROXIMATE = new Set(VENUES.filter(venue => venue.approximate).map(venue => venue.name));
const isApproximate = ({name, kind}) => kind === 'city' || APPROXIMATE.has(name);

export async function findBundledPlaces({db}, typed) {
  const places = await db
    .selectFrom('places')
    .select(COLUMNS)
    .where('rank', 'is not', null)
    .where(hasAll(keywordsOf(typed)))
    .orderBy('rank')
    .execute();
  return places.map(place => (isApproximate(place) ? {...place, approximate: true} : place));
}

async function wordToSeek(db, keywords) {
  if (keywords.length === 1) return keywords[0];
  const entries = db.selectFrom('place_words').orderBy('word');
  return (await rarestOf(db, entries, keywords, COMMON_WORD)).word;
}

export async function findImportedPlaces({db}, typed) {
  if (!typed.length) return [];
  const keywords = keywordsOf(typed);

  const byName = db
    .selectFrom('places')
    .where(startsWith('nameWords', spaced(typed)))
    .orderBy('nameWords');
  const idsByWord = db
    .selectFrom('place_words')
    .select('placeId')
    .where(startsWith('word', await wordToSeek(db, keywords)))
    .where(unestimated(hasAll(keywords)))
    .orderBy('word')
    .orderBy('weight')
    .orderBy('placeId')
    .limit(CANDIDATES);
  const byWord = db.selectFrom('places').where('id', 'in', idsByWord);

  const found = await Promise.all(
    [byName, byWord].map(query => query.select(COLUMNS).orderBy('id').limit(CANDIDATES).execute()),
  );
  return found.flat();
}
