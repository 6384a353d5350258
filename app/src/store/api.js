import {createApi} from '@reduxjs/toolkit/query/react';
import {REHYDRATE} from 'redux-persist';
import {request} from '../services/http';
import {toastRefusal} from '../services/toasts';

/** All that depends on where the user stands in a community. */
export const STANDING = [
  'Communities',
  'Community',
  'Members',
  'Posts',
  'Plans',
  'Plan',
  'Reports',
];

export const TAGS = [...STANDING, 'Devices', 'Blocks'];

/** Lists of what communities have planned. The plain `Plans` also covers the user's calendar. */
export const UPCOMING_PLANS = {type: 'Plans', id: 'upcoming'};

/** A refused write shows its reason here, unless its endpoint has `extraOptions: {quiet: true}`. */
async function baseQuery(config, {type}, options) {
  try {
    return {data: await request(typeof config === 'string' ? {url: config} : config)};
  } catch (error) {
    if (type === 'mutation' && !options?.quiet) toastRefusal(error);
    return {error};
  }
}

/** Each resource injects its own endpoints. A screen draws what is cached, and asks again. */
export const serverApi = createApi({
  baseQuery,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  keepUnusedDataFor: 300,
  extractRehydrationInfo: action => (action.type === REHYDRATE ? action.payload?.api : undefined),
  endpoints: build => ({
    config: build.query({query: () => ({url: '/config', anonymous: true})}),
  }),
});

export const {useConfigQuery} = serverApi;

/** The definition of an `infiniteQuery` over a list. `locate(arg)` gives `{url, params?}`. */
export const pagedList = (locate, providesTags) => ({
  query({queryArg, pageParam}) {
    const {url, params} = locate(queryArg);
    return {url, params: {...params, cursor: pageParam || undefined}};
  },
  infiniteQueryOptions: {initialPageParam: '', getNextPageParam: page => page.nextCursor},
  providesTags,
});

/** Whether the server itself said no, which outranks anything cached. */
export const isDenial = error => [403, 404].includes(error?.status);
