import fc from 'fast-check';
import {boundsAround, project} from '../../components/map/geometry';
import {centerToReveal, frameNearest} from './framing';
import {groupPlans} from './groupPlans';

const SEEDED = {seed: 1};
const near = middle => fc.integer({min: -3000, max: 3000}).map(step => middle + step / 10_000);
const point = fc.record({lat: near(-25.3), lng: near(-57.6)});
const points = fc.array(point, {minLength: 1, maxLength: 80, size: 'max'});
const zooms = fc.integer({min: 3, max: 18});
const viewAt = (center, zoom) => ({center, zoom, bounds: boundsAround(center, zoom, 390, 700)});

test('every plan is under exactly one pin, in start order, and no pin covers another', () => {
  fc.assert(
    fc.property(points, zooms, (spots, zoom) => {
      const plans = spots.map((spot, order) => ({...spot, order}));
      const groups = groupPlans(plans, zoom);
      const inOrder = list => [...list].sort((a, b) => a.order - b.order);
      expect(inOrder(groups.flat())).toEqual(plans);
      expect(groups.map(inOrder)).toEqual(groups);

      const pins = groups.map(([first]) => project(first, zoom));
      const gaps = pins.flatMap((a, index) =>
        pins.slice(0, index).map(b => Math.hypot(a.x - b.x, a.y - b.y)),
      );
      expect(Math.min(...gaps)).toBeGreaterThan(44);
    }),
    SEEDED,
  );
});

const covers = fc.record({
  top: fc.integer({min: 0, max: 100}),
  right: fc.integer({min: 0, max: 60}),
  bottom: fc.integer({min: 0, max: 450}),
});

/** Whether a whole pin at `spot` shows in a view of 390 by 700. */
function isClear(spot, {center, zoom}, {top, right, bottom}) {
  const [at, middle] = [project(spot, zoom), project(center, zoom)];
  const [x, y] = [195 + at.x - middle.x, 350 + at.y - middle.y];
  return Math.min(x, 390 - right - x, y - top, 700 - bottom - y) >= 28;
}

test('one move brings a pin clear of its card, the buttons and the notes', () => {
  fc.assert(
    fc.property(point, point, zooms, covers, (pin, from, zoom, covered) => {
      const view = viewAt(centerToReveal(pin, viewAt(from, zoom), covered) ?? from, zoom);
      expect(isClear(pin, view, covered)).toBe(true);
      expect(centerToReveal(pin, view, covered)).toBeNull();
    }),
    SEEDED,
  );
});

test("showing the nearest plans leaves none of one town's covered", () => {
  const inTown = ({lat, lng}) => ({lat: -25.3 + (lat + 25.3) / 10, lng: -57.6 + (lng + 57.6) / 10});
  fc.assert(
    fc.property(points, zooms, covers, (spots, zoom, covered) => {
      const plans = spots.map(inTown);
      const farther = {lat: -34.6, lng: -58.4};
      const frame = frameNearest(
        [farther, ...plans],
        viewAt({lat: 40.4, lng: -3.7}, zoom),
        covered,
      );
      expect(plans.filter(plan => !isClear(plan, frame, covered))).toEqual([]);
    }),
    SEEDED,
  );
});
