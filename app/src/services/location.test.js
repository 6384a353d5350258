import {NativeModules, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {phone} from '../../testing/fakePhone';
import {testOn} from '../../testing/testOn';
import {findDevice} from './location';

const {PositionError} = jest.requireActual('react-native-geolocation-service');
const {PermissionsAndroid, RNFusedLocation} = NativeModules;

const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const FOUND = {point: {lat: -25.3, lng: -57.6}};
const REFUSALS = Platform.select({
  android: ['denied', 'never_ask_again'],
  ios: ['denied', 'disabled', 'restricted'],
});

beforeEach(() => {
  Geolocation.getCurrentPosition
    .mockReset()
    .mockImplementation(found => found({coords: {latitude: -25.3, longitude: -57.6}}));
});
afterEach(() => jest.restoreAllMocks());

test.each(REFUSALS)('no position is read when the answer is %s', async answer => {
  phone.locationPermission = answer;
  expect(await findDevice()).toEqual({problem: 'denied'});
  expect(await findDevice({quietly: true})).toEqual({problem: 'denied'});
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test.each([
  ['PERMISSION_DENIED', 'denied'],
  ['POSITION_UNAVAILABLE', 'unavailable'],
  ['TIMEOUT', 'unavailable'],
])("the library's %s is %s", async (error, problem) => {
  Geolocation.getCurrentPosition.mockImplementation((found, failed) =>
    failed({code: PositionError[error]}),
  );
  expect(await findDevice()).toEqual({problem});
});

test('a quiet look does not offer to turn location on, and no look waits for ever', async () => {
  expect(await findDevice({quietly: true})).toEqual(FOUND);
  expect(await findDevice()).toEqual(FOUND);
  expect(Geolocation.getCurrentPosition.mock.calls.map(([, , options]) => options)).toMatchObject([
    {showLocationDialog: false, timeout: expect.any(Number)},
    {showLocationDialog: true, timeout: expect.any(Number)},
  ]);
});

testOn('ios', 'it asks for location only while the app is in use', async () => {
  const ask = jest.spyOn(RNFusedLocation, 'requestAuthorization');
  await findDevice();
  expect(ask.mock.calls).toEqual([['whenInUse']]);
});

testOn('android', 'an approximate location will do, and is not asked for again', async () => {
  let answers = {};
  jest
    .spyOn(PermissionsAndroid, 'checkPermission')
    .mockImplementation(async name => answers[name] === 'granted');
  const ask = jest
    .spyOn(PermissionsAndroid, 'requestMultiplePermissions')
    .mockImplementation(async () => (answers = {[COARSE]: 'granted', [FINE]: 'denied'}));

  expect(await findDevice()).toEqual(FOUND);
  expect(await findDevice()).toEqual(FOUND);
  expect(await findDevice({quietly: true})).toEqual(FOUND);
  expect(ask.mock.calls).toEqual([[[COARSE, FINE]]]);
});

testOn('android', 'a quiet look never asks for permission', async () => {
  phone.locationPermission = 'denied';
  const ask = jest.spyOn(PermissionsAndroid, 'requestMultiplePermissions');
  await findDevice({quietly: true});
  expect(ask).not.toHaveBeenCalled();
});
