import {request} from '../services/http';
import {selectUser, userSaved} from './session';

/**
 * Brings the stored user up to date, and saves a language that was chosen here. It fails quietly, since
 * it runs again at the next launch or connection.
 */
export const syncAccount = () => async (dispatch, getState) => {
  const before = selectUser(getState());
  const {language} = getState().device;
  const user = await request({
    url: '/me',
    ...(language && {method: 'PATCH', data: {language}}),
  }).catch(() => null);
  // A save that finished meanwhile is newer than this reply.
  if (user && selectUser(getState()) === before) dispatch(userSaved(user));
};
