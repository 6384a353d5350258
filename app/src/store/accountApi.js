import i18next from 'i18next';
import {tellOtherTabs} from '../services/otherTabs';
import {toast} from '../services/toasts';
import {onSuccess, pagedList, serverApi} from './api';
import {userSaved} from './session';
import {finishDeletion} from './sessionFlow';
import {syncAccount} from './syncAccount';

/** A write that the server answers with the account. */
const accountWrite = (method, url) => ({
  query: data => ({method, url, data}),
  onQueryStarted: onSuccess((dispatch, user) => {
    dispatch(userSaved(user));
    tellOtherTabs(user);
  }),
});

const passwordWrite = (method, url) => ({
  query: data => ({method, url, data}),
  onQueryStarted: onSuccess(dispatch => {
    toast('success', i18next.t('auth.password.changed'));
    dispatch(syncAccount());
  }),
});

export const {
  useSendCodeMutation,
  useCodeDeliveryQuery,
  useSaveProfileMutation,
  useStartAddressChangeMutation,
  useFinishAddressChangeMutation,
  useAcceptPasswordMutation,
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
    codeDelivery: build.query({
      query: ({attemptId}) => ({url: `/auth/attempts/${attemptId}`, anonymous: true}),
    }),
    saveProfile: build.mutation(accountWrite('PATCH', '/me')),
    startAddressChange: build.mutation({query: data => ({method: 'POST', url: '/me/email', data})}),
    finishAddressChange: build.mutation(accountWrite('POST', '/me/email/verify')),
    setPassword: build.mutation(passwordWrite('PUT', '/me/password')),
    acceptPassword: build.mutation(passwordWrite('POST', '/me/password/accept')),
    deleteAccount: build.mutation({
      query: data => ({method: 'DELETE', url: '/me', data}),
      onQueryStarted: onSuccess(dispatch => dispatch(finishDeletion())),
    }),
    devices: build.infiniteQuery(pagedList(() => ({url: '/me/sessions'}), ['Devices'])),
    endSession: build.mutation({
      query: id => ({method: 'DELETE', url: `/me/sessions/${id}`}),
      invalidatesTags: ['Devices'],
    }),
  }),
});
