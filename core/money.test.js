import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {formatGuaranies, groupThousands, parseGuaranies} from './money.js';
import {forAll} from './testing/helpers.js';

test('an amount is read however people write it', () => {
  const ways = ['25000', '25.000', '25,000', '25 000', '25\u00a0000', ' Gs. 25.000 ', 'gs25000'];
  for (const typed of [...ways, 'G. 25.000', '₲ 25.000', '25.000 Gs', 'PYG 25,000']) {
    assert.equal(parseGuaranies(typed), 25000, typed);
  }
  assert.equal(parseGuaranies('0'), 0);
});

test('decimals, signs and other currencies are not guessed at', () => {
  const unclear = ['25,5', '25.50', '25.000,50', '1.000,000', '0.500', '2500.000', '1.500 mil'];
  for (const typed of [...unclear, '', 'Gs.', '-5', '1e3', '$25', '.000']) {
    assert.equal(parseGuaranies(typed), null, typed);
  }
});

test('an amount is shown with dots between thousands', () => {
  assert.deepEqual([0, 999, 25000, 10_000_000].map(formatGuaranies), [
    'Gs. 0',
    'Gs. 999',
    'Gs. 25.000',
    'Gs. 10.000.000',
  ]);
});

test('whatever is shown reads back as the same amount', () => {
  forAll(fc.nat(1e9), amount => {
    assert.equal(parseGuaranies(formatGuaranies(amount)), amount);
    assert.equal(parseGuaranies(groupThousands(amount)), amount);
    assert.equal(parseGuaranies(amount.toLocaleString('en-US')), amount);
  });
});

test('an amount can be said in thousands or millions', () => {
  const amounts = {
    '50 mil': 50_000,
    'Gs. 25mil': 25_000,
    '7,5 MIL gs': 7500,
    '1,2 millones': 1_200_000,
  };
  for (const [typed, amount] of Object.entries(amounts))
    assert.equal(parseGuaranies(typed), amount);
});
