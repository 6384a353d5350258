import i18next from 'i18next';
import {tellOtherTabs} from '../services/otherTabs';
import {pagedList, serverApi} from './api';
import {userSaved} from './session';
import {syncAccount} from './syncAccount';

/** An `onQueryStarted` that runs only if the server agrees. */
const onSuccess =
  act =>
  (_, {dispatch, queryFulfilled}) =>
    queryFulfilled.then(
      ({data}) => act(dispatch, data),
      () => {},
    );

export const {
  useSendCodeMutation,
  useSaveProfileMutation,
  useSetPasswordMutation,
  useDeleteAccountMutation,
  useDevicesInfiniteQuery,
  useEndSessionMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    /** Starts an attempt, which with a `password` is a sign-up, or resends the code of `attemptId`. */
    sendCode: build.mutation({
      query: body => ({
        method: 'POST',
        url: body.password ? '/auth/signup' : '/auth/code/request',
        data: {...body, language: i18next.language},
        anonymous: true,
      }),
    }),
    saveProfile: build.mutation({
      query: data => ({method: 'PUT', url: '/me', data}),
      onQueryStarted: onSuccess((dispatch, user) => {
        dispatch(userSaved(user));
        tellOtherTabs(user);
      }),
    }),
    setPassword: build.mutation({
      query: data => ({method: 'PUT', url: '/me/password', data}),
      onQueryStarted: onSuccess(dispatch => dispatch(syncAccount())),
    }),
    deleteAccount: build.mutation({query: data => ({method: 'DELETE', url: '/me', data})}),
    devices: build.infiniteQuery(pagedList(() => ({url: '/me/sessions'}), ['Devices'])),
    endSession: build.mutation({
      query: id => ({method: 'DELETE', url: `/me/sessions/${id}`}),
      invalidatesTags: ['Devices'],
    }),
  }),
});
