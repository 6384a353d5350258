// Holds the session's tokens: in the keychain, and nowhere else.
import {Platform} from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const ENTRY = {service: 'app.localplans.session'};
const READ_TRIES = 3;

let tokens = null;

async function readKeychain(triesLeft = READ_TRIES) {
  try {
    return await getGenericPassword(ENTRY);
  } catch (error) {
    if (triesLeft === 1) throw error;
    await new Promise(resolve => setTimeout(resolve, 150));
    return readKeychain(triesLeft - 1);
  }
}

export const vault = {
  headers: {
    'X-Device': encodeURIComponent(
      Platform.select({
        ios: () => (Platform.isPad ? 'iPad' : 'iPhone'),
        android: () => `Android · ${Platform.constants.Model}`,
      })(),
    ),
  },

  accessToken: () => tokens?.accessToken,

  /** The body that proves the session to `/auth/refresh` and `/auth/signout`. */
  credentials: () => ({refreshToken: tokens?.refreshToken}),

  /** Whether a session was stored. Throws when the keychain cannot be read. */
  async load() {
    const entry = await readKeychain();
    tokens = entry ? JSON.parse(entry.password) : null;
    return Boolean(tokens);
  },

  async save({accessToken, refreshToken}) {
    tokens = {accessToken, refreshToken};
    await setGenericPassword('session', JSON.stringify(tokens), {
      ...ENTRY,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async clear() {
    tokens = null;
    await resetGenericPassword(ENTRY);
  },
};
