import {Platform} from 'react-native';

/** A test of what only one platform does. The other's run leaves it out, and counts no skip. */
export function testOn(platform, name, run) {
  if (Platform.OS === platform) test(name, run);
}
