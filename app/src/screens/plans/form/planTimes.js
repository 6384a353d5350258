// How the form's four pickers move a plan's times. Each function takes the form's
// `{startsAt, endsAt, isEndDayFixed}` and gives the fields that change.
import {DAY, HOUR, shiftDay, toIso} from '@local-plans/core/time';
import {deviceClock} from '../../../services/time';

const {dayOf, timeOf, instantAt} = deviceClock;

const USUAL_LENGTH = 2 * HOUR;

/** The `{day, time}` that this device shows for an ISO time. */
export function onClock(iso) {
  const instant = Date.parse(iso);
  return {day: dayOf(instant), time: timeOf(instant)};
}

/** From the first whole hour that is over an hour away. */
export function suggestedTimes(now) {
  const soon = now + 2 * HOUR;
  const start = instantAt(dayOf(soon), `${timeOf(soon).slice(0, 2)}:00`);
  return {startsAt: toIso(start), endsAt: toIso(start + USUAL_LENGTH), isEndDayFixed: false};
}

export const savedTimes = ({startsAt, endsAt}) => ({
  startsAt,
  endsAt,
  isEndDayFixed: Date.parse(endsAt) - Date.parse(startsAt) >= DAY,
});

/** `picked` is a `{day}` or a `{time}`. The end follows, so the plan keeps its length. */
export function moveStart({startsAt, endsAt}, picked) {
  const {day, time} = {...onClock(startsAt), ...picked};
  const start = instantAt(day, time);
  const length = Date.parse(endsAt) - Date.parse(startsAt);
  return {startsAt: toIso(start), endsAt: toIso(start + (length > 0 ? length : USUAL_LENGTH))};
}

/** Unless a later day was picked, the plan ends the next time that the clock shows `time`. */
export function moveEndTime({startsAt, endsAt, isEndDayFixed}, time) {
  if (isEndDayFixed) return {endsAt: toIso(instantAt(onClock(endsAt).day, time))};
  const start = onClock(startsAt);
  const day = time > start.time ? start.day : shiftDay(start.day, 1);
  return {endsAt: toIso(instantAt(day, time))};
}

export const moveEndDay = ({startsAt, endsAt}, day) => ({
  endsAt: toIso(instantAt(day, onClock(endsAt).time)),
  isEndDayFixed: day > onClock(startsAt).day,
});
