import cities from './data/cities.json' with {type: 'json'};
import {searchKey, searchWords, startsWords} from './text.js';

/** Paraguay's cities and towns as `{name, department, lat, lng}`, largest first. */
export const CITIES = cities;

export const ASUNCION = CITIES.find(city => city.name === 'Asunción');

// Smallest first, so that the larger of two namesakes is the one that stays.
const BY_NAME = new Map([...CITIES].reverse().map(city => [searchKey(city.name), city]));

/** The listed city of that name, whatever its case and accents. */
export const cityNamed = name => BY_NAME.get(searchKey(name));

// Best first. Initials are how people write `cde` and `pjc`.
const WAYS_TO_MATCH = [
  (typed, {words}) => words.join(' ') === typed.join(' '),
  (typed, {words}) => words.join(' ').startsWith(typed.join(' ')),
  (typed, {words}) => startsWords(typed, words),
  (typed, {words}) => words.map(word => word[0]).join('') === typed.join(''),
  (typed, {words, area}) => startsWords(typed, [...words, ...area]),
];

const INDEX = CITIES.map(city => ({
  city,
  words: searchWords(city.name),
  area: searchWords(`${city.department} Paraguay`),
}));

/** The best matches for what was typed, the larger city first among equals. */
export function findCities(query, limit = 8) {
  const typed = searchWords(query);
  if (searchKey(query) && !typed.length) return [];

  const found = WAYS_TO_MATCH.flatMap(matches => INDEX.filter(entry => matches(typed, entry)));
  return [...new Set(found)].slice(0, limit).map(entry => entry.city);
}
