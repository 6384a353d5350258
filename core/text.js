// Besides spaces and format characters, the Hangul fillers and the Braille blank draw nothing.
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;
const UNSTORABLE = /[\0\p{Cs}]/u;
const APOSTROPHES = /[‘’ʼ`ꞌ]/g;

export const cleanText = text => text.normalize('NFC').trim();

/** For names and titles, which stand on one line. */
export const cleanLine = text => cleanText(text).replace(/\s+/g, ' ');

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
