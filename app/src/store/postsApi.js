import {pagedList, serverApi} from './api';
import {communityPath} from './communitiesApi';

const feedOf = communityId => `${communityPath(communityId)}/posts`;

export const {usePostsInfiniteQuery, useCreatePostMutation, useDeletePostMutation} =
  serverApi.injectEndpoints({
    endpoints: build => ({
      posts: build.infiniteQuery(
        pagedList(
          ({communityId, withBlocked}) => ({url: feedOf(communityId), params: {withBlocked}}),
          (result, error, {communityId: id}) => [{type: 'Posts', id}],
        ),
      ),
      createPost: build.mutation({
        query: ({communityId, ...data}) => ({method: 'POST', url: feedOf(communityId), data}),
        invalidatesTags: ['Posts'],
      }),
      deletePost: build.mutation({
        query: id => ({method: 'DELETE', url: `/posts/${id}`}),
        invalidatesTags: ['Posts'],
      }),
    }),
  });
