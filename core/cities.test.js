import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ASUNCION, CITIES, citiesMeant, findCities} from './cities.js';

const namesFor = (query, limit) => findCities(query, limit).map(city => city.name);

test('the list has at least 150 different cities, all within Paraguay, the capital first', () => {
  assert.ok(CITIES.length >= 150);
  assert.equal(CITIES[0], ASUNCION);
  assert.equal(new Set(CITIES.map(city => city.name + city.department)).size, CITIES.length);
  assert.equal(new Set(CITIES.map(city => city.department)).size, 18);
  for (const {name, lat, lng} of CITIES) {
    assert.ok(lat > -27.7 && lat < -19.2 && lng > -62.7 && lng < -54.2, name);
  }
});

test('no two cities are within 2 km of each other', () => {
  for (const [index, a] of CITIES.entries()) {
    for (const b of CITIES.slice(index + 1)) {
      assert.ok(Math.hypot(a.lat - b.lat, a.lng - b.lng) > 0.018, `${a.name} and ${b.name}`);
    }
  }
});

for (const [typed, first] of [
  ['nem', 'Ñemby'],
  ['asuncion', 'Asunción'],
  ['  ASUNCIÓN ', 'Asunción'],
  ['Asunción, Paraguay', 'Asunción'],
  ['luq', 'Luque'],
  ['hernan', 'Hernandarias'],
  ['este', 'Ciudad del Este'],
  ['cde', 'Ciudad del Este'],
  ['mora fernando', 'Fernando de la Mora'],
  ['ita', 'Itá'],
  ['minga guasu', 'Minga Guazú'],
  ['oleary', "Juan Emilio O'Leary"],
]) {
  test(`"${typed}" finds ${first} first`, () => assert.equal(namesFor(typed)[0], first));
}

test('the start of a name beats the start of a later word, even of a larger city', () => {
  const names = namesFor('ju', 20);
  assert.ok(names.indexOf('Julián Augusto Saldívar') < names.indexOf('Pedro Juan Caballero'));
});

test('the department tells two cities of one name apart', () => {
  assert.equal(findCities('bella vista').length, 2);
  assert.deepEqual(
    findCities('bella vista itapua').map(city => city.department),
    ['Itapúa'],
  );
});

test('an empty search suggests the largest cities, and a foreign one finds nothing', () => {
  assert.deepEqual(namesFor('', 3), ['Asunción', 'Ciudad del Este', 'Luque']);
  assert.deepEqual(namesFor('Buenos Aires'), []);
  assert.deepEqual(namesFor('???'), []);
});

test('a city is understood as people write it, and a doubt or a city abroad is not guessed', () => {
  const meant = text => citiesMeant(text).map(({name}) => name);
  const clear = {
    'Ciudad del Este, Paraguay': 'Ciudad del Este',
    'San Lorenzo, Central': 'San Lorenzo',
    CDE: 'Ciudad del Este',
    Encar: 'Encarnación',
    'Fdo de la Mora': 'Fernando de la Mora',
    'Cnel. Oviedo': 'Coronel Oviedo',
    'asuncion - py': 'Asunción',
  };
  for (const [typed, name] of Object.entries(clear)) assert.deepEqual(meant(typed), [name], typed);
  assert.ok(meant('San').length > 1);
  for (const abroad of ['Madrid', 'San Lorenzo, Argentina', 'Buenos Aires', 'NY', '...']) {
    assert.deepEqual(meant(abroad), [], abroad);
  }
  for (const city of CITIES)
    assert.deepEqual(citiesMeant(`${city.name}, ${city.department}`), [city]);
});
