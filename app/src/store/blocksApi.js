import {pagedList, serverApi} from './api';

const changeBlock = method => ({
  query: userId => ({method, url: `/me/blocks/${userId}`}),
  invalidatesTags: ['Blocks', 'Posts'],
});

export const {useBlocksInfiniteQuery, useAddBlockMutation, useLiftBlockMutation} =
  serverApi.injectEndpoints({
    endpoints: build => ({
      blocks: build.infiniteQuery(pagedList(() => ({url: '/me/blocks'}), ['Blocks'])),
      addBlock: build.mutation(changeBlock('PUT')),
      liftBlock: build.mutation(changeBlock('DELETE')),
    }),
  });
