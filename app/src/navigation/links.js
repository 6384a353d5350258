import {
  createNavigationContainerRef,
  findFocusedRoute,
  getPathFromState,
} from '@react-navigation/native';
import {linkOrigin} from '../services/settings';

/** The slug of a share link, or undefined for any other address. */
export const slugIn = url => /^\w+:\/\/[^/]+\/p\/([^/?#]+)/.exec(url ?? '')?.[1];

export const navigationRef = createNavigationContainerRef();

/** The slug of the share link that the screen now showing was opened by, if any. */
export const shownSlug = () =>
  navigationRef.isReady() ? navigationRef.getCurrentRoute().params?.slug : undefined;

/** A plan is at the link that opened it, and its share sheet is no part of its address. */
function addressOf(state, config) {
  const {name, params} = findFocusedRoute(state);
  if (name !== 'Plan') return getPathFromState(state, config);
  return params.slug ? `/p/${params.slug}` : `/app/plans/${params.id}`;
}

const linkingOf = config => ({
  prefixes: [linkOrigin],
  config,
  getPathFromState: addressOf,
  // The link that launched the app is kept in the store, where it survives registration.
  getInitialURL: () => null,
});

/** Each stage's screens by address. In a browser these are the address bar's paths. */
export const LINKING = {
  guest: linkingOf({
    initialRouteName: 'Welcome',
    screens: {
      Welcome: '',
      SignUp: 'app/sign-up',
      SignIn: 'app/sign-in',
      CodeSignIn: 'app/sign-in-with-code',
      ForgotPassword: 'app/forgot-password',
      Code: 'app/code',
    },
  }),

  setup: linkingOf({screens: {Setup: 'app/setup'}}),

  member: linkingOf({
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Map: '',
          Communities: {
            initialRouteName: 'MyCommunities',
            screens: {MyCommunities: 'app/communities', Discover: 'app/discover'},
          },
          Calendar: 'app/calendar',
          Profile: 'app/profile',
        },
      },
      EditProfile: 'app/profile/edit',
      Password: 'app/profile/password',
      Devices: 'app/profile/devices',
      DeleteAccount: 'app/profile/delete',
      Chat: 'app/plans/:planId/chat',
      Community: 'app/communities/:id',
      CommunityForm: 'app/community-form/:id?',
      Members: 'app/communities/:id/members',
      Composer: 'app/communities/:communityId/write',
      Plan: {path: 'app/plans/:id', alias: ['p/:slug']},
      Attendees: 'app/plans/:id/people',
      PlanForm: 'app/plan-form',
      Blocked: 'app/blocked',
      Moderation: 'app/moderation/:communityId?',
    },
  }),
};
