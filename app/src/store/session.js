import {createSlice, original} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query/react';

/** Who is signed in. `accountChanged` also clears all that belonged to the last account. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: {user: null},
  reducers: {
    accountChanged: (state, {payload: user}) => ({user}),
    userSaved(state, {payload: user}) {
      if (state.user?.id === user.id)
        state.user = copyWithStructuralSharing(original(state.user), user);
    },
  },
  selectors: {selectUser: state => state.user},
});

export const {accountChanged, userSaved} = sessionSlice.actions;
export const {selectUser} = sessionSlice.selectors;
