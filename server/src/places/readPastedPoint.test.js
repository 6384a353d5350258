import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {readPastedPoint} from './readPastedPoint.js';

const POINT = {lat: -25.2985, lng: -57.5712};
const SEEDED = {seed: 1, numRuns: 500};

const COORDINATES = [
  '-25.2985, -57.5712',
  '-25.2985 -57.5712',
  '(−25.2985;−57.5712)',
  '-25,2985, -57,5712',
  '-25,2985,-57,5712',
  '-57.5712, -25.2985',
  '25.2985° S, 57.5712° W',
  '25,29850° S, 57,57120° O',
  's 25.2985 o 57.5712',
  `25°17'54.60"S 57°34'16.32"W`,
  '25º 17’ 54,60” S, 57º 34’ 16,32” O',
  `S25°17.910' W57°34.272'`,
  'Latitud: -25.2985 Longitud: -57.5712',
  'Cancha 2, Gs. 25.500 -25.2985, -57.5712 o en la otra',
  'Nos vemos en la cancha 5 -25.2985, -57.5712.',
];

const LINKS = [
  'geo:-25.2985,-57.5712;u=35',
  'geo:0,0?q=-25.2985,-57.5712(Cancha)',
  'https://maps.google.com/?q=-25.2985,-57.5712',
  'maps.google.com/?q=loc:-25.2985,+-57.5712',
  '[15/6 20:31] Óscar: ubicación: https://maps.google.com/maps?q=-25.2985%2C-57.5712&z=17&hl=es',
  'Es acá (https://www.google.com/maps/search/?api=1&query=-25.2985,-57.5712). ¡Vengan!',
  'https://www.google.com/maps/search/-25.2985,+-57.5712?entry=tts',
  'https://www.google.com/maps/place/100%+Fit/@-25.31,-57.6,15z/data=!4m6!8m2!3d-25.2985!4d-57.5712!16s',
  `https://www.google.com.py/maps/place/25%C2%B017'54.60%22S+57%C2%B034'16.32%22W/@-25.31,-57.6,15z`,
  'https://www.google.com/maps/dir/-25.1111,-57.1111/-25.2985,-57.5712/@-25.2,-57.3,12z',
  'https://www.google.com/maps/dir/-25.1111,-57.1111/Club/@-25.2,-57.3,12z/data=!2m2!1d-57.5712!2d-25.2985',
  'https://www.google.com/maps/dir/?api=1&origin=-25.1111,-57.1111&destination=-25.2985,-57.5712',
  'https://maps.apple.com/?ll=-25.2985,-57.5712&q=Cancha%205',
  'https://maps.apple.com/place?coordinate=-25.2985%2C-57.5712&name=Cancha',
  'https://waze.com/ul?ll=-25.2985%2C-57.5712&navigate=yes',
  'https://www.waze.com/live-map/directions?from=ll.-25.1%2C-57.1&to=ll.-25.2985%2C-57.5712',
  'https://www.openstreetmap.org/?mlat=-25.2985&mlon=-57.5712#map=15/-25.31/-57.6',
  'https://maps.app.goo.gl/Ab12Cd34 -25.2985, -57.5712',
];

test('coordinates and map links give their point, inside a sentence too', () => {
  for (const text of [...COORDINATES, ...LINKS]) {
    assert.deepEqual({text, ...readPastedPoint(text)}, {text, ...POINT});
  }
});

test('the middle of a map with nothing marked is approximate', () => {
  for (const link of [
    'https://www.google.com/maps/@-25.2985,-57.5712,15z',
    'https://www.openstreetmap.org/way/1#map=17/-25.2985/-57.5712',
    'https://www.bing.com/maps?cp=-25.2985~-57.5712',
  ]) {
    assert.deepEqual(readPastedPoint(link), {...POINT, approximate: true}, link);
  }
});

test('a link that holds no point is refused', () => {
  for (const text of [
    'Cancha del barrio https://maps.app.goo.gl/Ab12Cd34?g_st=iw',
    'goo.gl/maps/Ab12Cd34',
    'https://maps.apple/p/Ab12Cd34',
    'https://maps.google.com/?saddr=-25.1111,-57.1111&daddr=Cancha',
    'https://maps.google.com/?q=-95.2985,-57.5712',
    'geo:0,0?q=Cancha',
    'https://[',
  ]) {
    assert.throws(() => readPastedPoint(text), {code: 'link_without_point'}, text);
  }
});

test('names, prices and hours are no point', () => {
  for (const text of [
    'Mercado 4',
    'Ruta 2 km 25',
    '25.500, 30.500',
    '20.30 21.45',
    '14 de Mayo 15',
  ]) {
    assert.equal(readPastedPoint(text), null, text);
  }
});

test('a point in Paraguay survives with any number of decimals', () => {
  const degrees = whole => fc.stringMatching(/^\d{0,5}[1-9]$/).map(rest => `${whole}.${rest}`);
  const survives = fc.property(degrees(-25), degrees(-57), (lat, lng) => {
    const pair = `${lat}, ${lng}`;
    for (const text of [pair, pair.replaceAll('.', ','), `geo:${lat},${lng}`]) {
      assert.deepEqual(readPastedPoint(text), {lat: Number(lat), lng: Number(lng)});
    }
  });
  fc.assert(survives, SEEDED);
});

test('points abroad are read too', () => {
  assert.deepEqual(readPastedPoint('48.8584, 2.2945'), {lat: 48.8584, lng: 2.2945});
  assert.deepEqual(readPastedPoint('-0.1807, -78.4678'), {lat: -0.1807, lng: -78.4678});
  assert.deepEqual(readPastedPoint('geo:35.7,139'), {lat: 35.7, lng: 139});
});

test('any text gives a point on the globe, nothing, or the refusal', () => {
  const piece = fc.constantFrom(
    ...`geo: https://a.com/ ?q= @ % -25.2985 190.1234 ° ' " S W , /`.split(' '),
    ' ',
  );
  const answers = fc.property(fc.array(piece, {maxLength: 12, size: 'max'}), pieces => {
    try {
      const point = readPastedPoint(pieces.join(''));
      return !point || (Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180);
    } catch (error) {
      return error.code === 'link_without_point';
    }
  });
  fc.assert(answers, SEEDED);
});
