import {ASUNCION} from '@local-plans/core/cities';

/** Where a user's maps open, as `{name, lat, lng}`: the home city, or Asunción if it has no point. */
export const homeOf = user =>
  user?.homeLat == null ? ASUNCION : {name: user.homeCity, lat: user.homeLat, lng: user.homeLng};
