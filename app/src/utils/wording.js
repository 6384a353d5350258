// Dates and money in the current language. A component that calls these also calls
// `useTranslation`, which redraws it when the language changes.
import {formatGuaranies} from '@local-plans/core/money';
import {DAY, HOUR, MINUTE, shiftDay, toIso, zoneName} from '@local-plans/core/time';
import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';
import {parseISO} from 'date-fns/parseISO';
import i18next, {t} from 'i18next';
import {deviceClock} from '../services/time';

const {dayOf, timeOf} = deviceClock;

const dateLocale = () => (i18next.language === 'es' ? es : enUS);

/** `2nd` */
export const wordOrdinal = number => dateLocale().localize.ordinalNumber(number);

/** Words a `YYYY-MM-DD` with a date-fns pattern, starting with a capital. */
export function wordDate(day, pattern) {
  const text = format(parseISO(`${day}T12:00`), pattern, {locale: dateLocale()});
  return text[0].toUpperCase() + text.slice(1);
}

/** `Tue 15 Jun`. Spanish spells the weekday out, since its `Mar` would read as March. */
export const wordWeekday = day => wordDate(day, t('common.dayPattern'));

/** `Today`, `Tomorrow`, `Yesterday`, or `Tue 15 Jun`, with the year when it is another. */
export function wordDay(day, now) {
  const today = dayOf(now);
  const near = {
    [shiftDay(today, -1)]: 'yesterday',
    [today]: 'today',
    [shiftDay(today, 1)]: 'tomorrow',
  };
  if (near[day]) return t(`common.${near[day]}`);
  const year = day.slice(0, 4);
  return wordWeekday(day) + (today.startsWith(year) ? '' : ` ${year}`);
}

/** `Tomorrow 20:00` */
export function wordMoment(iso, now) {
  const instant = Date.parse(iso);
  return `${wordDay(dayOf(instant), now)} ${timeOf(instant)}`;
}

/** `Tue 15 Jun · 20:00–21:30`, or both moments in full when it ends on another day. */
export function wordSpan({startsAt, endsAt}, now) {
  const [start, end] = [Date.parse(startsAt), Date.parse(endsAt)];
  return dayOf(start) === dayOf(end - 1)
    ? `${wordDay(dayOf(start), now)} · ${timeOf(start)}–${timeOf(end)}`
    : `${wordMoment(startsAt, now)} – ${wordMoment(endsAt, now)}`;
}

/** Whether the clocks at a plan's place differ from this device's as it starts. */
export const isInOtherZone = ({startsAt, timeZone, utcOffsetMinutes}) =>
  Boolean(timeZone) && utcOffsetMinutes * MINUTE !== deviceClock.offsetAt(Date.parse(startsAt));

/** `Tue 15 Jun 20:00` by the clocks at a plan's place, with its zone if that is not the device's. */
export function wordStartAtPlace(plan) {
  const start = Date.parse(plan.startsAt);
  if (!isInOtherZone(plan)) return `${wordWeekday(dayOf(start))} ${timeOf(start)}`;
  const [day, time] = toIso(start + plan.utcOffsetMinutes * MINUTE).split('T');
  const moment = `${wordWeekday(day)} ${time.slice(0, 5)}`;
  return t('plans.inZone', {moment, zone: zoneName(plan.timeZone)});
}

/** `5 min ago`, for a duration in milliseconds. */
export function wordAge(age) {
  const [name, unit] = Object.entries({days: DAY, hours: HOUR, minutes: MINUTE}).find(
    ([, length]) => age >= length,
  ) ?? ['now', Infinity];
  return t(`common.age.${name}`, {count: Math.floor(age / unit)});
}

export const wordPrice = pricePyg => (pricePyg ? formatGuaranies(pricePyg) : t('common.free'));

export const wordName = person => person?.displayName ?? t('common.deletedUser');
