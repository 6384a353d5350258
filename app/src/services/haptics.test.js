import {readFileSync} from 'node:fs';
import path from 'node:path';
import {Platform} from 'react-native';
import {phone} from '../../testing/fakePhone';
import {buzz} from './haptics';

// The library passes any name on, so only its native source says which patterns there are.
const NATIVE_PATTERNS = readFileSync(
  path.join(
    path.dirname(require.resolve('react-native-haptic-feedback/package.json')),
    Platform.select({
      android: 'android/src/main/java/com/mkuczera/haptic/vibrateFactory/VibrateFactory.java',
      ios: 'ios/RNHapticFeedback/RNHapticFeedback.mm',
    }),
  ),
  'utf8',
).match(/(?<=")\w+(?=")/g);

test("each kind plays its own pattern, one that the phone has, under the phone's setting", () => {
  for (const kind of ['success', 'warning', 'light']) buzz(kind);

  expect(phone.haptics.map(({pattern}) => pattern)).toEqual(
    [/success/i, /warning/i, /light/i].map(expect.stringMatching),
  );
  for (const {pattern, ...options} of phone.haptics) {
    expect(NATIVE_PATTERNS).toContain(pattern);
    expect(options).toEqual({enableVibrateFallback: false, ignoreAndroidSystemSettings: false});
  }
});
