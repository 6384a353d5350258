import {createSlice} from '@reduxjs/toolkit';
import {now} from '../services/time';

/** How far registration has got, so that a restart loses nothing. It never holds a password. */
export const registrationSlice = createSlice({
  name: 'registration',
  initialState: {
    /** The address as typed, which every guest screen shares. */
    email: '',
    /** The server's attempt, with its `email`, `purpose`, `triesLeft` and the screen it came `from`. */
    attempt: null,
    /** `Code` or `SignIn`, while that is where the app should open. */
    resumeAt: null,
    profileDraft: null,
  },
  reducers: {
    emailTyped(state, {payload}) {
      state.email = payload;
    },
    attemptChanged(state, {payload}) {
      state.attempt = {...state.attempt, ...payload};
    },
    resumeAtChanged(state, {payload}) {
      state.resumeAt = payload;
    },
    sessionLost(state, {payload: email}) {
      Object.assign(state, {email, resumeAt: 'SignIn'});
    },
    profileDrafted(state, {payload}) {
      state.profileDraft = payload;
    },
  },
  selectors: {
    selectTypedEmail: state => state.email,
    selectAttempt: state => state.attempt,
    selectProfileDraft: state => state.profileDraft,
    /** The screens that a guest's stack opens with, where that is not just Welcome. */
    selectGuestTrail({resumeAt, attempt}) {
      if (resumeAt === 'SignIn') return ['Welcome', 'SignIn'];
      const isWaiting = resumeAt === 'Code' && Date.parse(attempt?.expiresAt) > now();
      return isWaiting ? ['Welcome', attempt.from, 'Code'] : undefined;
    },
  },
});

export const {emailTyped, attemptChanged, resumeAtChanged, sessionLost, profileDrafted} =
  registrationSlice.actions;
export const {selectTypedEmail, selectAttempt, selectProfileDraft, selectGuestTrail} =
  registrationSlice.selectors;
