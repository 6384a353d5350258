import {DAY, HOUR, MINUTE, shiftDay, toIso, weekdayOf} from '@local-plans/core/time';
import fc from 'fast-check';
import {deviceClock} from '../../../services/time';
import {moveEnd, moveStart, nextWeekly, onClock, suggestedTimes} from './planTimes';

const TUESDAY = '2027-06-15';
const MOVES = {start: moveStart, end: moveEnd};

const forAll = (...args) => fc.assert(fc.property(...args), {seed: 1, numRuns: 1000});
const at = (time, day = TUESDAY) => deviceClock.instantAt(day, time);
const quarterHours = (min, max) => fc.integer({min, max}).map(count => count * 15 * MINUTE);

/** The form's times after each `[side, picked]`, from the suggested 12:00 to 14:00 on Tuesday. */
function afterPicking(...picks) {
  const {startsAt, endsAt} = picks.reduce(
    (values, [side, picked]) => ({...values, ...MOVES[side](values, picked)}),
    suggestedTimes(at('10:00')),
  );
  return [startsAt, endsAt].map(onClock);
}

test('the four pickers give the times that were picked, in whatever order they are used', () => {
  const orders = fc.shuffledSubarray([0, 1, 2, 3], {minLength: 4});
  const lengths = fc.oneof(quarterHours(1, 96), quarterHours(1, 7 * 96));
  forAll(quarterHours(1, 12 * 96), lengths, orders, (wait, length, order) => {
    const [start, end] = [wait, wait + length].map(time => onClock(toIso(at('10:00') + time)));
    const picks = [
      ['start', {day: start.day}],
      ['start', {time: start.time}],
      ['end', {day: end.day}],
      ['end', {time: end.time}],
    ];
    expect(afterPicking(...order.map(index => picks[index]))).toEqual([start, end]);
  });
});

test('after any picks, moving the start leaves the end after it', () => {
  const moments = quarterHours(0, 5 * 96).map(time => onClock(toIso(at('00:00') + time)));
  const parts = moments.chain(({day, time}) => fc.constantFrom({day}, {time}));
  forAll(fc.array(fc.tuple(fc.constantFrom('start', 'end'), parts)), parts, (picks, last) => {
    const [start, end] = afterPicking(...picks, ['start', last]);
    expect(at(end.time, end.day)).toBeGreaterThan(at(start.time, start.day));
  });
});

test.each([
  ['22:00', '20:30', {day: TUESDAY, time: '22:00'}],
  ['01:30', '22:00', {day: '2027-06-16', time: '01:30'}],
  ['11:00', '20:00', {day: '2027-06-16', time: '11:00'}],
  ['11:45', '10:30', {day: TUESDAY, time: '11:45'}],
  ['15:00', '20:00', {day: TUESDAY, time: '23:00'}],
])('an end of %s and then a start of %s ends at %j', (endTime, startTime, end) => {
  expect(afterPicking(['end', {time: endTime}], ['start', {time: startTime}])[1]).toEqual(end);
});

test('the suggested start is a whole hour at which people meet, over an hour away', () => {
  forAll(fc.integer({min: 0, max: DAY}), sinceMidnight => {
    const now = at('00:00') + sinceMidnight;
    const {startsAt} = suggestedTimes(now);
    expect(onClock(startsAt).time).toMatch(/^(0[89]|1\d|2[01]):00$/);
    expect(Date.parse(startsAt) - now).toBeGreaterThan(HOUR);
    expect(Date.parse(startsAt) - now).toBeLessThan(DAY);
  });
});

test('a repeat keeps the weekday, hour and length, in the first later week that lies ahead', () => {
  const start = at('23:00');
  const plan = {startsAt: toIso(start), endsAt: toIso(start + 2 * HOUR)};
  forAll(quarterHours(-30 * 96, 900 * 96), sinceStart => {
    const earliest = start + Math.max(sinceStart, 0);
    const {startsAt, endsAt} = nextWeekly(plan, start + sinceStart);
    const {day, time} = onClock(startsAt);
    expect([weekdayOf(day), time]).toEqual([weekdayOf(TUESDAY), '23:00']);
    expect(Date.parse(endsAt) - Date.parse(startsAt)).toBe(2 * HOUR);
    expect(at(time, day)).toBeGreaterThan(earliest);
    expect(at(time, shiftDay(day, -7))).toBeLessThanOrEqual(earliest);
  });
});
