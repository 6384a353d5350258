import {PARAGUAY, wallClock} from '#core/time';

const clock = wallClock(PARAGUAY);

const wording = (locale, zone) => ({
  zone,
  days: new Intl.DateTimeFormat(locale, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  }),
});

const WORDING = {es: wording('es-PY', 'hora de Paraguay'), en: wording('en-GB', 'Paraguay time')};

/** A plan's times for an email or a link's preview, whose reader's own zone is not known. */
export function describeTimes({startsAt, endsAt}, language) {
  const {days, zone} = WORDING[language];
  const dated = instant =>
    `${days.format(Date.parse(clock.dayOf(instant)))}, ${clock.timeOf(instant)}`;
  const end = clock.dayOf(endsAt) === clock.dayOf(startsAt) ? clock.timeOf(endsAt) : dated(endsAt);
  return `${dated(startsAt)} – ${end} (${zone})`;
}
