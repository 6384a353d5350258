import {createSlice} from '@reduxjs/toolkit';

/** What is stored about this device, whoever is signed in. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    /** Null follows the device's own language. */
    language: null,
    /** The slug of a shared link that is waiting for its opener to finish registering. */
    waitingSlug: null,
  },
  reducers: {
    languageChosen(state, {payload}) {
      state.language = payload;
    },
    slugKept(state, {payload}) {
      state.waitingSlug = payload;
    },
  },
  selectors: {selectWaitingSlug: state => state.waitingSlug},
});

export const {languageChosen, slugKept} = deviceSlice.actions;
export const {selectWaitingSlug} = deviceSlice.selectors;
