import {abandonRequests, request} from '../services/http';
import {vault} from '../services/vault';
import {serverApi} from './api';
import {signOutOwed} from './device';
import {launched} from './launch';
import {accountChanged, selectUser} from './session';

const changeAccount = user => dispatch => {
  dispatch(accountChanged(user));
  dispatch(serverApi.util.resetApiState());
};

/** Takes the reply of any route that signs in. */
export const enterSession = session => async dispatch => {
  abandonRequests();
  await vault.save(session);
  // The new cookie has replaced the old one, so revoking now would end the wrong session.
  dispatch(signOutOwed(false));
  dispatch(changeAccount(session.user));
};

/** Forgets a session that the server has already ended. */
export const forgetSession = () => async dispatch => {
  abandonRequests();
  const cleared = vault.clear();
  dispatch(changeAccount(null));
  await cleared;
};

export const settleSignOut =
  (data = vault.credentials()) =>
  async (dispatch, getState) => {
    if (!getState().device.owesSignOut) return;
    try {
      await request({method: 'POST', url: '/auth/signout', data, anonymous: true});
      dispatch(signOutOwed(false));
    } catch {
      // Still owed: the next connection or launch tries again.
    }
  };

/** Works offline too: the device forgets first, and the server is told when it can be. */
export const signOut = () => async dispatch => {
  const credentials = vault.credentials();
  dispatch(signOutOwed(true));
  await dispatch(forgetSession());
  await dispatch(settleSignOut(credentials));
};

/** Squares the stored user with the stored tokens, once the store has been read back. */
export const resumeSession = () => async (dispatch, getState) => {
  let isVaultShut = false;
  try {
    // An iPhone's keychain outlives an uninstall, so tokens with no user are a stranger's.
    if (!selectUser(getState())) await vault.clear();
    else if (!(await vault.load())) dispatch(changeAccount(null));
  } catch {
    // The keychain may open at the next launch, so nothing is wiped.
    isVaultShut = true;
  }
  dispatch(launched({isVaultShut}));
};
