import {isPlanOver} from './planRules.js';
import {shiftDay, weekdayOf} from './time.js';

/** `day` is null, `today`, `tomorrow`, `week` or a `YYYY-MM-DD`. */
export const NO_FILTER = {categories: [], day: null, bands: []};

const DAWN = '06:00';

export function bandOf(instant, clock) {
  const hour = clock.minutesOf(instant) / 60;
  if (hour < 6 || hour >= 18) return 'night';
  return hour < 12 ? 'morning' : 'afternoon';
}

function chosenDays(day, today) {
  if (day === 'week') return [today, shiftDay(today, 6 - weekdayOf(today))];
  const only = {today, tomorrow: shiftDay(today, 1)}[day] ?? day;
  return [only, only];
}

/** The span that a matching plan overlaps. A night runs on until the next dawn. */
export function filterSpan({day, bands}, now, clock) {
  if (!day) return null;
  const [first, last] = chosenDays(day, clock.dayOf(now));
  return {
    from: clock.instantAt(first),
    to: clock.instantAt(shiftDay(last, 1), bands.includes('night') ? DAWN : '00:00'),
  };
}

/** The unfinished plans that pass. Choices within a filter are OR; filters are AND. */
export function filterPlans(plans, filter, now, clock) {
  const {categories, bands} = filter;
  const span = filterSpan(filter, now, clock);

  return plans.filter(plan => {
    const start = Date.parse(plan.startsAt);
    const end = Date.parse(plan.endsAt);
    return (
      !isPlanOver(plan, now) &&
      (!categories.length || categories.includes(plan.category)) &&
      (!span || (start < span.to && end > span.from)) &&
      (!bands.length || bands.includes(bandOf(start, clock)))
    );
  });
}
