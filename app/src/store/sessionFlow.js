import {t} from 'i18next';
import {actFor, request, wentThrough} from '../services/http';
import {tellOtherTabs} from '../services/otherTabs';
import {clearToasts, toast, toastRefusal} from '../services/toasts';
import {vault} from '../services/vault';
import {serverApi} from './api';
import {linkKept} from './device';
import {launched} from './launch';
import {sessionLost} from './registration';
import {accountChanged, selectUser, userSaved} from './session';

const post = (url, data) => request({method: 'POST', url, data, anonymous: true});

const changeAccount = user => dispatch => {
  actFor(user?.id);
  clearToasts();
  dispatch(accountChanged(user));
  dispatch(serverApi.util.resetApiState());
};

/** Takes the reply of any route that signs in. */
export const enterSession =
  ({user, ...tokens}) =>
  async dispatch => {
    actFor(null);
    await vault.save({userId: user.id, ...tokens});
    dispatch(changeAccount(user));
    tellOtherTabs(user);
  };

/** Calls a route that signs in. Like a mutation, it shows a refusal and gives `{data}` or `{error}`. */
export const signInAt = (url, body) => async dispatch => {
  try {
    const data = await vault.inTurn(async () => {
      const session = await post(url, body);
      vault.noteNewSession();
      return session;
    });
    await dispatch(enterSession(data));
    settleSignOut();
    return {data};
  } catch (error) {
    toastRefusal(error);
    return {error};
  }
};

const switchTo = user => async dispatch => {
  const cleared = vault.clear();
  dispatch(changeAccount(user));
  await cleared;
};

/** Forgets the session on this device, without telling the server. */
const forgetSession = () => dispatch => {
  tellOtherTabs(null);
  return dispatch(switchTo(null));
};

export const finishDeletion = () => dispatch => {
  dispatch(forgetSession());
  toast('success', t('profile.delete.done'));
};

/**
 * The server has refused to renew the session. Unless that is because its owner has just deleted the
 * account, they are taken to Sign in, and from there back to `shownLink`.
 */
export const loseSession = shownLink => async (dispatch, getState) => {
  const isDeleted = await wentThrough('DELETE', '/me');
  const user = selectUser(getState());
  if (!user) return;
  if (isDeleted) return dispatch(finishDeletion());
  if (shownLink) dispatch(linkKept(shownLink));
  dispatch(switchTo(null));
  dispatch(sessionLost(user.email));
  toast('info', t('refusals.unauthenticated'));
};

/** Another tab has said who is signed in now. The shared cookie is already theirs. */
export const followOtherTab = user => (dispatch, getState) => {
  const isSame = selectUser(getState())?.id === user?.id;
  if (!isSame) dispatch(switchTo(user));
  else if (user) dispatch(userSaved(user));
};

/** Tells the server of a sign-out that it has not heard of. A failure leaves it for the next try. */
export const settleSignOut = () =>
  vault
    .inTurn(() => vault.settleRetired(credentials => post('/auth/signout', credentials)))
    .catch(() => {});

/** Works offline too: the device forgets first, and the server is told when it can be. */
export const signOut = () => async dispatch => {
  await Promise.all([vault.retire(), dispatch(forgetSession())]);
  await settleSignOut();
};

/** Squares the stored user with the stored tokens, once the store has been read back. */
export const resumeSession = () => async (dispatch, getState) => {
  const user = selectUser(getState());
  let isVaultShut = false;
  try {
    // An iPhone's keychain outlives an uninstall, so tokens with no user are a stranger's.
    if (!user) await vault.clear();
    else if (await vault.load(user.id)) actFor(user.id);
    else await dispatch(switchTo(null));
  } catch {
    // The keychain may open at the next launch, so nothing is wiped.
    isVaultShut = true;
  }
  dispatch(launched({isVaultShut}));
};
