import {SECOND, wallClock} from '@local-plans/core/time';
import {getTimeZone} from 'react-native-localize';

const TOLERANCE = SECOND;

let lead = 0;
const listeners = new Set();

/** Days and times as this device shows them. */
export const deviceClock = wallClock(getTimeZone());

/** The time on the server, so that a phone with a wrong clock still agrees on what has ended. */
export const now = () => Date.now() + lead;

/** Takes how far the server's clock is ahead of the device's. */
export function setClockLead(measured) {
  lead = measured;
  listeners.forEach(listener => listener(lead));
}

/** The header counts whole seconds, and was written at some moment between `askedAt` and now. */
export function followServerTime(dateHeader, askedAt) {
  const least = Date.parse(dateHeader) - Date.now();
  const most = Date.parse(dateHeader) + SECOND - askedAt;
  if (lead < least - TOLERANCE || lead > most + TOLERANCE)
    setClockLead(Math.round((least + most) / 2));
}

export function onTimeJump(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
