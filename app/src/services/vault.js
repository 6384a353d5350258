// Holds the session's tokens: in the keychain, and nowhere else.
import {Platform} from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const ENTRY = {service: 'app.localplans.session'};
// The refresh tokens of sessions that were signed out of, until the server has been told.
const RETIRED = {service: 'app.localplans.signed-out'};
const READ_TRIES = 3;

let tokens = null;
let retired = [];

async function readKeychain(entry, triesLeft = READ_TRIES) {
  try {
    const found = await getGenericPassword(entry);
    return found ? JSON.parse(found.password) : null;
  } catch (error) {
    if (triesLeft === 1) throw error;
    await new Promise(resolve => setTimeout(resolve, 150));
    return readKeychain(entry, triesLeft - 1);
  }
}

/** If the keychain refuses the write, the value lasts for this run of the app only. */
const writeKeychain = (entry, value) =>
  setGenericPassword('session', JSON.stringify(value), {
    ...entry,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  }).catch(() => {});

async function readRetired() {
  const stored = await readKeychain(RETIRED).catch(() => null);
  retired = [...new Set([...retired, ...(stored ?? [])])];
  return retired;
}

const storeRetired = () =>
  retired.length ? writeKeychain(RETIRED, retired) : resetGenericPassword(RETIRED).catch(() => {});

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
    tokens = await readKeychain(ENTRY);
    return tokens?.userId === userId;
  },

  async save({userId, accessToken, refreshToken}) {
    tokens = {userId, accessToken, refreshToken};
    await writeKeychain(ENTRY, tokens);
  },

  /** Tokens that the keychain will not drop now are dropped at the next launch. */
  async clear() {
    tokens = null;
    await resetGenericPassword(ENTRY).catch(() => {});
  },

  /** Notes that the server is still to be told that this session is over. */
  async retire() {
    if (tokens) retired.push(tokens.refreshToken);
    await readRetired();
    await storeRetired();
  },

  /** Runs `tell(credentials)` for each retired session, and forgets those for which it succeeds. */
  async settleRetired(tell) {
    for (const refreshToken of await readRetired()) {
      await tell({refreshToken});
      retired = retired.filter(other => other !== refreshToken);
      await storeRetired();
    }
  },

  /** Here a new session replaces no retired one. */
  noteNewSession() {},

  /** Runs a request that opens, renews or ends a session. Here each carries its own token. */
  inTurn: task => task(),
};
