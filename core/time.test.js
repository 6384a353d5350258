import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {forAll, inAsuncion, setDeviceZone} from './testing/helpers.js';
import {DAY, HOUR, MINUTE, PARAGUAY, shiftDay, toIso, wallClock, weekdayOf} from './time.js';

const asuncion = wallClock(PARAGUAY);

const anyMinute = fc
  .integer({min: 0, max: (3 * 365 * DAY) / MINUTE})
  .map(minutes => Date.parse('2025-01-01') + minutes * MINUTE);

function clockOfDeviceIn(t, zone) {
  setDeviceZone(t, zone);
  return wallClock(zone);
}

test('days shift across months, years and leap days, and weeks start on Monday', () => {
  assert.equal(shiftDay('2027-12-31', 1), '2028-01-01');
  assert.equal(shiftDay('2028-03-01', -1), '2028-02-29');
  assert.deepEqual(['2027-06-14', '2027-06-20'].map(weekdayOf), [0, 6]);
});

test('a device whose old zone data says UTC-4 still shows and picks Asunción time', t => {
  setDeviceZone(t, 'Etc/GMT+4');
  const start = Date.parse('2027-06-15T21:00:00Z');
  assert.equal(new Date(start).getHours(), 17);

  assert.equal(asuncion.timeOf(start), '18:00');
  assert.equal(toIso(asuncion.instantAt('2027-06-15', '20:00')), '2027-06-15T23:00:00.000Z');
  assert.equal(asuncion.dayOf(Date.parse('2027-06-16T03:30:00Z')), '2027-06-16');
});

test('a winter before Paraguay stopped changing its clocks is still UTC-4', t => {
  const clock = clockOfDeviceIn(t, PARAGUAY);
  assert.equal(clock.timeOf(Date.parse('2024-06-15T21:00:00Z')), '17:00');
});

test('a plan past midnight covers two days, and one that ends at midnight covers one', () => {
  const covered = (start, end) => asuncion.daysCovered(inAsuncion(start), inAsuncion(end));
  assert.deepEqual(covered('2027-06-18 22:00', '2027-06-19 02:00'), ['2027-06-18', '2027-06-19']);
  assert.deepEqual(covered('2027-06-18 21:00', '2027-06-19 00:00'), ['2027-06-18']);
  assert.deepEqual(covered('2027-06-19 00:00', '2027-06-19 00:01'), ['2027-06-19']);
});

for (const [zone, day, skipped, shown] of [
  ['Europe/Madrid', '2025-03-30', '02:30', '03:30'],
  ['America/New_York', '2025-03-09', '02:00', '03:00'],
  ['America/Santiago', '2025-09-07', '00:00', '01:00'],
  ['Australia/Lord_Howe', '2025-10-05', '02:15', '02:45'],
]) {
  test(`${skipped}, which ${zone} skips, moves forward to ${shown}`, t => {
    const clock = clockOfDeviceIn(t, zone);
    const instant = clock.instantAt(day, skipped);
    assert.deepEqual([clock.dayOf(instant), clock.timeOf(instant)], [day, shown]);
  });
}

for (const [zone, day, repeated] of [
  ['Europe/Madrid', '2025-10-26', '02:30'],
  ['America/New_York', '2025-11-02', '01:00'],
  ['America/Santiago', '2025-04-05', '23:30'],
]) {
  test(`${repeated}, which ${zone} repeats, is the first of the two in a day of 25 hours`, t => {
    const clock = clockOfDeviceIn(t, zone);
    const instant = clock.instantAt(day, repeated);
    assert.deepEqual([instant, instant + HOUR].map(clock.timeOf), [repeated, repeated]);

    const [start, end] = [clock.instantAt(day), clock.instantAt(shiftDay(day, 1))];
    assert.equal(end - start, 25 * HOUR);
    assert.deepEqual(clock.daysCovered(start, end), [day]);
  });
}

for (const zone of ['Europe/Madrid', 'America/Santiago', 'Asia/Kathmandu', 'Pacific/Auckland']) {
  test(`the clock of ${zone} agrees with Intl, and a time that it shows can be picked`, t => {
    const clock = clockOfDeviceIn(t, zone);
    const intl = new Intl.DateTimeFormat('sv', {
      timeZone: zone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    forAll(anyMinute, instant => {
      const [day, time] = intl.format(instant).split(' ');
      assert.deepEqual([clock.dayOf(instant), clock.timeOf(instant)], [day, time]);
      assert.equal(clock.minutesOf(instant), time.slice(0, 2) * 60 + Number(time.slice(3)));
      assert.equal(intl.format(clock.instantAt(day, time)), `${day} ${time}`);
    });
  });
}
