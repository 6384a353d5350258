import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {findDevice} from './location';

const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const FOUND = {point: {lat: -25.3, lng: -57.6}};

beforeEach(() => {
  jest.clearAllMocks();
  Geolocation.getCurrentPosition.mockImplementation(found =>
    found({coords: {latitude: -25.3, longitude: -57.6}}),
  );
});
afterEach(() => jest.restoreAllMocks());

test('iOS asks for location while the app is in use', async () => {
  Geolocation.requestAuthorization.mockResolvedValueOnce('granted');
  expect(await findDevice()).toEqual(FOUND);
  expect(Geolocation.requestAuthorization).toHaveBeenCalledWith('whenInUse');
});

test.each(['denied', 'disabled', 'restricted'])('iOS reads no position when %s', async answer => {
  Geolocation.requestAuthorization.mockResolvedValueOnce(answer);
  expect(await findDevice()).toEqual({problem: 'denied'});
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

describe('Android', () => {
  function android({isAllowed = false, answers}) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isAllowed);
    return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue(answers);
  }

  test('an approximate location will do', async () => {
    const ask = android({answers: {[COARSE]: 'granted', [FINE]: 'denied'}});
    expect(await findDevice()).toEqual(FOUND);
    expect(ask).toHaveBeenCalledWith([COARSE, FINE]);
  });

  test('a refusal is denied', async () => {
    android({answers: {[COARSE]: 'never_ask_again', [FINE]: 'never_ask_again'}});
    expect(await findDevice()).toEqual({problem: 'denied'});
  });

  test('no dialog shows once it is allowed, nor for a quiet look', async () => {
    const ask = android({isAllowed: true});
    expect(await findDevice()).toEqual(FOUND);
    android({isAllowed: false});
    expect(await findDevice({quietly: true})).toEqual({problem: 'denied'});
    expect(ask).not.toHaveBeenCalled();
  });

  test('a timeout is not taken for a refusal', async () => {
    android({isAllowed: true});
    Geolocation.getCurrentPosition.mockImplementation((found, failed) => failed({code: 3}));
    expect(await findDevice()).toEqual({problem: 'unavailable'});
  });
});
