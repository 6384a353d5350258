import {pagedList, serverApi} from './api';
import {chatRead} from './unreadChats';

const PAGE_SIZE = 50;

const chatApi = serverApi.injectEndpoints({
  endpoints: build => ({
    chatHistory: build.infiniteQuery({
      ...pagedList(
        planId => ({
          url: `/plans/${encodeURIComponent(planId)}/messages`,
          params: {limit: PAGE_SIZE},
        }),
        ['Chat'],
        {refetchCachedPages: false},
      ),
      // Each read gives a new page object, even an equal one, because the chat starts afresh from it.
      transformResponse: page => ({...page}),
      structuralSharing: false,
    }),
    markChatRead: build.mutation({
      query: ({planId, seq}) => ({
        method: 'PUT',
        url: `/plans/${planId}/messages/read`,
        data: {seq},
      }),
      extraOptions: {quiet: true},
      onQueryStarted: (mark, {dispatch}) => void dispatch(chatRead(mark)),
    }),
    eraseMessage: build.mutation({query: id => ({method: 'DELETE', url: `/messages/${id}`})}),
  }),
});

export const {useChatHistoryInfiniteQuery, useMarkChatReadMutation, useEraseMessageMutation} =
  chatApi;

export const updateChatHistory = (planId, update) =>
  chatApi.util.updateQueryData('chatHistory', planId, update);
