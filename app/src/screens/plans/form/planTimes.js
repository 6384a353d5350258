// How the form's four pickers move a plan's times. Each function takes the form's
// `{startsAt, endsAt, chosenEnd}` and gives the fields that change. `chosenEnd` is the `{time, day?}`
// that the person picked, kept so that it comes back if the start passes it and then returns.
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
  return {startsAt: toIso(start), endsAt: toIso(start + USUAL_LENGTH)};
}

/** The same weekday and hour, in the first later week that still lies ahead. */
export function nextWeekly(plan, now) {
  const first = onClock(plan.startsAt);
  let day = shiftDay(first.day, 7);
  while (instantAt(day, first.time) <= now) day = shiftDay(day, 7);
  return moveStart(plan, {day});
}

const lengthOf = ({startsAt, endsAt}) => Date.parse(endsAt) - Date.parse(startsAt);

/** On the start's own day, a time that is not after the start means the day after. */
function endFor(start, {day = start.day, time}) {
  const isOvernight = day === start.day && time <= start.time;
  return {end: instantAt(isOvernight ? shiftDay(day, 1) : day, time), isOvernight};
}

/** `picked` is a `{day}` or a `{time}`. A chosen end stays, and any other keeps the plan's length. */
export function moveStart(values, picked) {
  const shown = {...onClock(values.startsAt), ...picked};
  const start = instantAt(shown.day, shown.time);
  const until = end => ({startsAt: toIso(start), endsAt: toIso(end)});

  if (values.chosenEnd) {
    const {end, isOvernight} = endFor(shown, values.chosenEnd);
    const isOutdated =
      isOvernight && end - start > LONGEST_OVERNIGHT && toIso(end) !== values.endsAt;
    if (end > start && !isOutdated) return until(end);
  }
  return until(start + (lengthOf(values) > 0 ? lengthOf(values) : USUAL_LENGTH));
}

/** `picked` is a `{day}` or a `{time}`. A plan of several days keeps its last one. */
export function moveEnd(values, picked) {
  const [start, shown] = [values.startsAt, values.endsAt].map(onClock);
  const isOvertaken = values.chosenEnd?.day < start.day;
  const chosenEnd = {
    time: shown.time,
    ...(lengthOf(values) > DAY && {day: shown.day}),
    ...(!isOvertaken && values.chosenEnd),
    ...picked,
  };
  return {endsAt: toIso(endFor(start, chosenEnd).end), chosenEnd};
}
