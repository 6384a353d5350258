import {find, setCache} from 'geo-tz';
import {LRUCache} from 'lru-cache';
import {MINUTE, PARAGUAY, wallClock} from '#core/time';

// Left alone, geo-tz keeps every piece of the world's map that it has ever read.
setCache({store: new LRUCache({max: 200})});

const offsetFormats = {};

/** The IANA zone of a place. */
export const timeZoneAt = ({lat, lng}) => find(lat, lng)[0];

/** How many minutes the zone's clocks are ahead of UTC at that instant. */
export function utcOffsetMinutes(timeZone, instant) {
  if (timeZone === PARAGUAY) return wallClock(PARAGUAY).offsetAt(instant) / MINUTE;
  offsetFormats[timeZone] ??= new Intl.DateTimeFormat('en', {timeZone, timeZoneName: 'longOffset'});
  const [, sign, hours = 0, minutes = 0] = /GMT(?:([+-])(\d+):(\d+))?/.exec(
    offsetFormats[timeZone].format(instant),
  );
  return (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes));
}
