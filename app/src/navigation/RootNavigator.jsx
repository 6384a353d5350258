import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {lazy, Suspense, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {ConfirmHost} from '../components/ConfirmHost';
import {PasswordOffer} from '../screens/auth/PasswordOffer';
import {readLinkPage, removeLinkPage} from '../services/page';
import {dismissCountdown} from '../services/toasts';
import {linkKept, selectWaitingLink} from '../store/device';
import {selectStage} from '../store/launch';
import {selectGuestTrail} from '../store/registration';
import {selectUser} from '../store/session';
import {colors} from '../theme';
import {GuestStack} from './GuestStack';
import {LINKING, navigationRef} from './links';

// A browser downloads these only once someone has signed in. They load as one piece, because what
// two lazy pieces share is moved into a file that every visitor downloads.
const later = name => lazy(async () => ({default: (await import('./signedInStacks'))[name]}));

const STACKS = {
  guest: GuestStack,
  setup: later('SetupStack'),
  member: later('MemberStack'),
};

const THEME = {...DefaultTheme, colors: {...DefaultTheme.colors, background: colors.page}};

const routes = (...list) => ({routes: list, index: list.length - 1});

const DISCOVER = routes({
  name: 'Tabs',
  state: routes({name: 'Communities', state: routes({name: 'MyCommunities'}, {name: 'Discover'})}),
});

/** Where a member lands: on a link that is waiting, else a newcomer on Discover. */
function memberLanding(link, previousStage) {
  if (link) return routes({name: 'Tabs'}, link);
  return previousStage === 'setup' ? DISCOVER : undefined;
}

/** A link waits until the profile is saved, unless its screen needs none. */
const setupLanding = link =>
  LINKING.setup.config.screens[link?.name] && routes({name: 'Setup'}, link);

/** Where a guest lands: on the plan that was shared with them, or further on if they had gone on. */
function guestLanding(link, trail) {
  const shared = link?.params?.slug ? [{name: 'SharedPlan', params: {slug: link.params.slug}}] : [];
  const names = !trail.length && readLinkPage().wasPressed ? ['CodeSignIn'] : trail;
  const above = [...shared, ...names.map(name => ({name}))];
  return above.length ? routes({name: 'Welcome'}, ...above) : undefined;
}

export function RootNavigator() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const stage = useSelector(selectStage);
  const link = useSelector(selectWaitingLink);
  const guestTrail = useSelector(selectGuestTrail, shallowEqual);
  const userId = useSelector(state => selectUser(state)?.id);

  const [stages, setStages] = useState({current: stage, previous: null});
  if (stages.current !== stage) setStages({current: stage, previous: stages.current});
  if (!stage) return null;

  const landing = {
    guest: guestLanding(link, guestTrail),
    setup: setupLanding(link),
    member: memberLanding(link, stages.previous),
  }[stage];

  function takeOver() {
    removeLinkPage();
    if (landing?.routes.includes(link)) dispatch(linkKept(null));
  }

  const StageStack = STACKS[stage];
  return (
    <Suspense>
      <NavigationContainer
        key={`${stage} ${userId}`}
        ref={navigationRef}
        theme={THEME}
        linking={LINKING[stage]}
        documentTitle={{formatter: () => t('common.appName')}}
        initialState={landing}
        onStateChange={dismissCountdown}
        onReady={takeOver}>
        {/* In here, a question goes with the account that it was put to. */}
        <ConfirmHost>
          <StageStack />
          <PasswordOffer />
        </ConfirmHost>
      </NavigationContainer>
    </Suspense>
  );
}
