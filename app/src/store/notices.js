import {createSlice} from '@reduxjs/toolkit';
import {PushService} from '../services/PushService';

/** How far this device has got with the account's notices. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: {
    /** The `seq` of the last notice shown here. Null until the server has said where "now" is. */
    cursor: null,
    /** When that one was made. After a restore from a backup, newer notices can have lower numbers. */
    cursorTime: null,
    isRegistered: false,
  },
  reducers: {
    cursorStarted(state, {payload: seq}) {
      state.cursor ??= seq;
    },
    noticeShown(state, {payload: {seq, createdAt}}) {
      state.cursor = seq;
      state.cursorTime = createdAt;
    },
    pushRegistered(state) {
      state.isRegistered = true;
    },
  },
});

export const {cursorStarted, noticeShown} = noticesSlice.actions;

/** Takes the newest page of notices, and gives those that are new to this device, once each. */
export const takeNewNotices =
  ({items, latestSeq}) =>
  (dispatch, getState) => {
    // A device that has just signed in starts from now, and replays no history.
    dispatch(cursorStarted(latestSeq));
    const {cursor, cursorTime} = getState().notices;
    if (items.length) dispatch(noticeShown(items[0]));
    return items.filter(({seq, createdAt}) => seq > cursor || createdAt > cursorTime);
  };

/** Asks to show notifications, the first time that there is something to be told about. */
export const registerForNotices = () => async (dispatch, getState) => {
  if (getState().notices.isRegistered) return;
  dispatch(noticesSlice.actions.pushRegistered());
  await PushService.register();
};
