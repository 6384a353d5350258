import {trigger} from 'react-native-haptic-feedback';

const PATTERNS = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  light: 'impactLight',
};

/** `kind` is `success`, `warning` or `light`. The phone's own setting for haptics is respected. */
export const buzz = kind => trigger(PATTERNS[kind]);
