import {serverApi} from './api';

export const {useMapPlansQuery, useMapSearchQuery} = serverApi.injectEndpoints({
  endpoints: build => ({
    /** The soonest plans of all my communities. It is stored, and filtered on the device. */
    mapPlans: build.query({query: () => '/plans', providesTags: ['Plans']}),

    /** Takes `{bbox, category, from, to}`, for when there are more plans than one reply holds. */
    mapSearch: build.query({
      query: params => ({url: '/plans', params}),
      providesTags: ['Plans'],
      keepUnusedDataFor: 30,
    }),
  }),
});
