import {createSlice} from '@reduxjs/toolkit';

/** What the next plan starts from. */
export const planHabitsSlice = createSlice({
  name: 'planHabits',
  initialState: {lastCommunityId: null},
  reducers: {
    planPublished(state, {payload: plan}) {
      state.lastCommunityId = plan.communityId;
    },
  },
  selectors: {selectLastCommunityId: state => state.lastCommunityId},
});

export const {planPublished} = planHabitsSlice.actions;
export const {selectLastCommunityId} = planHabitsSlice.selectors;
