import {createSlice} from '@reduxjs/toolkit';
import {accountChanged, selectUser} from './session';

/** What holds for this run of the app only. */
export const launchSlice = createSlice({
  name: 'launch',
  initialState: {
    isDone: false,
    isVaultShut: false,
    /** The server gives a new one whenever its database may have been restored from a backup. */
    epoch: null,
    /** The `requestId`s of the reads that began before the socket last connected. */
    outdatedReads: [],
    awaitedWrites: 0,
  },
  reducers: {
    launched: (state, {payload: {isVaultShut}}) => ({...state, isDone: true, isVaultShut}),
    socketConnected: (state, {payload}) => ({...state, ...payload}),
    writesAwaited(state, {payload: change}) {
      state.awaitedWrites += change;
    },
  },
  extraReducers: builder =>
    builder.addCase(accountChanged, state => {
      state.isVaultShut = false;
    }),
});

export const {launched, socketConnected, writesAwaited} = launchSlice.actions;

/** Which part of the app shows: `guest`, `setup`, `member`, or null while it is starting. */
export function selectStage(state) {
  const user = selectUser(state);
  if (!state.launch.isDone) return null;
  if (!user || state.launch.isVaultShut) return 'guest';
  return user.hasProfile ? 'member' : 'setup';
}
