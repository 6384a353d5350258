import {isPlanOver} from './planRules.js';
import {shiftDay, weekdayOf} from './time.js';

/** `day` is null, `today`, `tomorrow`, `week` or a `YYYY-MM-DD`. */
export const NO_FILTER = {categories: [], day: null, bands: []};

// Each window is `[from, to, days]`, and ends that many days later. A day has two nights: its own
// small hours, and the one that begins in its evening.
const WINDOWS = {
  morning: [['06:00', '12:00', 0]],
  afternoon: [['12:00', '18:00', 0]],
  night: [
    ['00:00', '06:00', 0],
    ['18:00', '06:00', 1],
  ],
};
const WHOLE_DAY = [['00:00', '00:00', 1]];

function chosenDays(day, today) {
  if (day !== 'week') return [{today, tomorrow: shiftDay(today, 1)}[day] ?? day];
  return Array.from({length: 7 - weekdayOf(today)}, (_, count) => shiftDay(today, count));
}

/** Gives `matches(start, end)`, for the chosen days and bands. */
function timeRule({day, bands}, now, clock) {
  if (!day && !bands.length) return () => true;
  const hours = bands.length ? bands.flatMap(band => WINDOWS[band]) : WHOLE_DAY;
  const byDay = {};
  const windowsOf = one =>
    (byDay[one] ??= hours.map(([from, to, days]) => [
      clock.instantAt(one, from),
      clock.instantAt(shiftDay(one, days), to),
    ]));
  const days = day && chosenDays(day, clock.dayOf(now));

  return (start, end) =>
    (days || clock.daysCovered(start, end)).flatMap(windowsOf).some(([from, to]) => {
      if (!bands.length) return start < to && end > from;
      const holds = instant => from <= instant && instant < to;
      return holds(start) || (start <= from && end >= to) || (start <= now && holds(now));
    });
}

/**
 * The unfinished plans that pass. Choices within a filter are OR; filters are AND. A plan is on a day
 * that it touches, and in a band that it starts in, runs through whole or is under way in now.
 */
export function filterPlans(plans, filter, now, clock) {
  const {categories} = filter;
  const matchesTime = timeRule(filter, now, clock);
  return plans.filter(
    plan =>
      !isPlanOver(plan, now) &&
      (!categories.length || categories.includes(plan.category)) &&
      matchesTime(Date.parse(plan.startsAt), Date.parse(plan.endsAt)),
  );
}
