// Where to move the map. A view is what MapCanvas reports: `{center, zoom, bounds}`.
import {CITY_ZOOM, project, unproject} from '../../components/map/geometry';

const PIN_ROOM = 36;
// In screen points at city zoom, where it is about 10 km.
const NEARBY = 300;

function cornersOf({bounds: [west, south, east, north], zoom}) {
  return [project({lat: north, lng: west}, zoom), project({lat: south, lng: east}, zoom)];
}

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** The nearest plan and those around it, as the `{center, zoom}` that shows them all. */
export function frameNearest(plans, view) {
  const from = project(view.center, CITY_ZOOM);
  const spots = plans.map(plan => project(plan, CITY_ZOOM));
  const nearest = spots.reduce((a, b) => (distance(b, from) < distance(a, from) ? b : a));
  const around = spots.filter(spot => distance(spot, nearest) <= NEARBY);

  const [topLeft, bottomRight] = cornersOf(view);
  const [x, y] = ['x', 'y'].map(axis => {
    const values = around.map(spot => spot[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    const room = Math.max(bottomRight[axis] - topLeft[axis] - 2 * PIN_ROOM, PIN_ROOM);
    return {middle: (least + most) / 2, scale: room / (most - least)};
  });
  return {
    center: unproject({x: x.middle, y: y.middle}, CITY_ZOOM),
    zoom: CITY_ZOOM + Math.floor(Math.log2(Math.min(x.scale, y.scale, 1))),
  };
}

/** The centre that brings `point` into view above a card `covered` high, or null if it is there. */
export function centerToReveal(point, view, covered) {
  const [topLeft, bottomRight] = cornersOf(view);
  const {x, y} = project(point, view.zoom);
  // On a very short screen the lower edge wins, since that is the card's.
  const excess = (value, least, most) =>
    value - Math.min(Math.max(value, least + PIN_ROOM), most - PIN_ROOM);
  const across = excess(x, topLeft.x, bottomRight.x);
  const down = excess(y, topLeft.y, bottomRight.y - covered);
  if (Math.hypot(across, down) < 2) return null;
  const middle = axis => (topLeft[axis] + bottomRight[axis]) / 2;
  return unproject({x: middle('x') + across, y: middle('y') + down}, view.zoom);
}
