import {pagedList, serverApi, UPCOMING_PLANS} from './api';

const pathOf = id => `/communities/${id}`;

/** All that depends on where the user stands in a community. */
const STANDING = ['Communities', 'Community', 'Members', 'Posts', 'Plans', 'Plan'];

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
    community: build.query({query: pathOf, providesTags: ['Community']}),
    communityPlans: build.infiniteQuery(
      pagedList(id => ({url: `${pathOf(id)}/plans`}), [UPCOMING_PLANS]),
    ),
    members: build.infiniteQuery(
      pagedList(({id, status}) => ({url: `${pathOf(id)}/members`, params: {status}}), ['Members']),
    ),

    saveCommunity: build.mutation({
      query: ({id, ...data}) =>
        id ? {method: 'PUT', url: pathOf(id), data} : {method: 'POST', url: '/communities', data},
      onQueryStarted: showAnswer,
      invalidatesTags: STANDING,
    }),
    joinCommunity: build.mutation({
      query: id => ({method: 'POST', url: `${pathOf(id)}/membership`}),
      onQueryStarted: showAnswer,
      invalidatesTags: STANDING,
    }),
    leaveCommunity: build.mutation({
      query: id => ({method: 'DELETE', url: `${pathOf(id)}/membership`}),
      onQueryStarted: showAnswer,
      invalidatesTags: STANDING,
    }),
    changeMember: build.mutation({
      query: ({id, userId, ...data}) => ({
        method: 'PUT',
        url: `${pathOf(id)}/members/${userId}`,
        data,
      }),
      invalidatesTags: STANDING,
    }),
    declineRequest: build.mutation({
      query: ({id, userId}) => ({method: 'DELETE', url: `${pathOf(id)}/members/${userId}`}),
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
