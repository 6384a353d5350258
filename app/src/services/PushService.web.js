import {addHandler, deviceToken, forgetDevice, reportMessage, toastMessage} from './pushInbox';

const showing = new Set();

function raise(message) {
  const {id, title, body} = message;
  // The tag makes one notification of those that several tabs raise.
  const notification = new Notification(title, {body, tag: id, icon: '/apple-touch-icon.png'});
  showing.add(notification);
  notification.onclose = () => showing.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    reportMessage(message, {isOpened: true});
  };
}

export const PushService = {
  async register() {
    await window.Notification?.requestPermission();
    return deviceToken();
  },

  onMessage: addHandler,

  async unregister() {
    showing.forEach(notification => notification.close());
    await forgetDevice();
  },

  async deliver(message) {
    reportMessage(message, {isOpened: false});
    try {
      if (window.Notification?.permission === 'granted') raise(message);
    } catch {
      // Chrome on Android lets only service workers raise them, which leaves the toast.
    }
    toastMessage(message);
  },
};
