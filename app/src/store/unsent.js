import {SECOND, toIso} from '@local-plans/core/time';
import {createSlice} from '@reduxjs/toolkit';
import {PATIENCE} from '../services/http';
import {emit} from '../services/socket';
import {now} from '../services/time';
import {toastRefusal} from '../services/toasts';
import {launched} from './launch';

// Less than the app waits for an answer, by as much as its clock can differ from the server's.
const MAY_ARRIVE_WITHIN = PATIENCE - 2 * SECOND;

const find = (state, clientId) => state.find(draft => draft.clientId === clientId);

/**
 * Chat messages that the server is not known to have, oldest first, as
 * `{planId, clientId, text, createdAt, failure}`. `failure` is a code, or null while one is on its way.
 */
export const unsentSlice = createSlice({
  name: 'unsent',
  initialState: [],
  reducers: {
    sendingBegan(state, {payload: draft}) {
      const known = find(state, draft.clientId);
      if (known) known.failure = null;
      else state.push({...draft, failure: null});
    },
    sendingFailed(state, {payload: {clientId, code}}) {
      find(state, clientId).failure = code;
    },
    draftDropped: (state, {payload: clientId}) =>
      state.filter(draft => draft.clientId !== clientId),
  },
  extraReducers: builder =>
    builder.addCase(launched, state => {
      for (const draft of state) draft.failure ??= 'interrupted';
    }),
  selectors: {selectUnsent: state => state},
});

const {sendingBegan, sendingFailed} = unsentSlice.actions;
export const {draftDropped} = unsentSlice.actions;
export const {selectUnsent} = unsentSlice.selectors;

/** Stores a draft on the device, then sends it. `onStored` gets the server's message first. */
export const sendDraft =
  (draft, onStored) =>
  async (dispatch, getState, {writeToDevice}) => {
    const {planId, clientId, text} = draft;
    // Signing out drops it, and so does seeing it in the chat.
    const isUnsent = () => find(selectUnsent(getState()), clientId);

    dispatch(sendingBegan(draft));
    await writeToDevice();
    if (!isUnsent()) return;
    try {
      const expiresAt = toIso(now() + MAY_ARRIVE_WITHIN);
      const {message} = await emit('message:send', {planId, clientId, text, expiresAt});
      onStored(message);
      dispatch(draftDropped(clientId));
    } catch (error) {
      if (!isUnsent()) return;
      dispatch(sendingFailed({clientId, code: error.code}));
      toastRefusal(error);
    }
  };
