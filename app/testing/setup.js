// Stands in for native code at the edge of each library, so that all of the app's own code runs.
// The libraries of fakePhone.js run whole, down to their native modules.
import './fakePhone';

// React Native sets this at launch, and React Navigation times its effects by it.
global.navigator = {product: 'ReactNative'};

process.env.EXPO_PUBLIC_SERVER_URL = 'https://api.plans.test';
process.env.EXPO_PUBLIC_LINK_DOMAIN = 'plans.test';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's own mock never reports a dismissal.
jest.mock('react-native/Libraries/Modal/Modal', () => require('./fakeModal'));

// The real library, with a way for a test to give the device's position.
jest.mock('react-native-geolocation-service', () => {
  const {default: real} = jest.requireActual('react-native-geolocation-service');
  return {...real, getCurrentPosition: jest.fn()};
});

// These ship no mock that can be imported.
jest.mock('expo-image', () => ({Image: require('react-native').Image}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(async () => ({didCancel: true})),
}));
jest.mock('react-native-keychain', () => require('./fakeKeychain'));
jest.mock('react-native-maps', () => require('./fakeMaps'));
jest.mock('react-native-screens', () =>
  Object.create(jest.requireActual('react-native-screens'), {enableScreens: {value: jest.fn()}}),
);
jest.mock('socket.io-client', () => require('./fakeSocket'));
