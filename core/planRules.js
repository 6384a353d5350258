import {MAX_PLAN_DURATION} from './limits.js';
import {isSamePlace} from './places.js';
import {shiftDay} from './time.js';

/** Takes a plan as the API sends it: `upcoming`, `inProgress`, `ended` or `cancelled`. */
export function planPhase({status, startsAt, endsAt}, now) {
  if (status === 'cancelled') return 'cancelled';
  if (status === 'ended' || now >= Date.parse(endsAt)) return 'ended';
  return now >= Date.parse(startsAt) ? 'inProgress' : 'upcoming';
}

/** An ended or cancelled plan takes no more joins, edits or messages. */
export const isPlanOver = (plan, now) => ['ended', 'cancelled'].includes(planPhase(plan, now));

/** Infinity where there is no capacity. */
export const seatsLeft = ({capacity, goingCount}) => (capacity ?? Infinity) - goingCount;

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

/** Which of `time`, `place` and `price` differ enough between two states of a plan to matter. */
export const changedTerms = (before, after) =>
  Object.entries({
    time: before.startsAt !== after.startsAt || before.endsAt !== after.endsAt,
    place: !isSamePlace(before, after),
    price: before.pricePyg !== after.pricePyg,
  }).flatMap(([term, isChanged]) => (isChanged ? term : []));

export const isSignedUp = ({myRsvp}) => ['going', 'waitlisted'].includes(myRsvp?.state);

/** How many people besides the user are in line. A card does not say, and counts as none. */
export const othersWaiting = ({waitingCount = 0, myRsvp}) =>
  Math.max(waitingCount - (myRsvp?.state === 'waitlisted' ? 1 : 0), 0);

/** `instant`, or if people do not meet at that hour, 19:00 on the coming evening. */
export function atSociableHour(instant, clock) {
  const time = clock.timeOf(instant);
  if (time >= '08:00' && time <= '21:00') return instant;
  return clock.instantAt(shiftDay(clock.dayOf(instant), time > '21:00' ? 1 : 0), '19:00');
}

/** What a Join says of the plan as the person saw it. */
export const termsShown = plan => ({
  seenPricePyg: plan.pricePyg,
  seenStartsAt: plan.startsAt,
  seenEndsAt: plan.endsAt,
  seenPlaceName: plan.placeName,
  seenLat: plan.lat,
  seenLng: plan.lng,
});
