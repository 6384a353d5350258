import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {CATEGORIES, TIME_BANDS} from './choices.js';
import {filterPlans, NO_FILTER} from './planFilter.js';
import {planPhase} from './planRules.js';
import {forAll, inAsuncion, planBetween, setDeviceZone} from './testing/helpers.js';
import {HOUR, PARAGUAY, toIso, wallClock} from './time.js';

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
        const plan = planBetween(`${day} ${time}`, `${day} ${time}:30`);
        assert.deepEqual(
          TIME_BANDS.filter(one => shows(plan, {bands: [one]}, 0)),
          [band],
          time,
        );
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

test("Saturday night has a weekend's trip, and not Friday's plan that ran past midnight", () => {
  const trip = planBetween(`${FRIDAY} 16:00`, '2027-06-20 12:00');
  for (const band of TIME_BANDS) assert.ok(shows(trip, {day: SATURDAY, bands: [band]}), band);
  const late = planBetween(`${FRIDAY} 22:00`, `${SATURDAY} 00:30`);
  assert.ok(!shows(late, {day: SATURDAY, bands: ['night']}));
});

test('a plan is also in the band that it is under way in', () => {
  const lunch = planBetween(`${FRIDAY} 11:00`, `${FRIDAY} 14:00`);
  assert.ok(!shows(lunch, {bands: ['afternoon']}));
  assert.ok(shows(lunch, {day: 'today', bands: ['afternoon']}, inAsuncion(`${FRIDAY} 13:00`)));
});

test('this week runs from today through Sunday, and tomorrow follows the local day', () => {
  const on = day => planBetween(`${day} 23:40`, `${day} 23:50`);
  assert.ok(shows(on('2027-06-16'), {day: 'week'}));
  assert.ok(shows(on('2027-06-20'), {day: 'week'}));
  assert.ok(!shows(on('2027-06-21'), {day: 'week'}, inAsuncion('2027-06-20 23:30')));
  assert.ok(shows(on('2027-06-17'), {day: 'tomorrow'}, inAsuncion('2027-06-16 23:30')));
});

test('a day on which the clocks change ends at its own midnight', t => {
  setDeviceZone(t, 'Europe/Madrid');
  const plans = ['21:59', '22:00'].map(time => ({
    startsAt: `2025-03-30T${time}Z`,
    endsAt: '2025-03-30T23:00Z',
  }));
  const filter = {...NO_FILTER, day: '2025-03-30'};
  assert.deepEqual(filterPlans(plans, filter, 0, wallClock('Europe/Madrid')), [plans[0]]);
});

test("a day alone agrees with the calendar's dots, and several bands add up", () => {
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
      const isInTime = bands.length
        ? bands.some(band => shows(plan, {day, bands: [band]}))
        : !day || days.includes(day);
      return end > WEDNESDAY && allows(categories, plan.category) && isInTime;
    });
    assert.deepEqual(filterPlans(plans, filter, WEDNESDAY, clock), expected);
  });
});
