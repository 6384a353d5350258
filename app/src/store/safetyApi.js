import {BLOCK_TAGS, MEMBERSHIP_TAGS, pagedList, serverApi} from './api';

const changeBlock = method => ({
  query: userId => ({method, url: `/me/blocks/${userId}`}),
  invalidatesTags: BLOCK_TAGS,
});

export const {
  useBlocksInfiniteQuery,
  useAddBlockMutation,
  useLiftBlockMutation,
  useReportsInfiniteQuery,
  useFileReportMutation,
  useResolveReportMutation,
  useSuspensionsInfiniteQuery,
  useLiftSuspensionMutation,
  useLookUpMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    blocks: build.infiniteQuery(pagedList(() => ({url: '/me/blocks'}), ['Blocks'])),
    addBlock: build.mutation(changeBlock('PUT')),
    liftBlock: build.mutation(changeBlock('DELETE')),

    reports: build.infiniteQuery(
      pagedList(({communityId}) => ({url: '/reports', params: {communityId}}), ['Reports']),
    ),
    fileReport: build.mutation({
      query: data => ({method: 'POST', url: '/reports', data}),
      invalidatesTags: ['Reports'],
    }),
    resolveReport: build.mutation({
      query: ({id, ...data}) => ({method: 'POST', url: `/reports/${id}/resolve`, data}),
      // A removal or a ban can change posts, plans, members and communities alike.
      invalidatesTags: (result, error, {action}) =>
        action === 'dismiss' ? ['Reports'] : [...MEMBERSHIP_TAGS, 'Suspensions'],
    }),

    suspensions: build.infiniteQuery(pagedList(() => ({url: '/suspensions'}), ['Suspensions'])),
    liftSuspension: build.mutation({
      query: userId => ({method: 'DELETE', url: `/suspensions/${userId}`}),
      invalidatesTags: ['Suspensions'],
    }),

    /** Reads a path for a sheet or a dialog. As with a write, the user waits and hears of a failure. */
    lookUp: build.mutation({query: path => path}),
  }),
});
