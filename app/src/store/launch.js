import {createSlice} from '@reduxjs/toolkit';
import {accountChanged, selectUser} from './session';

/** What holds for this run of the app only. */
export const launchSlice = createSlice({
  name: 'launch',
  initialState: {isDone: false, isVaultShut: false},
  reducers: {
    launched: (state, {payload: {isVaultShut}}) => ({isDone: true, isVaultShut}),
  },
  extraReducers: builder =>
    builder.addCase(accountChanged, state => {
      state.isVaultShut = false;
    }),
});

export const {launched} = launchSlice.actions;

/** Which part of the app shows: `guest`, `setup`, `member`, or null while it is starting. */
export function selectStage(state) {
  const user = selectUser(state);
  if (!state.launch.isDone) return null;
  if (!user || state.launch.isVaultShut) return 'guest';
  return user.hasProfile ? 'member' : 'setup';
}
