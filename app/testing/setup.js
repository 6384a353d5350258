// Stands in for native code at the edge of each library, so that all of the app's own code runs.

process.env.EXPO_PUBLIC_SERVER_URL = 'https://api.plans.test';
process.env.EXPO_PUBLIC_LINK_DOMAIN = 'plans.test';

jest.mock('@notifee/react-native', () => {
  const mock = require('@notifee/react-native/jest-mock');
  // The library's mock says that every launch came from a notification, in a shape that it never has.
  mock.default.getInitialNotification.mockResolvedValue(null);
  return mock;
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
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

// These ship no mock that can be imported.
jest.mock('expo-image', () => ({Image: require('react-native').Image}));
jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  requestAuthorization: jest.fn(async () => 'granted'),
}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(async () => ({didCancel: true})),
}));
jest.mock('react-native-keychain', () => require('./fakeKeychain'));
jest.mock('react-native-maps', () => require('./fakeMaps'));
jest.mock('react-native-screens', () =>
  Object.create(jest.requireActual('react-native-screens'), {enableScreens: {value: jest.fn()}}),
);
jest.mock('socket.io-client', () => require('./fakeSocket'));
