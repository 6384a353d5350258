import cities from './data/cities.json' with {type: 'json'};
import {searchKey, searchWords, startsWords} from './text.js';

/** Paraguay's cities and towns as `{name, department, lat, lng}`, largest first. */
export const CITIES = cities;

export const ASUNCION = CITIES.find(city => city.name === 'Asunción');

const ABBREVIATIONS = new Map(
  Object.entries({
    cap: 'capitan',
    cd: 'ciudad',
    cdad: 'ciudad',
    cnel: 'coronel',
    dr: 'doctor',
    fdo: 'fernando',
    gral: 'general',
    mcal: 'mariscal',
    pdte: 'presidente',
    pte: 'presidente',
    py: 'paraguay',
    sta: 'santa',
    tte: 'teniente',
  }),
);
const SHORTEST_GUESS = 3;

const wordsOf = text => searchWords(text).map(word => ABBREVIATIONS.get(word) ?? word);

// Best first. Initials are how people write `cde` and `pjc`.
const WAYS_TO_NAME = [
  (typed, {words}) => words.join(' ') === typed.join(' '),
  (typed, {words}) => words.join(' ').startsWith(typed.join(' ')),
  (typed, {words}) => words.map(word => word[0]).join('') === typed.join(''),
];
const WAYS_TO_SUGGEST = [
  ...WAYS_TO_NAME,
  (typed, {words}) => startsWords(typed, words),
  (typed, {words, area}) => startsWords(typed, [...words, ...area]),
];

const INDEX = CITIES.map(city => ({
  city,
  words: wordsOf(city.name),
  area: wordsOf(`${city.department} Paraguay`),
}));

/**
 * The listed cities that the text can mean: one where it is clear, several where it is not, and none
 * for a city abroad. The name may be followed by its department and the country.
 */
export function citiesMeant(text) {
  const typed = wordsOf(text);
  const isNamedBy = matches => entry =>
    typed.some((_, last) => {
      const [name, area] = [typed.slice(0, last + 1), typed.slice(last + 1)];
      const isLongEnough = name.join('').length >= SHORTEST_GUESS;
      return isLongEnough && matches(name, entry) && area.every(word => entry.area.includes(word));
    });
  const byWay = WAYS_TO_NAME.map(matches => INDEX.filter(isNamedBy(matches)));
  return (byWay.find(entries => entries.length) ?? []).map(entry => entry.city);
}

/** Suggestions for what was typed so far, the larger city first among equals. */
export function findCities(query, limit = 8) {
  const typed = searchWords(query);
  if (searchKey(query) && !typed.length) return [];
  const found = WAYS_TO_SUGGEST.flatMap(matches => INDEX.filter(entry => matches(typed, entry)));
  return [...new Set([...found.map(entry => entry.city), ...citiesMeant(query)])].slice(0, limit);
}
