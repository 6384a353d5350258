import {Platform} from 'react-native';

/** This app's page in the phone's store. Apple's is known only once the build is given its id. */
export function storePageUrl() {
  if (Platform.OS === 'android') {
    return 'https://play.google.com/store/apps/details?id=app.localplans';
  }
  const id = process.env.EXPO_PUBLIC_APP_STORE_ID?.match(/\d{6,}/)?.[0];
  return id && `https://apps.apple.com/app/id${id}`;
}
