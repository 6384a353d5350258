import {ASUNCION} from '@local-plans/core/cities';

// The capital's own point is its old town, on the riverbank: half of that view would be the Chaco.
const MID_ASUNCION = {name: ASUNCION.name, lat: -25.295, lng: -57.595};

const isOldTown = ({homeLat, homeLng}) =>
  Math.hypot(homeLat - ASUNCION.lat, homeLng - ASUNCION.lng) < 0.01;

/** Where a user's maps open, as `{name, lat, lng}`: the home city, or Asunción if it has no point. */
export const homeOf = user =>
  user?.homeLat == null || isOldTown(user)
    ? MID_ASUNCION
    : {name: user.homeCity, lat: user.homeLat, lng: user.homeLng};
