import {pagedList, serverApi, TAGS} from './api';

export const {useReportsInfiniteQuery, useFileReportMutation, useResolveReportMutation} =
  serverApi.injectEndpoints({
    endpoints: build => ({
      reports: build.infiniteQuery(
        pagedList(({communityId}) => ({url: '/reports', params: {communityId}}), ['Reports']),
      ),
      fileReport: build.mutation({
        query: data => ({method: 'POST', url: '/reports', data}),
        invalidatesTags: ['Reports'],
      }),
      resolveReport: build.mutation({
        query: ({id, action}) => ({method: 'POST', url: `/reports/${id}/resolve`, data: {action}}),
        // A removal or a ban can change posts, plans, members and communities alike.
        invalidatesTags: (result, error, {action}) => (action === 'dismiss' ? ['Reports'] : TAGS),
      }),
    }),
  });
