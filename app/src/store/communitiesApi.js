import {pagedList, serverApi, STANDING, UPCOMING_PLANS} from './api';

/** The id can come from a link. */
export const communityPath = id => `/communities/${encodeURIComponent(id)}`;

/** Shows the server's answer wherever the community is on screen, before any list is read again. */
async function showAnswer(arg, {dispatch, getState, queryFulfilled}) {
  const {data: community} = await queryFulfilled.catch(() => ({}));
  if (!community) return;
  const {selectCachedArgsForQuery, updateQueryData} = communitiesApi.util;

  dispatch(updateQueryData('community', community.id, () => community));
  for (const search of selectCachedArgsForQuery(getState(), 'discover')) {
    dispatch(
      updateQueryData('discover', search, ({pages}) => {
        const listed = pages.flatMap(page => page.items).find(({id}) => id === community.id);
        if (listed) Object.assign(listed, community);
      }),
    );
  }
}

const communitiesApi = serverApi.injectEndpoints({
  endpoints: build => ({
    myCommunities: build.infiniteQuery(
      pagedList(() => ({url: '/me/communities'}), ['Communities']),
    ),
    discover: build.infiniteQuery(
      pagedList(params => ({url: '/communities', params}), ['Communities']),
    ),
    community: build.query({query: communityPath, providesTags: ['Community']}),
    communityPlans: build.infiniteQuery(
      pagedList(id => ({url: `${communityPath(id)}/plans`}), [UPCOMING_PLANS]),
    ),
    members: build.infiniteQuery(
      pagedList(
        ({id, status}) => ({url: `${communityPath(id)}/members`, params: {status}}),
        ['Members'],
      ),
    ),

    saveCommunity: build.mutation({
      query: ({id, ...data}) =>
        id
          ? {method: 'PUT', url: communityPath(id), data}
          : {method: 'POST', url: '/communities', data},
      onQueryStarted: showAnswer,
      invalidatesTags: STANDING,
    }),
    joinCommunity: build.mutation({
      query: id => ({method: 'POST', url: `${communityPath(id)}/membership`}),
      onQueryStarted: showAnswer,
      invalidatesTags: STANDING,
    }),
    leaveCommunity: build.mutation({
      query: id => ({method: 'DELETE', url: `${communityPath(id)}/membership`}),
      onQueryStarted: showAnswer,
      invalidatesTags: STANDING,
    }),
    changeMember: build.mutation({
      query: ({id, userId, ...data}) => ({
        method: 'PUT',
        url: `${communityPath(id)}/members/${userId}`,
        data,
      }),
      invalidatesTags: STANDING,
    }),
    declineRequest: build.mutation({
      query: ({id, userId}) => ({method: 'DELETE', url: `${communityPath(id)}/members/${userId}`}),
      invalidatesTags: STANDING,
    }),
  }),
});

export const {
  useMyCommunitiesInfiniteQuery,
  useDiscoverInfiniteQuery,
  useCommunityQuery,
  useCommunityPlansInfiniteQuery,
  useMembersInfiniteQuery,
  useSaveCommunityMutation,
  useJoinCommunityMutation,
  useLeaveCommunityMutation,
  useChangeMemberMutation,
  useDeclineRequestMutation,
} = communitiesApi;
