// Notifications that the device raises itself. A message is `{id, title, body, data}`.
import notifee, {AndroidImportance, AuthorizationStatus, EventType} from '@notifee/react-native';
import {t} from 'i18next';
import {Platform} from 'react-native';
import {colors} from '../theme';
import {addHandler, deviceToken, forgetDevice, reportMessage, toastMessage} from './pushInbox';

const asHtml = text => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
const asText = html => html.replaceAll('&lt;', '<').replaceAll('&amp;', '&');

/** Android holds a notification's words as HTML. */
const convertWords = ({id, title, body, data}, convert) =>
  Platform.OS === 'android'
    ? {id, title: convert(title), body: convert(body), data}
    : {id, title, body, data};

const reportPress = notification =>
  reportMessage(convertWords(notification, asText), {isOpened: true});

async function onEvent({type, detail}) {
  if (type === EventType.PRESS) reportPress(detail.notification);
}

notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(onEvent);

async function isAllowed() {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export const PushService = {
  /** Asks for permission, and gives this device's token. */
  async register() {
    await notifee.requestPermission();
    return deviceToken();
  },

  /**
   * Calls `handler(message, {isOpened})` when a message arrives, and again if it is pressed, also
   * where that press launched the app. Gives the function that stops it.
   */
  onMessage(handler) {
    notifee.getInitialNotification().then(launch => launch && reportPress(launch.notification));
    return addHandler(handler);
  },

  /** Takes away the token, and every notification that is still showing. */
  async unregister() {
    await Promise.all([notifee.cancelAllNotifications(), forgetDevice()]);
  },

  /** Does a push vendor's part. Without permission the message is a toast. */
  async deliver(message) {
    reportMessage(message, {isOpened: false});
    if (!(await isAllowed())) return toastMessage(message);
    const channelId = await notifee.createChannel({
      id: 'notices',
      name: t('notices.channel'),
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      ...convertWords(message, asHtml),
      android: {
        channelId,
        smallIcon: 'ic_notification',
        color: colors.primary,
        pressAction: {id: 'default'},
      },
    });
  },
};
