import fc from 'fast-check';
import {boundsAround, project} from '../geometry';
import {placeLabels} from './placeLabels';

const ASUNCION = {lat: -25.29, lng: -57.6};
const viewAt = zoom => ({zoom, bounds: boundsAround(ASUNCION, zoom, 800, 1600)});
const namesAt = zoom => placeLabels(viewAt(zoom), []).map(({text}) => text.replaceAll('\n', ' '));

test('large cities are named from afar, and venues only close up', () => {
  expect(namesAt(6)).toEqual(expect.arrayContaining(['Asunción', 'Ciudad del Este']));
  expect(namesAt(10)).not.toContain('Parque de la Salud');
  expect(namesAt(12)).toContain('Parque de la Salud');
});

test('no label touches another, or a pin', () => {
  const near = middle => fc.integer({min: -800, max: 800}).map(step => middle + step / 10_000);
  const pins = fc.array(fc.record({lat: near(ASUNCION.lat), lng: near(ASUNCION.lng)}));
  const overlap = (a, b) =>
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
    Math.abs(a.y - b.y) < (a.height + b.height) / 2;

  fc.assert(
    fc.property(fc.integer({min: 3, max: 18}), pins, (zoom, spots) => {
      const taken = spots.map(spot => ({...project(spot, zoom), width: 44, height: 44}));
      for (const {offset, width, height, ...label} of placeLabels(viewAt(zoom), spots)) {
        const {x, y} = project(label, zoom);
        const box = {x: x + offset[0], y: y + offset[1], width, height};
        expect(taken.filter(other => overlap(box, other))).toEqual([]);
        taken.push(box);
      }
    }),
    {seed: 1},
  );
});
