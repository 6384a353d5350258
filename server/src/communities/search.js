// Discover finds any part of a name. `community_words` holds each name from every letter on, so a
// part that few names have is looked up there. A common part soon turns up in the names themselves.
import {CATEGORIES} from '#core/choices';
import {searchKey} from '#core/text';
import {contains} from '../db/contains.js';
import {isAmong} from '../db/isAmong.js';
import {rarestOf, startsWith} from '../db/wordIndex.js';

const INDEXED_LENGTH = 12;
const COMMON = 400;

/** Apostrophes are dropped too, so `kaaguy` finds Ka'aguy. */
export const searchableName = name => searchKey(name).replaceAll("'", '');

/** The parts of a search, each of which a name must hold. Punctuation only separates them. */
export const partsOf = text => text.match(/(?:[%_#&]|[^\s\p{P}])+/gu) ?? (text ? [text] : []);

const indexedPart = (text, start = 0) => [...text].slice(start, start + INDEXED_LENGTH).join('');

function indexedWordsOf(name) {
  const key = searchableName(name);
  const words = [...key].map((_, start) => indexedPart(key, start));
  return [...new Set(words)].filter(word => !word.startsWith(' '));
}

/** Makes a community findable by its name and category, and no longer by those of `former`. */
export async function indexCommunity(tx, {id: communityId, name, category}, former) {
  const {db} = tx;
  if (former) {
    await db
      .deleteFrom('community_words')
      .where(eb => eb.and({category: former.category, communityId}))
      .where(isAmong(tx, 'word', indexedWordsOf(former.name)))
      .execute();
  }
  const entries = indexedWordsOf(name).map(word => ({category, word, communityId}));
  if (entries.length)
    await db
      .insertInto('community_words')
      .values(entries)
      .onConflict(conflict => conflict.doNothing())
      .execute();
}

/** A condition that narrows the search to the category, and if it can to the rarest word. */
async function candidatesFor({db}, words, category) {
  const entries = db
    .selectFrom('community_words')
    .where('category', 'in', category ? [category] : CATEGORIES);
  const parts = words.map(word => indexedPart(word));
  const rarest = await rarestOf(db, entries.orderBy('category').orderBy('word'), parts, COMMON);
  if (!rarest || rarest.count === COMMON) return eb => eb.and({'communities.category': category});
  const ids = entries.select('communityId').where(startsWith('word', rarest.word));
  return eb => eb('communities.id', 'in', ids);
}

/** Gives a condition: in `category`, if given, with a name that holds every word of `text`. */
export async function matchesSearch(ctx, text = '', category) {
  const words = partsOf(searchableName(text));
  const isCandidate = await candidatesFor(ctx, words, category);
  return eb =>
    eb.and([isCandidate(eb), ...words.map(word => contains('communities.searchKey', word))]);
}
