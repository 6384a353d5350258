import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {isPlanOver, seatsLeft, planPhase, planTimeProblems} from './planRules.js';
import {forAll, inAsuncion, planBetween} from './testing/helpers.js';
import {DAY, HOUR} from './time.js';

const NOW = inAsuncion('2027-06-16 10:00');

const problems = (start, end, savedStart) =>
  planTimeProblems({startsAt: NOW + start, endsAt: NOW + end}, NOW, savedStart);

test('a plan is in progress from its start, and over from its end', () => {
  const plan = planBetween('2027-06-16 10:00', '2027-06-16 11:00');
  const moments = [NOW - 1, NOW, NOW + HOUR - 1, NOW + HOUR];
  assert.deepEqual(
    moments.map(now => planPhase(plan, now)),
    ['upcoming', 'inProgress', 'inProgress', 'ended'],
  );
  assert.deepEqual(
    moments.map(now => isPlanOver(plan, now)),
    [false, false, false, true],
  );
});

test("cancelled is final, and the server's word that a plan ended beats a slow clock", () => {
  const plan = planBetween('2027-06-16 12:00', '2027-06-16 13:00');
  assert.equal(planPhase({...plan, status: 'cancelled'}, NOW + DAY), 'cancelled');
  assert.ok(isPlanOver({...plan, status: 'cancelled'}, NOW));
  assert.equal(planPhase({...plan, status: 'ended'}, NOW), 'ended');
});

test('seats left are endless with no capacity', () => {
  assert.equal(seatsLeft({capacity: 10, goingCount: 9}), 1);
  assert.equal(seatsLeft({capacity: null, goingCount: 900}), Infinity);
});

test('a new plan starts in the future and lasts up to seven days', () => {
  assert.equal(problems(1, 1 + 7 * DAY), null);
  assert.equal(problems(HOUR, 2 * HOUR, null), null);
  assert.deepEqual(problems(0, HOUR), {startsAt: 'in_the_past'});
  assert.deepEqual(problems(HOUR, HOUR), {endsAt: 'before_start'});
  assert.deepEqual(problems(1, 2 + 7 * DAY), {endsAt: 'lasts_too_long'});
});

test('a plan that has started may move its end but not its start', () => {
  const started = NOW - HOUR;
  assert.equal(problems(-HOUR, HOUR, started), null);
  assert.deepEqual(problems(HOUR, 2 * HOUR, started), {startsAt: 'already_started'});
  assert.deepEqual(problems(-HOUR, 0, started), {endsAt: 'in_the_past'});
});

test('a plan that has not started may move, but not into the past', () => {
  assert.equal(problems(DAY, DAY + HOUR, NOW + HOUR), null);
  assert.deepEqual(problems(-1, HOUR, NOW + HOUR), {startsAt: 'in_the_past'});
});

test('new times pass exactly when they are in order, ahead and within a week', () => {
  const offset = fc.integer({min: -3, max: 12}).map(days => days * DAY);
  forAll(offset, offset, (start, end) => {
    assert.equal(problems(start, end) === null, start > 0 && end > start && end - start <= 7 * DAY);
  });
});
