// What PushService is on every platform, around the notifications that each raises its own way.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {newClientId} from '../utils/newClientId';
import {toast} from './toasts';

const TOKEN_KEY = 'local-plans:push-token';

const handlers = new Set();
const openedIds = new Set();
let unheard = null;

export function reportMessage(message, {isOpened}) {
  if (isOpened) {
    // A phone can report one press twice: as an event, and as what launched the app.
    if (openedIds.has(message.id)) return;
    openedIds.add(message.id);
    if (!handlers.size) unheard = message;
  }
  handlers.forEach(handler => handler(message, {isOpened}));
}

/** A press that came before anyone was listening goes to the first handler. */
export function addHandler(handler) {
  handlers.add(handler);
  if (unheard) handler(unheard, {isOpened: true});
  unheard = null;
  return () => handlers.delete(handler);
}

export const toastMessage = message =>
  toast('info', `${message.title}: ${message.body}`, () =>
    reportMessage(message, {isOpened: true}),
  );

/** With no push vendor to issue a token, the device names itself. */
export async function deviceToken() {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? newClientId();
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

export function forgetDevice() {
  unheard = null;
  return AsyncStorage.removeItem(TOKEN_KEY);
}
