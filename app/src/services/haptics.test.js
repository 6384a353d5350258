import {trigger} from 'react-native-haptic-feedback';
import {buzz} from './haptics';

test.each([
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['light', 'impactLight'],
])("%s plays %s, with no option that overrides the phone's setting", (kind, pattern) => {
  buzz(kind);
  expect(trigger.mock.lastCall).toEqual([pattern]);
});
