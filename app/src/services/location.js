import {MINUTE, SECOND} from '@local-plans/core/time';
import {askForLocation, geolocation, mayUseLocation} from './locationAccess';

const OPTIONS = {timeout: 15 * SECOND, maximumAge: MINUTE};
const PERMISSION_DENIED = 1;

/**
 * Gives `{point}`, or `{problem}`: `denied` or `unavailable`. With `quietly` it shows no dialog, and
 * finds the device only where that is already allowed.
 */
export async function findDevice({quietly = false} = {}) {
  if (!(await (quietly ? mayUseLocation() : askForLocation()))) return {problem: 'denied'};
  return new Promise(resolve =>
    geolocation.getCurrentPosition(
      ({coords}) => resolve({point: {lat: coords.latitude, lng: coords.longitude}}),
      ({code}) => resolve({problem: code === PERMISSION_DENIED ? 'denied' : 'unavailable'}),
      {...OPTIONS, showLocationDialog: !quietly},
    ),
  );
}
