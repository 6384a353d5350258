// Web Mercator, as both maps draw it. A point is `{lat, lng}`; bounds are `[west, south, east, north]`.

export const CITY_ZOOM = 12;
export const SPOT_ZOOM = 15;
export const MIN_ZOOM = 3;
export const MAX_ZOOM = 18;

export const NO_INSET = {top: 0, bottom: 0};

const RADIAN = Math.PI / 180;

export const worldSize = zoom => 256 * 2 ** zoom;

/** The place of a point on the whole world's map at `zoom`, in screen points from its top left. */
export function project({lat, lng}, zoom) {
  const size = worldSize(zoom);
  return {
    x: (0.5 + lng / 360) * size,
    y: (0.5 - Math.asinh(Math.tan(lat * RADIAN)) / (2 * Math.PI)) * size,
  };
}

export function unproject({x, y}, zoom) {
  const size = worldSize(zoom);
  return {
    lat: Math.atan(Math.sinh((0.5 - y / size) * 2 * Math.PI)) / RADIAN,
    lng: (x / size - 0.5) * 360,
  };
}

export function boundsAround(center, zoom, width, height) {
  const {x, y} = project(center, zoom);
  const southWest = unproject({x: x - width / 2, y: y + height / 2}, zoom);
  const northEast = unproject({x: x + width / 2, y: y - height / 2}, zoom);
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

export const wrapLongitude = lng => lng - 360 * Math.round(lng / 360);

/** West may lie below -180 and east above 180, so that west is always the smaller. */
export function isWithin({lat, lng}, [west, south, east, north]) {
  const eastOfWest = (((lng - west) % 360) + 360) % 360;
  return lat >= south && lat <= north && eastOfWest <= east - west;
}

/** The bounds, grown on every side by `share` of their size. */
export function widen([west, south, east, north], share) {
  const [across, up] = [(east - west) * share, (north - south) * share];
  return [west - across, Math.max(south - up, -90), east + across, Math.min(north + up, 90)];
}
