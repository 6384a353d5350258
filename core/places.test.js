import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {isSameName, isSamePlace, metresBetween} from './places.js';

const CORRECTED = [
  ['parque ñu guazú', 'Parque Nu Guasu'],
  ['Plaza Itala', 'Plaza Italia'],
  ['Palza Uruguya', 'Plaza Uruguaya'],
  ['Shoping de Sol', 'Shopping del Sol'],
  ['Cancha1', 'Cancha 1.'],
  ['Canha 12', 'Cancha 12'],
  ['Club Olimpia', 'Club Olimpia ⚽'],
];
const DIFFERENT = [
  ['Cancha 1', 'Cancha 2'],
  ['Cancha 1', 'Cancha 12'],
  ['Cancha', 'Cancha 2'],
  ['Cancha A', 'Cancha B'],
  ['Sala II', 'Sala III'],
  ['Portón Este', 'Portón Oeste'],
  ['Bar Sur', 'Bar Sol'],
  ['Casa de Carlos', 'Casa de Marcos'],
  ['Plaza Italia', 'Plaza Uruguaya'],
  ['Plza Itlia Nrte', 'Plaza Italia Norte'],
  ['⚽', '🍕'],
  ['', 'A'],
];

test('a corrected name is the same name, and another place’s is not', () => {
  for (const [a, b] of CORRECTED) assert.ok(isSameName(a, b), `${a}, ${b}`);
  for (const [a, b] of DIFFERENT) assert.ok(!isSameName(a, b), `${a}, ${b}`);
});

test('the order of two names makes no difference', () => {
  const name = fc.string({unit: fc.constantFrom(...'aabi1 .'), maxLength: 9});
  fc.assert(
    fc.property(name, name, (a, b) => isSameName(a, a) && isSameName(a, b) === isSameName(b, a)),
    {seed: 1, numRuns: 3000},
  );
});

test('a degree of latitude is 111 km, and the antimeridian is no gap', () => {
  assert.equal(Math.round(metresBetween({lat: -25, lng: -57}, {lat: -26, lng: -57}) / 1000), 111);
  assert.equal(Math.round(metresBetween({lat: 60, lng: 179.9999}, {lat: 60, lng: -179.9999})), 11);
});

test('a nudged pin or a mended letter is the same place, and the next block is not', () => {
  const place = {placeName: 'Plaza Italia', lat: -25.288, lng: -57.64};
  assert.ok(isSamePlace(place, {...place, lat: -25.2883, placeName: 'plaza italya'}));
  assert.ok(!isSamePlace(place, {...place, lng: -57.641}));
  assert.ok(!isSamePlace(place, {...place, placeName: 'Plaza de Armas'}));
});
