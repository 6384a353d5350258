import {cleanSlug} from '@local-plans/core/text';
import {
  createNavigationContainerRef,
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
} from '@react-navigation/native';
import {linkOrigin} from '../services/settings';

// The screens that a link can be sent to, and so those that wait for someone to sign in.
const LINKED_SCREENS = [
  'Plan',
  'Chat',
  'Attendees',
  'Community',
  'Members',
  'Moderation',
  'DeleteAccount',
];

const asLink = ({name, params} = {}) => (LINKED_SCREENS.includes(name) ? {name, params} : null);

/** The params of `Tabs` that open Discover. React Navigation acts on each such object only once. */
export const discoverParams = () => ({
  screen: 'Communities',
  params: {screen: 'Discover', initial: false},
});

export const navigationRef = createNavigationContainerRef();

export const shownRoute = () =>
  navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;

export const shownLink = () => asLink(shownRoute());

const stateAt = (path, config) =>
  getStateFromPath(
    path.replace(/^\/?p\/(.+)/, (_, typed) => `/p/${cleanSlug(typed) || typed}`),
    config,
  );

/** The screen that an address leads a member to, if it is one to wait for. */
export function linkIn(url) {
  const state = url && stateAt(url.replace(/^\w+:\/\/[^/]+|#.*/g, ''), LINKING.member.config);
  return state ? asLink(findFocusedRoute(state)) : null;
}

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
  getStateFromPath: stateAt,
  // The link that launched the app is kept in the store, where it survives registration.
  getInitialURL: () => null,
});

/** Each stage's screens by address. In a browser these are the address bar's paths. */
export const LINKING = {
  guest: linkingOf({
    initialRouteName: 'Welcome',
    screens: {
      Welcome: '',
      SharedPlan: 'p/:slug',
      SignUp: 'app/sign-up',
      SignIn: 'app/sign-in',
      CodeSignIn: 'app/sign-in-with-code',
      ForgotPassword: 'app/forgot-password',
      Code: 'app/code',
    },
  }),

  setup: linkingOf({
    initialRouteName: 'Setup',
    screens: {Setup: 'app/setup', DeleteAccount: 'app/profile/delete'},
  }),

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
      ChangeEmail: 'app/profile/email',
      Notices: 'app/notices',
      Suspensions: 'app/suspensions',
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
