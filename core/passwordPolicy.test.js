import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {judgePassword} from './passwordPolicy.js';

const EMAIL = 'socia.numero.uno@example.com';

const VERDICTS = [
  ['too_short', ['', 'x7#kQ9!pz', '🧉🌵🎸🦜🍉', 'n\u0303x7#kQ9!p']],
  ['too_long', ['tereré con yuyos '.repeat(8)]],
  ['same_as_email', [EMAIL, ' Socia.Numero.Uno@Example.com', 'socia.numero.uno']],
  ['too_common', ['contraseña1', 'Contrasen\u0303a123', 'c0ntr4s3ñ4', 'cerroporteño']],
  ['too_common', ['Cerro Porteño', 'olimpia1902', 'Paraguay2027', 'te amo mi amor']],
  ['too_common', ['password123', '1234567890', 'qwertyuiop', 'a'.repeat(128), ' '.repeat(10)]],
  [null, ['correct horse battery', 'tereré con yuyos', 'los martes jugamos en Luque']],
  [null, ['x7#kQ9!pzR', '8305719462', '🧉🌵🎸🦜🍉🚲🌙🐆🥁🛶', "che ha nde ka'aguýpe"]],
];

test('each password gets its verdict', () => {
  for (const [problem, passwords] of VERDICTS) {
    for (const password of passwords) {
      assert.equal(judgePassword(password, EMAIL).problem, problem, password);
    }
  }
});

test('a long phrase is as strong as can be, with or without an address', () => {
  assert.deepEqual(judgePassword('los martes jugamos en Luque'), {problem: null, strength: 4});
});

test('the meter agrees with the verdict, however the text is composed', () => {
  const agree = password => {
    const verdict = judgePassword(password, EMAIL);
    assert.equal(verdict.problem === null, verdict.strength >= 2);
    assert.deepEqual(judgePassword(password.normalize('NFD'), EMAIL), verdict);
  };
  fc.assert(fc.property(fc.string({unit: 'grapheme', maxLength: 30}), agree), {seed: 1});
});
