import {LIMITS} from '#core/limits';
import {metresBetween} from '#core/places';
import {Refusal} from '#core/refusals';
import {searchWords, startsWords, textLength} from '#core/text';
import {findBundledPlaces, findCommunityPlaces, findImportedPlaces} from './findCandidates.js';
import {readPastedPoint} from './readPastedPoint.js';
import {keywordsOf, spaced} from './words.js';

// Two sources seldom pin a park at the same point.
const REPEAT_WITHIN_METRES = 550;

const [COMMUNITY, BUNDLED, IMPORTED] = [0, 1, 2];

function describe(place, source) {
  const words = searchWords(place.name);
  return {place, source, words, text: spaced(words)};
}

const isNear = (a, b) => metresBetween(a, b) < REPEAT_WITHIN_METRES;

function withoutRepeats(candidates) {
  const placesByName = new Map();
  return candidates.filter(({place, text}) => {
    const namesakes = placesByName.get(text) ?? [];
    if (namesakes.some(other => isNear(other, place))) return false;
    placesByName.set(text, [...namesakes, place]);
    return true;
  });
}

/** Equal candidates keep the order that they came in: the latest or best known first. */
function bestFirst(candidates, typed) {
  const [keywords, phrase] = [keywordsOf(typed), spaced(typed)];
  const penalties = ({source, words, text}) => [
    !startsWords(keywords, words),
    source,
    text !== phrase,
    !text.startsWith(phrase),
    source === IMPORTED && text.length,
  ];
  return candidates
    .map(candidate => ({...candidate, penalties: penalties(candidate)}))
    .sort((a, b) => a.penalties.reduce((order, own, at) => order || own - b.penalties[at], 0));
}

async function findPlaces(ctx, user, {q = '', communityId}) {
  const point = readPastedPoint(q);
  if (point) return [{name: `${point.lat}, ${point.lng}`, city: null, kind: 'point', ...point}];

  // Only a pasted location may be longer than a name.
  const typed = textLength(q) > LIMITS.search.max ? [] : searchWords(q);
  if (q && !typed.length) return [];

  const [earlier, bundled, imported] = await Promise.all([
    findCommunityPlaces(ctx, user, communityId),
    findBundledPlaces(ctx, typed),
    findImportedPlaces(ctx, typed),
  ]);
  const keywords = keywordsOf(typed);
  const candidates = withoutRepeats([
    ...earlier
      .map(place => describe(place, COMMUNITY))
      .filter(({words}) => startsWords(keywords, words)),
    ...bundled.map(place => describe(place, BUNDLED)),
    ...imported.map(place => describe(place, IMPORTED)),
  ]);
  return bestFirst(candidates, typed).map(({place}) => place);
}

/** The order is worked out here and not in SQL, so a cursor is a position in it. */
export async function searchPlaces(ctx, user, {cursor = '0', limit, ...search}) {
  if (!/^\d{1,4}$/.test(cursor)) throw Refusal.fields({cursor: 'invalid'});
  const places = await findPlaces(ctx, user, search);
  const end = Number(cursor) + limit;
  return {
    items: places.slice(Number(cursor), end),
    nextCursor: end < places.length ? String(end) : null,
  };
}
