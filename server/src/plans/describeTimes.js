import {MINUTE, toIso, zoneName} from '#core/time';
import {timeZoneAt, utcOffsetMinutes} from './timeZones.js';

const dayFormat = locale =>
  new Intl.DateTimeFormat(locale, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });

const WORDING = {
  es: {days: dayFormat('es-PY'), inZone: name => `hora de ${name}`},
  en: {days: dayFormat('en-GB'), inZone: name => `${name} time`},
};

/** A plan's times in the zone of its place, for an email or a link, whose reader's zone is unknown. */
export function describeTimes(plan, language) {
  const {days, inZone} = WORDING[language];
  const zone = timeZoneAt(plan);
  const [start, end] = [plan.startsAt, plan.endsAt].map(instant => {
    const wall = instant + utcOffsetMinutes(zone, instant) * MINUTE;
    return {day: days.format(wall), time: toIso(wall).slice(11, 16)};
  });
  const until = end.day === start.day ? end.time : `${end.day}, ${end.time}`;
  return `${start.day}, ${start.time} – ${until} (${inZone(zoneName(zone))})`;
}
