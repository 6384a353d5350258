import {createSlice} from '@reduxjs/toolkit';
import {PushService} from '../services/PushService';

/** How far this device has got with the account's notices. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: {
    /** The `seq` of the last notice shown here. Null until the server has said where "now" is. */
    cursor: null,
    isRegistered: false,
  },
  reducers: {
    cursorStarted(state, {payload: seq}) {
      state.cursor ??= seq;
    },
    noticeShown(state, {payload: seq}) {
      state.cursor = seq;
    },
    pushRegistered(state) {
      state.isRegistered = true;
    },
  },
  selectors: {selectNoticeCursor: state => state.cursor},
});

export const {cursorStarted, noticeShown} = noticesSlice.actions;
export const {selectNoticeCursor} = noticesSlice.selectors;

/** Asks to show notifications, the first time that there is something to be told about. */
export const registerForNotices = () => async (dispatch, getState) => {
  if (getState().notices.isRegistered) return;
  dispatch(noticesSlice.actions.pushRegistered());
  await PushService.register();
};
