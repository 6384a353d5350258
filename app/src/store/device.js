import {createSlice} from '@reduxjs/toolkit';
import {accountChanged, selectUser, userSaved} from './session';

/** What is stored about this device, whoever is signed in. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    /** A language that was chosen here, until the account has it. */
    language: null,
    /** The screen that a link led to, as `{name, params}`, while its opener signs in or registers. */
    waitingLink: null,
    /** That link's plan as it was shown when its button was pressed. Joining agrees to no other terms. */
    wantedPlan: null,
    /** How far the server's clock was last seen to be ahead of the device's. */
    clockLead: 0,
  },
  reducers: {
    languageChosen(state, {payload}) {
      state.language = payload;
    },
    linkKept(state, {payload}) {
      state.waitingLink = payload;
      state.wantedPlan = null;
    },
    planWanted(state, {payload}) {
      state.wantedPlan = payload;
    },
    clockMeasured(state, {payload}) {
      state.clockLead = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountChanged, state => {
        state.language = null;
      })
      .addCase(userSaved, (state, {payload: user}) => {
        if (user.hasChosenLanguage && user.language === state.language) state.language = null;
      }),
  selectors: {
    selectWaitingLink: state => state.waitingLink,
    selectWantedPlan: state => state.wantedPlan,
  },
});

export const {languageChosen, linkKept, planWanted, clockMeasured} = deviceSlice.actions;
export const {selectWaitingLink, selectWantedPlan} = deviceSlice.selectors;

/** The signed-in person's own choice, made on any device, or null. */
export function selectChosenLanguage(state) {
  const user = selectUser(state);
  return state.device.language ?? (user?.hasChosenLanguage ? user.language : null);
}
