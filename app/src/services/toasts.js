import {SECOND} from '@local-plans/core/time';
import i18next from 'i18next';
import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

export const TOAST_TIME = 3 * SECOND;

let latest = null;

/** Shows the last toast for what is left of its time, unless it was dismissed. */
export function showLatestToast() {
  const {until = 0, ...options} = latest ?? {};
  const visibilityTime = until - Date.now();
  if (visibilityTime > 0) Toast.show({...options, visibilityTime, onHide: () => (latest = null)});
}

/** `tone` is `success`, `error` or `info`. */
export function toast(tone, text, onPress) {
  latest = {text1: text, onPress, props: {tone}, until: Date.now() + TOAST_TIME};
  showLatestToast();
  AccessibilityInfo.announceForAccessibility(text);
}

export const wordRefusal = ({code}) => i18next.t([`refusals.${code}`, 'refusals.internal']);

export function toastRefusal(error) {
  if (error.code === 'abandoned') return;
  // A refusal that names fields is worded beside them.
  toast('error', wordRefusal(error.fields ? {code: 'invalid_input'} : error));
}
