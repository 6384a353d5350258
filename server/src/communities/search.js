// Discover finds any part of a name. `community_words` holds each name from every letter on, so a
// part that few names have is looked up there. A common part soon turns up in the names themselves.
import {sql} from 'kysely';
import {searchKey} from '#core/text';
import {contains} from '../db/contains.js';
import {rarestOf, startsWith} from '../db/wordIndex.js';

const INDEXED_LENGTH = 12;
const COMMON = 400;

/** Apostrophes are dropped too, so `kaaguy` finds Ka'aguy. */
export const searchableName = name => searchKey(name).replaceAll("'", '');

const indexedPart = (text, start = 0) => [...text].slice(start, start + INDEXED_LENGTH).join('');

function indexedWordsOf(name) {
  const key = searchableName(name);
  const words = [...key].map((_, start) => indexedPart(key, start));
  return [...new Set(words)].filter(word => !word.startsWith(' '));
}

/** Makes a community findable by its name, and no longer by `formerName`. */
export async function indexName({db}, communityId, name, formerName = '') {
  const [words, formerWords] = [name, formerName].map(indexedWordsOf);
  if (formerWords.length) {
    await db
      .deleteFrom('community_words')
      .where('word', 'in', formerWords)
      .where('communityId', '=', communityId)
      .execute();
  }
  if (words.length) {
    await db
      .insertInto('community_words')
      .values(words.map(word => ({word, communityId})))
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

/** Gives a condition that a community's name holds every word of `text`, in any order. */
export async function nameMatches({db}, text) {
  const words = searchableName(text).split(' ').filter(Boolean);
  const conditions = words.map(word => contains('communities.searchKey', word));
  const parts = words.map(word => indexedPart(word));
  const rarest = await rarestOf(db, 'community_words', parts, COMMON);
  if (rarest?.count < COMMON) {
    const ids = db
      .selectFrom('community_words')
      .select('communityId')
      .where(startsWith('word', rarest.word));
    conditions.push(sql`communities.id in ${ids}`);
  }
  return eb => eb.and(conditions);
}
