import {SECOND} from '@local-plans/core/time';
import i18next from 'i18next';
import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

export const TOAST_TIME = 3 * SECOND;

/** `tone` is `success`, `error` or `info`. */
export function toast(tone, text, onPress) {
  Toast.show({type: 'notice', text1: text, onPress, props: {tone}});
  AccessibilityInfo.announceForAccessibility(text);
}

export const wordRefusal = ({code}) => i18next.t([`refusals.${code}`, 'refusals.internal']);

export function toastRefusal(error) {
  if (error.code === 'abandoned') return;
  // A refusal that names fields is worded beside them.
  toast('error', wordRefusal(error.fields ? {code: 'invalid_input'} : error));
}
