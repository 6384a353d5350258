import {createApi} from '@reduxjs/toolkit/query/react';
import {REHYDRATE} from 'redux-persist';
import {request} from '../services/http';
import {toastRefusal} from '../services/toasts';
import {writesAwaited} from './launch';

/** All that depends on the user's membership of a community. */
export const MEMBERSHIP_TAGS = [
  'Communities',
  'Community',
  'Members',
  'Posts',
  'Plans',
  'Plan',
  'Attendees',
  'Chat',
  'Reports',
];
export const BLOCK_TAGS = ['Blocks', 'Posts', 'Chat'];

/** A write that the user waits for shows that it is under way, and its reason if it is refused. */
async function baseQuery(config, {type, dispatch}, options) {
  const isAwaited = type === 'mutation' && !options?.quiet;
  if (isAwaited) dispatch(writesAwaited(1));
  try {
    return {data: await request(typeof config === 'string' ? {url: config} : config)};
  } catch (error) {
    if (isAwaited) toastRefusal(error);
    return {error};
  } finally {
    if (isAwaited) dispatch(writesAwaited(-1));
  }
}

/** Each resource injects its own endpoints. A screen draws what is cached, and asks again. */
export const serverApi = createApi({
  baseQuery,
  tagTypes: [...MEMBERSHIP_TAGS, 'Blocks', 'Devices', 'Notices', 'Suspensions'],
  refetchOnMountOrArgChange: true,
  keepUnusedDataFor: 300,
  extractRehydrationInfo: action => (action.type === REHYDRATE ? action.payload?.api : undefined),
  endpoints: build => ({
    config: build.query({query: () => ({url: '/config', anonymous: true})}),
    linkPreview: build.query({
      query: slug => ({url: `/links/${encodeURIComponent(slug)}`, anonymous: true}),
    }),
  }),
});

export const {useConfigQuery, useLinkPreviewQuery} = serverApi;

/** The definition of an `infiniteQuery` over a list. `locate(arg)` gives `{url, params?}`. */
export const pagedList = (locate, providesTags, paging) => ({
  query({queryArg, pageParam}) {
    const {url, params} = locate(queryArg);
    return {url, params: {...params, cursor: pageParam || undefined}};
  },
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    ...paging,
  },
  providesTags,
});

export const itemsOf = list => list?.pages.flatMap(page => page.items);

/** An `onQueryStarted` that runs `act(dispatch, reply)` only if the server agrees. */
export const onSuccess =
  act =>
  (_, {dispatch, queryFulfilled}) =>
    queryFulfilled.then(
      ({data}) => act(dispatch, data),
      () => {},
    );

/** Whether the server itself said no, which outranks anything cached. */
export const isDenial = error => [403, 404].includes(error?.status);
