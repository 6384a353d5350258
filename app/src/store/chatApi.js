import {pagedList, serverApi} from './api';

const PAGE_SIZE = 50;

const chatApi = serverApi.injectEndpoints({
  endpoints: build => ({
    // A block changes which messages there are, and a membership whether they may be read.
    chatHistory: build.infiniteQuery(
      pagedList(
        planId => ({
          url: `/plans/${encodeURIComponent(planId)}/messages`,
          params: {limit: PAGE_SIZE},
        }),
        ['Blocks', 'Members'],
      ),
    ),
    eraseMessage: build.mutation({query: id => ({method: 'DELETE', url: `/messages/${id}`})}),
  }),
});

export const {useChatHistoryInfiniteQuery, useEraseMessageMutation} = chatApi;

export const updateChatHistory = (planId, update) =>
  chatApi.util.updateQueryData('chatHistory', planId, update);
