// Its word lists are large, so the app loads this module only where a password is chosen.
import {ZxcvbnFactory} from '@zxcvbn-ts/core';
import {adjacencyGraphs, dictionary} from '@zxcvbn-ts/language-common';
import {LIMITS} from './limits.js';
import {LOCAL_PASSWORDS} from './localPasswords.js';
import {searchKey, textLength} from './text.js';

// zxcvbn's scores 0 and 1 fall within a million guesses.
const LEAST_STRENGTH = 2;
// Rating slows with length, and whatever is not trivial by here is strong.
const RATED_LENGTH = 64;

let rater;

function rate(password, hints) {
  rater ??= new ZxcvbnFactory({
    dictionary: {common: dictionary['passwords-common'], local: LOCAL_PASSWORDS},
    graphs: {qwerty: adjacencyGraphs.qwerty, keypad: adjacencyGraphs.keypad},
    maxLength: RATED_LENGTH,
  });
  // Accents and spaces make no common password rare: `Cerro Porteño` is rated as `CerroPorteno`.
  return rater.check(password.normalize('NFD').replace(/[\u0300-\u036f\s]/g, ''), hints).score;
}

/**
 * Gives `{problem, strength}`: the field code that a new password is refused with, or null, and a
 * strength from 0 to 4. A refused password is never stronger than 1.
 */
export function judgePassword(typed, email = '') {
  const password = typed.normalize('NFC');
  const length = textLength(password);
  if (length > LIMITS.password.max) return {problem: 'too_long', strength: 0};

  const address = searchKey(email);
  const ownWords = address ? [address, address.split('@')[0]] : [];
  const strength = rate(password, ownWords);
  const problem =
    (length < LIMITS.password.min && 'too_short') ||
    (ownWords.includes(searchKey(password)) && 'same_as_email') ||
    (strength < LEAST_STRENGTH && 'too_common') ||
    null;
  return {problem, strength: problem ? Math.min(strength, LEAST_STRENGTH - 1) : strength};
}
