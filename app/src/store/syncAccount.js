// Both of these fail quietly: each runs again at the next launch or reconnection.
import i18next from 'i18next';
import {request} from '../services/http';
import {selectUser, userSaved} from './session';

const takeUserFrom = config => async (dispatch, getState) => {
  const before = selectUser(getState());
  const user = await request(config).catch(() => null);
  // A save that finished meanwhile is newer than this reply.
  if (user && selectUser(getState()) === before) dispatch(userSaved(user));
};

/** Makes the account's emails follow the language that the app is shown in. */
export const syncLanguage = () => (dispatch, getState) => {
  const {language} = i18next;
  if (selectUser(getState())?.language === language) return;
  return dispatch(takeUserFrom({method: 'PUT', url: '/me/language', data: {language}}));
};

/** Brings the stored user up to date with the server. */
export const syncAccount = () => async dispatch => {
  await dispatch(takeUserFrom({url: '/me'}));
  await dispatch(syncLanguage());
};
