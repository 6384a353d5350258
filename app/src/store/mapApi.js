import {serverApi, UPCOMING_PLANS} from './api';

export const {useMapPlansQuery, useMapSearchQuery} = serverApi.injectEndpoints({
  endpoints: build => ({
    /** The soonest plans of all my communities. It is stored, and filtered on the device. */
    mapPlans: build.query({query: () => '/plans', providesTags: [UPCOMING_PLANS]}),

    /** Takes `{bbox, category, from, to}`, for when there are more plans than one reply holds. */
    mapSearch: build.query({
      query: params => ({url: '/plans', params}),
      providesTags: [UPCOMING_PLANS],
      keepUnusedDataFor: 30,
    }),
  }),
});
