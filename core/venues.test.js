import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CITIES} from './cities.js';
import {VENUES} from './venues.js';

test('every venue has a name of its own and lies within 10 km of its city', () => {
  assert.ok(VENUES.length >= 36);
  assert.equal(new Set(VENUES.map(venue => venue.name)).size, VENUES.length);
  for (const venue of VENUES) {
    const city = CITIES.find(({name}) => name === venue.city);
    assert.ok(Math.hypot(city.lat - venue.lat, city.lng - venue.lng) < 0.09, venue.name);
  }
});
