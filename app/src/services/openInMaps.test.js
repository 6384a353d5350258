import {Linking, Platform} from 'react-native';
import {openInMaps} from './openInMaps';

const SPOT = {lat: -25.27, lng: -57.54, placeName: 'Ñu Guasu (A&B) #2'};
const LABEL = '%C3%91u%20Guasu%20%28A%26B%29%20%232';

async function urlOpenedOn(system, spot) {
  jest.replaceProperty(Platform, 'OS', system);
  await openInMaps(spot);
  return Linking.openURL.mock.lastCall[0];
}

test.each([
  ['ios', `maps://?ll=-25.270000,-57.540000&q=${LABEL}`],
  ['android', `geo:-25.270000,-57.540000?q=-25.270000,-57.540000(${LABEL})`],
])('%s gets its own kind of link, in which the name stays text', async (system, url) => {
  expect(await urlOpenedOn(system, SPOT)).toBe(url);
});

test('a coordinate near zero is not written with an exponent', async () => {
  expect(await urlOpenedOn('android', {...SPOT, lat: 1e-7})).toMatch(/^geo:0\.000000,/);
});

test('it rejects where there is no map app', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('no map app'));
  await expect(openInMaps(SPOT)).rejects.toThrow('no map app');
});
