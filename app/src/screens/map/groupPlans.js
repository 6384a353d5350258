import Supercluster from 'supercluster';
import {worldSize} from '../../components/map/geometry';
import {sizes, space} from '../../theme';

const WORLD = [-180, -90, 180, 90];

/**
 * The plans in groups that are too close to tell apart at `zoom`, each in the order given. A group's
 * pin goes on its first plan, and those are always more than a pin's width apart.
 */
export function groupPlans(plans, zoom) {
  const index = new Supercluster({
    minZoom: zoom,
    maxZoom: zoom,
    extent: worldSize(0),
    radius: sizes.touch + space.ms,
  }).load(
    plans.map(({lat, lng}, order) => ({properties: {order}, geometry: {coordinates: [lng, lat]}})),
  );

  return index
    .getClusters(WORLD, zoom)
    .map(point => (point.properties.cluster ? index.getLeaves(point.id, Infinity) : [point]))
    .map(points => points.map(point => point.properties.order).sort((a, b) => a - b))
    .sort(([a], [b]) => a - b)
    .map(orders => orders.map(order => plans[order]));
}
