import {NativeModules} from 'react-native';
import {testOn} from '../../testing/testOn';
import {openInMaps} from './openInMaps';

jest.unmock('react-native/Libraries/Linking/Linking');

const SPOT = {lat: -25.27, lng: -57.54, placeName: 'Ñu Guasu (A&B) #2, 100% +1'};

const system = {openURL: jest.fn(async () => {}), addListener() {}, removeListeners() {}};
Object.assign(NativeModules, {IntentAndroid: system, LinkingManager: system});

async function urlOpenedFor(spot) {
  await openInMaps(spot);
  return system.openURL.mock.lastCall[0];
}

testOn('ios', "Apple's map app can read the spot and its whole name", async () => {
  const {protocol, searchParams} = new URL(await urlOpenedFor(SPOT));
  expect(protocol).toBe('maps:');
  expect(Object.fromEntries(searchParams)).toEqual({
    ll: '-25.270000,-57.540000',
    q: SPOT.placeName,
  });
});

testOn('android', 'a map app can read the spot, and its whole name between brackets', async () => {
  const {protocol, pathname, search} = new URL(await urlOpenedFor(SPOT));
  const [, marker, label] = search.match(/^\?q=([^(]+)\(([^()&]+)\)$/);
  expect(`${protocol}${pathname}`).toBe('geo:-25.270000,-57.540000');
  expect(marker).toBe(pathname);
  expect(decodeURIComponent(label)).toBe(SPOT.placeName);
});

test('a coordinate near zero is not written with an exponent', async () => {
  expect(await urlOpenedFor({...SPOT, lat: 1e-7, lng: 2e-7})).toContain('=0.000000,0.000000');
});

test('the caller hears when the system has no map app', async () => {
  system.openURL.mockRejectedValueOnce(new Error('no map app'));
  await expect(openInMaps(SPOT)).rejects.toThrow('no map app');
});
