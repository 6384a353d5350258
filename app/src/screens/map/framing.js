// Where to move the map. A view is what MapCanvas reports: `{center, zoom, bounds}`. `covered` is
// `{top, right, bottom}`: how many screen points of the view lie under notes, buttons and cards.
import {CITY_ZOOM, project, unproject} from '../../components/map/geometry';

const PIN_ROOM = 36;
// In screen points at city zoom, where it is about 10 km.
const NEARBY = 300;

/** Where a pin can stand with nothing over it, in screen points from the view's `middle`. */
function clearArea({bounds: [west, south, east, north], zoom}, covered) {
  const topLeft = project({lat: north, lng: west}, zoom);
  const bottomRight = project({lat: south, lng: east}, zoom);
  const middle = {x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2};
  const [across, down] = ['x', 'y'].map(axis => bottomRight[axis] - middle[axis] - PIN_ROOM);
  return {
    middle,
    x: [-across, across - covered.right],
    y: [covered.top - down, down - covered.bottom],
  };
}

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** The `{center, zoom}` that shows the nearest plan and those around it, with none covered. */
export function frameNearest(plans, view, covered) {
  const from = project(view.center, CITY_ZOOM);
  const spots = plans.map(plan => project(plan, CITY_ZOOM));
  const nearest = spots.reduce((a, b) => (distance(b, from) < distance(a, from) ? b : a));
  const around = spots.filter(spot => distance(spot, nearest) <= NEARBY);

  const area = clearArea(view, covered);
  const [x, y] = ['x', 'y'].map(axis => {
    const values = around.map(spot => spot[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    const [start, end] = area[axis];
    return {
      scale: Math.max(end - start, PIN_ROOM) / (most - least),
      centerAt: scale => (least + most) / 2 - (start + end) / 2 / scale,
    };
  });
  const steps = Math.floor(Math.log2(Math.min(x.scale, y.scale, 1)));
  return {
    center: unproject({x: x.centerAt(2 ** steps), y: y.centerAt(2 ** steps)}, CITY_ZOOM),
    zoom: CITY_ZOOM + steps,
  };
}

/** The centre that brings `point` out from under whatever covers it, or null if nothing does. */
export function centerToReveal(point, view, covered) {
  const {middle, ...area} = clearArea(view, covered);
  const spot = project(point, view.zoom);
  const [across, down] = ['x', 'y'].map(axis => {
    const [start, end] = area[axis];
    const offset = spot[axis] - middle[axis];
    // On a screen too short for both edges, the pin keeps clear of the card below it.
    return offset - Math.min(Math.max(offset, start), end);
  });
  if (Math.hypot(across, down) < 2) return null;
  return unproject({x: middle.x + across, y: middle.y + down}, view.zoom);
}
