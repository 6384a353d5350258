import {pagedList, serverApi} from './api';

const noticesApi = serverApi.injectEndpoints({
  endpoints: build => ({
    notices: build.infiniteQuery(
      pagedList(() => ({url: '/me/notices', params: {before: '', limit: 50}}), ['Notices'], {
        refetchCachedPages: false,
      }),
    ),
    markNoticesRead: build.mutation({
      query: seq => ({method: 'PUT', url: '/me/notices/read', data: {seq}}),
      extraOptions: {quiet: true},
      onQueryStarted: (seq, {dispatch}) => void dispatch(showNoticesRead(seq)),
    }),
  }),
});

export const {useNoticesInfiniteQuery, useMarkNoticesReadMutation} = noticesApi;

export const selectNoticesQuery = noticesApi.endpoints.notices.select();

/** Whether the list in the cache is settled, and has these values of `latestSeq` and `readSeq`. */
export function holdsNotices(state, counters) {
  const {status, data} = selectNoticesQuery(state);
  return (
    status === 'fulfilled' &&
    Object.entries(counters).every(([name, seq]) => data.pages[0][name] === seq)
  );
}

const updateNewestPage = update =>
  noticesApi.util.updateQueryData('notices', undefined, ({pages}) => void update(pages[0]));

export const addNotice = notice =>
  updateNewestPage(page => {
    page.items.unshift(notice);
    page.latestSeq = notice.seq;
  });

export const showNoticesRead = seq =>
  updateNewestPage(page => (page.readSeq = Math.max(seq, page.readSeq)));
