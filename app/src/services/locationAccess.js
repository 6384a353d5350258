import {Linking, PermissionsAndroid, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';

const {ACCESS_COARSE_LOCATION: COARSE, ACCESS_FINE_LOCATION: FINE} = PermissionsAndroid.PERMISSIONS;

export const geolocation = Geolocation;

export async function askForLocation() {
  if (Platform.OS === 'ios') {
    return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
  }
  // An approximate location will do, and asking again would press for the precise one.
  if (await PermissionsAndroid.check(COARSE)) return true;
  const answers = await PermissionsAndroid.requestMultiple([COARSE, FINE]);
  return answers[COARSE] === PermissionsAndroid.RESULTS.GRANTED;
}

/** For after a refusal. iOS does not ask twice, so its request only reports the setting. */
export const mayUseLocation = () =>
  Platform.OS === 'ios' ? askForLocation() : PermissionsAndroid.check(COARSE);

export const openLocationSettings = () => Linking.openSettings();
