import {isSignedUp} from '@local-plans/core/planRules';
import {createSlice} from '@reduxjs/toolkit';

/** For each plan whose chat is unread, the `seq` of its newest message. */
export const unreadChatsSlice = createSlice({
  name: 'unreadChats',
  initialState: {},
  reducers: {
    unreadChatsListed: (state, {payload: chats}) =>
      Object.fromEntries(chats.map(({planId, seq}) => [planId, seq])),
    chatGotMessage(state, {payload: {planId, seq}}) {
      state[planId] = Math.max(seq, state[planId] ?? 0);
    },
    chatRead(state, {payload: {planId, seq}}) {
      if (state[planId] <= seq) delete state[planId];
    },
  },
});

export const {unreadChatsListed, chatGotMessage, chatRead} = unreadChatsSlice.actions;

export const selectIsUnread = ({unreadChats, plans}, planId) =>
  planId in unreadChats && isSignedUp(plans.entities[planId] ?? {});

export const selectHasUnreadChat = state =>
  Object.keys(state.unreadChats).some(planId => selectIsUnread(state, planId));
