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
    /** What a sign-in left to say: `{isUnexpectedlyNew}`, or a `passwordOffer`. */
    outcome: null,
  },
  reducers: {
    emailTyped(state, {payload}) {
      state.email = payload;
    },
    attemptChanged(state, {payload}) {
      state.attempt = {...state.attempt, ...payload};
    },
    attemptEnded(state) {
      state.attempt = null;
    },
    resumeAtChanged(state, {payload}) {
      state.resumeAt = payload;
    },
    sessionLost(state, {payload: email}) {
      Object.assign(state, {email, resumeAt: 'SignIn'});
    },
    outcomeChanged(state, {payload}) {
      state.outcome = payload;
    },
    profileDrafted(state, {payload}) {
      state.profileDraft = payload;
    },
  },
  selectors: {
    selectTypedEmail: state => state.email,
    selectAttempt: state => state.attempt,
    selectSignInOutcome: state => state.outcome,
    selectProfileDraft: state => state.profileDraft,
    /** The screens of the flow that a guest was in, if any. */
    selectGuestTrail({resumeAt, attempt}) {
      if (resumeAt === 'SignIn') return ['SignIn'];
      const isWaiting = resumeAt === 'Code' && Date.parse(attempt?.expiresAt) > now();
      return isWaiting ? [attempt.from, 'Code'] : [];
    },
  },
});

export const {
  emailTyped,
  attemptChanged,
  attemptEnded,
  resumeAtChanged,
  sessionLost,
  outcomeChanged,
  profileDrafted,
} = registrationSlice.actions;
export const {
  selectTypedEmail,
  selectAttempt,
  selectSignInOutcome,
  selectProfileDraft,
  selectGuestTrail,
} = registrationSlice.selectors;
