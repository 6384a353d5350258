// Tells a corrected place from a different one.
import {searchKey, searchWords} from './text.js';

const SAME_PLACE_METRES = 50;
const EARTH_RADIUS_METRES = 6_371_000;
const RADIAN = Math.PI / 180;

const MOST_TYPOS = 2;
const LONG_WORD = 7;

// One letter is all that tells these apart: "Cancha 1" and "2", "Sala II" and "III", east and west.
const EXACT_WORD = /\d|^[ivx]+$|^o?este$/;

/** The distance over the ground between two `{lat, lng}`. */
export function metresBetween(a, b) {
  const haversine = degrees => Math.sin((degrees * RADIAN) / 2) ** 2;
  const across = Math.cos(a.lat * RADIAN) * Math.cos(b.lat * RADIAN) * haversine(b.lng - a.lng);
  const share = Math.min(haversine(b.lat - a.lat) + across, 1);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(share));
}

/** How many letters were added, dropped, changed or swapped. Past `most`, it gives Infinity. */
function countTypos(a, b, most) {
  if (a === b) return 0;
  if (!most) return Infinity;
  let at = 0;
  while (a[at] === b[at]) at++;
  const after = (inA, inB) => 1 + countTypos(a.slice(at + inA), b.slice(at + inB), most - 1);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at];
  return Math.min(after(1, 0), after(0, 1), isSwap ? after(2, 2) : after(1, 1));
}

function typosInWord(a, b) {
  const length = Math.max(a.length, b.length);
  if (length === 1 || (EXACT_WORD.test(a) && EXACT_WORD.test(b))) return countTypos(a, b, 0);
  return countTypos(a, b, length < LONG_WORD ? 1 : MOST_TYPOS);
}

/** Whether two names differ only in case, accents, spacing, punctuation or a typo or two. */
export function isSameName(a, b) {
  const [first, second] = [searchWords(a), searchWords(b)];
  // A name may be all emoji.
  if (!first.length) return searchKey(a) === searchKey(b);
  if (first.join('') === second.join('')) return true;
  if (first.length !== second.length) return false;
  return first.reduce((sum, word, at) => sum + typosInWord(word, second[at]), 0) <= MOST_TYPOS;
}

/** Whether someone who set out for one `{placeName, lat, lng}` would arrive at the other. */
export const isSamePlace = (a, b) =>
  isSameName(a.placeName, b.placeName) && metresBetween(a, b) <= SAME_PLACE_METRES;
