import {createSlice} from '@reduxjs/toolkit';

/** What is stored about this device, whoever is signed in. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    /** Null follows the device's own language. */
    language: null,
    /** The slug of a shared link that is waiting for its opener to finish registering. */
    waitingSlug: null,
    /** A browser signed out while offline, so its cookie is still to be revoked. */
    owesSignOut: false,
  },
  reducers: {
    languageChosen(state, {payload}) {
      state.language = payload;
    },
    slugKept(state, {payload}) {
      state.waitingSlug = payload;
    },
    signOutOwed(state, {payload}) {
      state.owesSignOut = payload;
    },
  },
  selectors: {selectWaitingSlug: state => state.waitingSlug},
});

export const {languageChosen, slugKept, signOutOwed} = deviceSlice.actions;
export const {selectWaitingSlug} = deviceSlice.selectors;
