import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {forAll} from './testing/helpers.js';
import {
  cleanLine,
  cleanSlug,
  cleanText,
  hasVisibleText,
  initialsOf,
  isStorable,
  nameKey,
  searchKey,
  searchWords,
  textLength,
} from './text.js';

const anyText = fc.string({unit: 'binary'});
const localText = fc.string({unit: fc.constantFrom(..."aAnNñÑúÚüẽỹgİ '’´ꞌꞋŉ\t\u0303\u0301\u200b")});

test('cleaning trims and composes, and only a line loses its breaks', () => {
  assert.equal(cleanText('  Jose\u0301\n\nNúñez\u00a0'), 'José\n\nNúñez');
  assert.equal(cleanLine('  Jose\u0301\n\nNúñez\u00a0'), 'José Núñez');
});

test('length counts code points', () => {
  assert.equal(textLength('⚽🎸'), 2);
  assert.equal(textLength(cleanText('n\u0303')), 1);
});

test('names, Guaraní and emoji are visible and storable', () => {
  for (const text of ['José Núñez', "Ka'aguy", 'g̃', '🎸', '👨‍👩‍👧']) {
    assert.ok(hasVisibleText(text) && isStorable(text), text);
  }
});

test('text that draws nothing is not visible', () => {
  for (const text of ['', ' \n', '\u200b\u200d', '\u3164', '\u2800', '\u00ad', '\ufe0f', '\x07']) {
    assert.equal(hasVisibleText(text), false, JSON.stringify(text));
  }
});

test('NUL and half an emoji are not storable', () => {
  assert.equal(isStorable('a\0b'), false);
  assert.equal(isStorable('🎸'.slice(0, 1)), false);
});

test('search ignores case, accents, spacing and the kind of apostrophe', () => {
  assert.equal(searchKey(' FÚTBOL   Ñemby '), 'futbol nemby');
  for (const typed of ['Ka’aguy', 'Ka´aguy', 'Kaꞌaguy', 'KAꞋAGUY']) {
    assert.equal(searchKey(typed), "ka'aguy");
  }
});

test('search words drop punctuation, and an apostrophe splits none', () => {
  assert.deepEqual(searchWords('Ka’aguy (Km. 20) – Ñu'), ['kaaguy', 'km', '20', 'nu']);
  assert.deepEqual(searchWords('¡100%!'), ['100', '%']);
  assert.deepEqual(searchWords('¿?'), []);
});

test('two names are the same apart from case, accents and spaces, but ñ is not n', () => {
  for (const name of ['FÚTBOL MARTES', 'Fu\u0301tbol  martes', 'futbol\u200b martes']) {
    assert.equal(nameKey(name), nameKey('Fútbol Martes'));
  }
  assert.equal(nameKey('PEN\u0303A'), nameKey('Peña'));
  assert.notEqual(nameKey('Peña'), nameKey('Pena'));
});

for (const [name, clean] of Object.entries({cleanText, cleanLine, searchKey, nameKey})) {
  test(`${name} changes nothing the second time, and ignores how accents are encoded`, () => {
    forAll(fc.oneof(anyText, localText), text => {
      assert.equal(clean(clean(text)), clean(text));
      assert.equal(clean(text.normalize('NFD')), clean(text));
    });
  });
}

test('keys ignore case, and a search for a name finds every name that is the same', () => {
  forAll(localText, text => {
    assert.equal(nameKey(text.toUpperCase()), nameKey(text));
    assert.equal(searchKey(nameKey(text)), searchKey(text));
  });
});

test('a name loses its direction overrides, and keeps right-to-left letters', () => {
  assert.equal(cleanLine('Ana\u202enimda'), 'Ananimda');
  for (const name of ['ليلى حداد', 'נועה לוי']) assert.equal(cleanLine(name), name);
});

test('initials are whole letters', () => {
  assert.deepEqual(['🇵🇾 Ana', 'óscar (el) Benítez', '⚽⚽'].map(initialsOf), ['A', 'ÓE', '']);
});

test("a link's slug loses what a sentence adds", () => {
  for (const typed of ['X7k2q9.', 'x7k2q9/', 'x7k2q9),', '\u200bx7k2q9\u200b']) {
    assert.equal(cleanSlug(typed), 'x7k2q9');
  }
});
