import {MAX_PLAN_DURATION} from './limits.js';

/** Takes a plan as the API sends it: `upcoming`, `inProgress`, `ended` or `cancelled`. */
export function planPhase({status, startsAt, endsAt}, now) {
  if (status === 'cancelled') return 'cancelled';
  if (status === 'ended' || now >= Date.parse(endsAt)) return 'ended';
  return now >= Date.parse(startsAt) ? 'inProgress' : 'upcoming';
}

/** An ended or cancelled plan takes no more joins, edits or messages. */
export const isPlanOver = (plan, now) => ['ended', 'cancelled'].includes(planPhase(plan, now));

/** Infinity where there is no capacity. */
export const placesLeft = ({capacity, goingCount}) => (capacity ?? Infinity) - goingCount;

/**
 * The field codes for times that a plan may not have, or null. All times are instants;
 * `savedStart` is the stored start when a plan is being edited.
 */
export function planTimeProblems({startsAt, endsAt}, now, savedStart) {
  if (startsAt !== savedStart) {
    if (savedStart != null && savedStart <= now) return {startsAt: 'already_started'};
    if (startsAt <= now) return {startsAt: 'in_the_past'};
  }
  if (endsAt <= startsAt) return {endsAt: 'before_start'};
  if (endsAt <= now) return {endsAt: 'in_the_past'};
  if (endsAt - startsAt > MAX_PLAN_DURATION) return {endsAt: 'lasts_too_long'};
  return null;
}
