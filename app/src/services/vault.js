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
let retired = null;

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

  /** Whether a session of this user was stored. Throws when the keychain cannot be read. */
  async load(userId) {
    const entry = await readKeychain();
    tokens = entry ? JSON.parse(entry.password) : null;
    return tokens?.userId === userId;
  },

  /** If the keychain refuses the write, the session lasts for this run of the app only. */
  async save({userId, accessToken, refreshToken}) {
    tokens = {userId, accessToken, refreshToken};
    await setGenericPassword('session', JSON.stringify(tokens), {
      ...ENTRY,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }).catch(() => {});
  },

  /** Tokens that the keychain will not drop now are dropped at the next launch. */
  async clear() {
    tokens = null;
    await resetGenericPassword(ENTRY).catch(() => {});
  },

  /** Notes that the server is still to be told that this session is over. */
  retire() {
    retired = vault.credentials();
  },
  /** The credentials of the session that was retired, until `forgetRetired`. */
  retired: () => retired,
  forgetRetired() {
    retired = null;
  },

  /** Runs a request that opens, renews or ends a session. Here each carries its own token. */
  inTurn: task => task(),
};
