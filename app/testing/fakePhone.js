// The native halves of the libraries whose own JavaScript runs in tests, checks and all.
import {NativeModules} from 'react-native';

const AUTHORIZATION = {undecided: -1, denied: 0, granted: 1};

/** What a test may set about the phone, and what the phone shows. Each test starts afresh. */
export const phone = {};

beforeEach(() => {
  Object.assign(phone, {
    /** The answer to a request for location: `granted`, or one of the system's refusals. */
    locationPermission: 'granted',
    /** `granted`, `denied`, or `undecided` until the app asks, which grants it. */
    notificationPermission: 'granted',
    /** Those that are showing, as Notifee hands them to the system. */
    notifications: [],
    /** The notification whose press launched the app. */
    launchedBy: null,
    /** The haptics played, as `{pattern, ...options}`. */
    haptics: [],
  });
});

const eventSource = {addListener() {}, removeListeners() {}};
const picker = () => ({open: jest.fn(), dismiss: jest.fn()});

const getNotificationSettings = async () => ({
  authorizationStatus: AUTHORIZATION[phone.notificationPermission],
});

Object.assign(NativeModules, {
  NotifeeApiModule: {
    ...eventSource,
    getNotificationSettings,
    requestPermission() {
      if (phone.notificationPermission === 'undecided') phone.notificationPermission = 'granted';
      return getNotificationSettings();
    },
    createChannel: jest.fn(async () => {}),
    async displayNotification(notification) {
      const others = phone.notifications.filter(({id}) => id !== notification.id);
      phone.notifications = [...others, notification];
    },
    async cancelAllNotifications() {
      phone.notifications = [];
    },
    getInitialNotification: async () => phone.launchedBy && {notification: phone.launchedBy},
  },

  PermissionsAndroid: {
    checkPermission: async () => phone.locationPermission === 'granted',
    requestMultiplePermissions: async names =>
      Object.fromEntries(names.map(name => [name, phone.locationPermission])),
  },
  RNFusedLocation: {
    ...eventSource,
    requestAuthorization: async () => phone.locationPermission,
  },

  RNHapticFeedback: {trigger: (pattern, options) => phone.haptics.push({pattern, ...options})},

  RNCDatePicker: picker(),
  RNCTimePicker: picker(),
  RNCMaterialDatePicker: picker(),
  RNCMaterialTimePicker: picker(),
});
