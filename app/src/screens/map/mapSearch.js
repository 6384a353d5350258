// What to ask for when the server holds more plans than one reply, and how the replies add up.
import {toIso} from '@local-plans/core/time';
import {widen, wrapLongitude} from '../../components/map/geometry';
import {deviceClock} from '../../services/time';

/** The part of a filter that the server can apply, or null where there is none. */
export function filterParams(filter, now) {
  const span = filterSpan(filter, now, deviceClock);
  const category = filter.categories.join() || undefined;
  if (!span) return category ? {category} : null;
  return {category, from: toIso(span.from), to: toIso(span.to)};
}

export function bboxOf(bounds) {
  const [west, south, east, north] = widen(bounds, 0.1);
  const [left, right] = east - west < 360 ? [west, east].map(wrapLongitude) : [-180, 180];
  return [left, south, right, north].map(degrees => degrees.toFixed(4)).join();
}

/**
 * The unfiltered reply is complete up to its last plan, so searches add only what comes after that.
 * An older search can then never bring back a plan that it has changed or dropped.
 */
export function withSearches(soonest, replies) {
  const horizon = soonest.at(-1)?.startsAt;
  const known = new Set(soonest.map(plan => plan.id));
  const later = new Map(
    replies
      .flatMap(reply => reply?.items ?? [])
      .filter(plan => plan.startsAt >= horizon && !known.has(plan.id))
      .map(plan => [plan.id, plan]),
  );
  const byStart = (a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt);
  return [...soonest, ...[...later.values()].sort(byStart)];
}
