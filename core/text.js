// Besides spaces and format characters, the Hangul fillers and the Braille blank draw nothing.
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;
const UNSTORABLE = /[\0\p{Cs}]/u;
const APOSTROPHES = /[‘’ʼ`ꞌ]/g;

// Embeddings, overrides and isolates, which would also reorder whatever is written after a name.
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

export const cleanText = text => text.normalize('NFC').trim();

/** For names and titles, which stand on one line. */
export const cleanLine = text =>
  cleanText(text.replace(DIRECTION_CONTROLS, '')).replace(/\s+/g, ' ');

/** For an address, a code or a link, into which copying can slip characters that draw nothing. */
export const cleanCopied = text => cleanText(text.replace(/\p{Cf}/gu, ''));

/** A share link's slug, without what a sentence adds after it. */
export const cleanSlug = typed => /[a-z\d]*/.exec(cleanCopied(typed).toLowerCase())[0];

/** The first letter or digit of each of the first two words that have one. */
export const initialsOf = name =>
  name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]\p{M}*/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();

export const textLength = text => [...text].length;

export const hasVisibleText = text => VISIBLE.test(text);

/** NUL and half a surrogate pair do not survive a database. */
export const isStorable = text => !UNSTORABLE.test(text);

const fold = (text, marks) =>
  cleanLine(
    text
      // Typed for an apostrophe on Spanish keyboards, it would decompose into a space and an accent.
      .replace(/[´\u1ffd]/g, "'")
      .normalize('NFKD')
      .toLowerCase()
      .replace(APOSTROPHES, "'")
      .replace(/\p{Cf}/gu, '')
      .replace(marks, ''),
  );

/** What search compares: no case and no accents, so `nem` finds Ñemby. */
export const searchKey = text => fold(text, /\p{M}/gu);

/** What makes two names the same. Like `searchKey`, except that ñ is a letter of its own. */
export const nameKey = text => fold(text, /(?<!n)\u0303|(?!\u0303)\p{M}/gu);

/**
 * The words of a name or a search, in which `%` and `_` count as words and other punctuation does
 * not. An apostrophe splits none, so `kaaguy` finds Ka'aguy.
 */
export const searchWords = text =>
  searchKey(text)
    .replace(/'/g, '')
    // Guaraní for "big" is in many place names, and is written both ways.
    .replace(/guaz/g, 'guas')
    .match(/[\p{L}\p{N}]+|[%_]/gu) ?? [];

/** Whether each typed word starts one of `words`, in any order. */
export const startsWords = (typed, words) =>
  typed.every(part => words.some(word => word.startsWith(part)));
