import {randomInt} from 'node:crypto';

// No 0, 1, i, l or o, which are misread when a link is copied by eye.
const ALPHABET = '23456789abcdefghjkmnpqrstuvwxyz';
const LENGTH = 10;

export const newSlug = () =>
  Array.from({length: LENGTH}, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
