// An instant is epoch milliseconds. A day is `YYYY-MM-DD`, so days sort and compare as text.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const PARAGUAY = 'America/Asuncion';
const PARAGUAY_LAST_CLOCK_CHANGE = Date.parse('2024-10-06T04:00:00Z');

export const toIso = instant => new Date(instant).toISOString();

const utcDay = instant => toIso(instant).slice(0, 10);

export const shiftDay = (day, count) => utcDay(Date.parse(day) + count * DAY);

/** Monday is 0 and Sunday is 6. */
export const weekdayOf = day => (new Date(day).getUTCDay() + 6) % 7;

/** What people call a zone: `Paraguay`, `Madrid`, `Buenos Aires`. */
export const zoneName = zone =>
  zone === PARAGUAY ? 'Paraguay' : zone.split('/').at(-1).replaceAll('_', ' ');

/**
 * Converts between instants and the wall clock of a device in the named zone.
 *
 * Paraguay has stayed on UTC-3 since October 2024, but phones with older zone data still fall back
 * to UTC-4 each winter, so its offset is fixed here. Any other zone takes the device's word.
 */
export function wallClock(zone) {
  const offsetAt = instant =>
    zone === PARAGUAY && instant >= PARAGUAY_LAST_CLOCK_CHANGE
      ? -3 * HOUR
      : -new Date(instant).getTimezoneOffset() * MINUTE;
  const onWall = instant => instant + offsetAt(instant);
  const dayOf = instant => utcDay(onWall(instant));

  return {
    offsetAt,
    dayOf,

    /** `HH:mm`, on the 24-hour clock. */
    timeOf: instant => toIso(onWall(instant)).slice(11, 16),

    minutesOf: instant => Math.floor((onWall(instant) % DAY) / MINUTE),

    /** A time that a clock change skips moves forward; one that it repeats is the first. */
    instantAt(day, time = '00:00') {
      const wall = Date.parse(`${day}T${time}:00Z`);
      const [before, after] = [wall - DAY, wall + DAY].map(near => wall - offsetAt(near));
      return onWall(before) !== wall && onWall(after) === wall ? after : before;
    },

    /** Every day that the span touches. Its end is excluded: 21:00 to 00:00 is one day. */
    daysCovered(start, end) {
      const days = [];
      for (let day = dayOf(start); day <= dayOf(end - 1); day = shiftDay(day, 1)) days.push(day);
      return days;
    },
  };
}
