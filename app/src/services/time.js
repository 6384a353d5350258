import {SECOND, wallClock} from '@local-plans/core/time';
import {getTimeZone} from 'react-native-localize';

// A `Date` header counts whole seconds and takes a while to arrive.
const TOLERANCE = 3 * SECOND;

let lead = 0;
const listeners = new Set();

/** Days and times as this device shows them. */
export const deviceClock = wallClock(getTimeZone());

/** The time on the server, so that a phone with a wrong clock still agrees on what has ended. */
export const now = () => Date.now() + lead;

export function followServerTime(dateHeader, askedAt) {
  const measured = Date.parse(dateHeader) + SECOND / 2 - Date.now();
  const isPrompt = Date.now() - askedAt < TOLERANCE;
  if (isPrompt && Math.abs(measured - lead) > TOLERANCE) {
    lead = measured;
    listeners.forEach(listener => listener());
  }
}

export function onTimeJump(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
