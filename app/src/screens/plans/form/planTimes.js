// How the form's four pickers move a plan's times. Each function takes the form's
// `{startsAt, endsAt, isEndChosen, isEndDayFixed}` and gives the fields that change.
import {MAX_PLAN_DURATION} from '@local-plans/core/limits';
import {atSociableHour} from '@local-plans/core/planRules';
import {DAY, HOUR, shiftDay, toIso} from '@local-plans/core/time';
import {deviceClock} from '../../../services/time';

const {dayOf, timeOf, instantAt} = deviceClock;

const USUAL_LENGTH = 2 * HOUR;
// Past this, an end that fell behind the start is taken to be outdated, not meant for the next day.
const LONGEST_OVERNIGHT = 12 * HOUR;

/** The `{day, time}` that this device shows for an ISO time. */
export function onClock(iso) {
  const instant = Date.parse(iso);
  return {day: dayOf(instant), time: timeOf(instant)};
}

/** From the first whole hour that is over an hour away, if people meet at that hour. */
export function suggestedTimes(now) {
  const soon = now + 2 * HOUR;
  const start = atSociableHour(
    instantAt(dayOf(soon), `${timeOf(soon).slice(0, 2)}:00`),
    deviceClock,
  );
  return {startsAt: toIso(start), endsAt: toIso(start + USUAL_LENGTH), isEndDayFixed: false};
}

export const savedTimes = ({startsAt, endsAt}) => ({
  startsAt,
  endsAt,
  isEndDayFixed: Date.parse(endsAt) - Date.parse(startsAt) >= DAY,
});

/** The same weekday and hour, in the first later week that still lies ahead. */
export function nextWeekly(plan, now) {
  const times = moveStart(savedTimes(plan), {day: shiftDay(onClock(plan.startsAt).day, 7)});
  return Date.parse(times.startsAt) > now ? times : nextWeekly(times, now);
}

/** The end that the person chose, for a new start, unless it no longer makes sense. */
function keptEnd(values, start) {
  const end = Date.parse(
    moveEndTime({...values, startsAt: toIso(start)}, onClock(values.endsAt).time).endsAt,
  );
  const longest =
    values.isEndDayFixed || dayOf(end) === dayOf(start) ? MAX_PLAN_DURATION : LONGEST_OVERNIGHT;
  return end > start && end - start <= longest && end;
}

/** `picked` is a `{day}` or a `{time}`. A chosen end stays, and any other keeps the plan's length. */
export function moveStart(values, picked) {
  const {day, time} = {...onClock(values.startsAt), ...picked};
  const start = instantAt(day, time);
  const length = Date.parse(values.endsAt) - Date.parse(values.startsAt);
  const end =
    (values.isEndChosen && keptEnd(values, start)) || start + (length > 0 ? length : USUAL_LENGTH);
  return {startsAt: toIso(start), endsAt: toIso(end)};
}

/** Unless a later day was picked, the plan ends the next time that the clock shows `time`. */
export function moveEndTime({startsAt, endsAt, isEndDayFixed}, time) {
  const start = onClock(startsAt);
  const next = time > start.time ? start.day : shiftDay(start.day, 1);
  return {
    endsAt: toIso(instantAt(isEndDayFixed ? onClock(endsAt).day : next, time)),
    isEndChosen: true,
  };
}

export const moveEndDay = ({startsAt, endsAt}, day) => ({
  endsAt: toIso(instantAt(day, onClock(endsAt).time)),
  isEndChosen: true,
  isEndDayFixed: day > onClock(startsAt).day,
});
