import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {CATEGORIES, TIME_BANDS} from './choices.js';
import {bandOf, filterPlans, filterSpan, NO_FILTER} from './planFilter.js';
import {planPhase} from './planRules.js';
import {forAll, inAsuncion, planBetween, setDeviceZone} from './testing/helpers.js';
import {HOUR, PARAGUAY, shiftDay, toIso, wallClock} from './time.js';

const clock = wallClock(PARAGUAY);
const WEDNESDAY = inAsuncion('2027-06-16 10:00');
const [FRIDAY, SATURDAY] = ['2027-06-18', '2027-06-19'];

const shows = (plan, filter, now = WEDNESDAY) =>
  filterPlans([plan], {...NO_FILTER, ...filter}, now, clock).length === 1;

const BAND_EDGES = {
  '00:00': 'night',
  '05:59': 'night',
  '06:00': 'morning',
  '11:59': 'morning',
  '12:00': 'afternoon',
  '17:59': 'afternoon',
  '18:00': 'night',
};

for (const day of ['2027-06-15', '2027-01-15']) {
  for (const deviceZone of [PARAGUAY, 'Etc/GMT+4']) {
    test(`bands change at 06:00, 12:00 and 18:00 on ${day}, with the data of ${deviceZone}`, t => {
      setDeviceZone(t, deviceZone);
      for (const [time, band] of Object.entries(BAND_EDGES)) {
        assert.equal(bandOf(inAsuncion(`${day} ${time}`), clock), band, time);
      }
    });
  }
}

test('a plan stays on the map while it runs, and is gone the moment that it ends', () => {
  const camp = planBetween(`${FRIDAY} 16:00`, '2027-06-20 12:00');
  const [saturday, end] = [inAsuncion(`${SATURDAY} 09:00`), inAsuncion('2027-06-20 12:00')];
  assert.ok(shows(camp, {day: 'today'}, saturday));
  assert.equal(planPhase(camp, saturday), 'inProgress');
  assert.ok(shows(camp, {day: 'today'}, end - 1));
  assert.ok(!shows(camp, {day: 'today'}, end));
});

test('a cancelled plan never shows', () => {
  assert.ok(!shows(planBetween(`${FRIDAY} 16:00`, `${FRIDAY} 18:00`, {status: 'cancelled'}), {}));
});

test('a plan that ends at midnight is not on the next day, and one that runs past it is', () => {
  assert.ok(!shows(planBetween(`${FRIDAY} 21:00`, `${SATURDAY} 00:00`), {day: SATURDAY}));
  assert.ok(shows(planBetween(`${FRIDAY} 22:00`, `${SATURDAY} 02:00`), {day: SATURDAY}));
});

test('the small hours of Saturday are also Friday night, but not plain Friday', () => {
  const startingAt = time => planBetween(`${SATURDAY} ${time}`, `${SATURDAY} 08:00`);
  assert.ok(shows(startingAt('01:00'), {day: FRIDAY, bands: ['night']}));
  assert.ok(shows(startingAt('01:00'), {day: SATURDAY, bands: ['night']}));
  assert.ok(shows(startingAt('05:59'), {day: FRIDAY, bands: ['night']}));
  assert.ok(!shows(startingAt('01:00'), {day: FRIDAY}));
  assert.ok(!shows(startingAt('06:00'), {day: FRIDAY, bands: ['night', 'morning']}));
});

test('this week runs from today through Sunday, and tomorrow follows the local day', () => {
  const span = (day, now) => filterSpan({...NO_FILTER, day}, inAsuncion(now), clock);
  const days = (first, next) => ({from: clock.instantAt(first), to: clock.instantAt(next)});
  assert.deepEqual(span('week', '2027-06-16 10:00'), days('2027-06-16', '2027-06-21'));
  assert.deepEqual(span('week', '2027-06-20 23:30'), days('2027-06-20', '2027-06-21'));
  assert.deepEqual(span('tomorrow', '2027-06-16 23:30'), days('2027-06-17', '2027-06-18'));
  assert.equal(span(null, '2027-06-16 10:00'), null);
});

test('a day on which the clocks change is covered whole', t => {
  setDeviceZone(t, 'Europe/Madrid');
  const span = filterSpan({...NO_FILTER, day: '2025-03-30'}, 0, wallClock('Europe/Madrid'));
  assert.deepEqual(span, {from: Date.parse('2025-03-29T23:00Z'), to: span.from + 23 * HOUR});
});

test('the filter agrees with the days that the calendar dots and the band of the start', () => {
  const anyPlan = fc
    .tuple(fc.integer({min: -48, max: 120}), fc.integer({min: 1, max: 60}))
    .chain(([offset, hours]) =>
      fc.record({
        category: fc.constantFrom(...CATEGORIES),
        startsAt: fc.constant(toIso(WEDNESDAY + offset * HOUR)),
        endsAt: fc.constant(toIso(WEDNESDAY + (offset + hours) * HOUR)),
      }),
    );
  const anyFilter = fc.record({
    categories: fc.subarray(CATEGORIES),
    bands: fc.subarray(TIME_BANDS),
    day: fc.constantFrom(null, '2027-06-16', FRIDAY, SATURDAY),
  });

  forAll(fc.array(anyPlan, {minLength: 10}), anyFilter, (plans, filter) => {
    const {categories, bands, day} = filter;
    const allows = (chosen, value) => !chosen.length || chosen.includes(value);
    const expected = plans.filter(plan => {
      const [start, end] = [plan.startsAt, plan.endsAt].map(Date.parse);
      const days = clock.daysCovered(start, end);
      if (bands.includes('night') && clock.timeOf(start) < '06:00')
        days.push(shiftDay(days[0], -1));
      return (
        end > WEDNESDAY &&
        allows(categories, plan.category) &&
        allows(bands, bandOf(start, clock)) &&
        (!day || days.includes(day))
      );
    });
    assert.deepEqual(filterPlans(plans, filter, WEDNESDAY, clock), expected);
  });
});
