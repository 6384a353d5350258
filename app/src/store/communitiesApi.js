import {LIMITS} from '@local-plans/core/limits';
import {itemsOf, MEMBERSHIP_TAGS, pagedList, serverApi} from './api';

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
      updateQueryData('discover', search, list => {
        const listed = itemsOf(list).find(({id}) => id === community.id);
        if (listed) Object.assign(listed, community);
      }),
    );
  }
}

const communitiesApi = serverApi.injectEndpoints({
  endpoints: build => ({
    myCommunities: build.infiniteQuery(
      pagedList(
        () => ({url: '/me/communities', params: {limit: LIMITS.pageSize.max}}),
        ['Communities'],
      ),
    ),
    discover: build.infiniteQuery(
      pagedList(params => ({url: '/communities', params}), ['Communities']),
    ),
    community: build.query({query: communityPath, providesTags: ['Community']}),

    members: build.infiniteQuery(
      pagedList(({id, ...params}) => ({url: `${communityPath(id)}/members`, params}), ['Members']),
    ),

    saveCommunity: build.mutation({
      query: ({id, ...data}) =>
        id
          ? {method: 'PUT', url: communityPath(id), data}
          : {method: 'POST', url: '/communities', data},
      onQueryStarted: showAnswer,
      invalidatesTags: MEMBERSHIP_TAGS,
    }),
    joinCommunity: build.mutation({
      query: id => ({method: 'POST', url: `${communityPath(id)}/membership`}),
      onQueryStarted: showAnswer,
      invalidatesTags: MEMBERSHIP_TAGS,
    }),
    leaveCommunity: build.mutation({
      query: id => ({method: 'DELETE', url: `${communityPath(id)}/membership`}),
      onQueryStarted: showAnswer,
      invalidatesTags: MEMBERSHIP_TAGS,
    }),
    changeMember: build.mutation({
      query: ({id, userId, ...data}) => ({
        method: 'PUT',
        url: `${communityPath(id)}/members/${userId}`,
        data,
      }),
      invalidatesTags: MEMBERSHIP_TAGS,
    }),
    declineRequest: build.mutation({
      query: ({id, userId}) => ({method: 'DELETE', url: `${communityPath(id)}/members/${userId}`}),
      invalidatesTags: MEMBERSHIP_TAGS,
    }),
  }),
});

export const {
  useMyCommunitiesInfiniteQuery,
  useDiscoverInfiniteQuery,
  useCommunityQuery,
  useMembersInfiniteQuery,
  useSaveCommunityMutation,
  useJoinCommunityMutation,
  useLeaveCommunityMutation,
  useChangeMemberMutation,
  useDeclineRequestMutation,
} = communitiesApi;
