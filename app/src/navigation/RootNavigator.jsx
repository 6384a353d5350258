import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {lazy, Suspense, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {ConfirmHost} from '../components/ConfirmHost';
import {selectWaitingSlug, slugKept} from '../store/device';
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

/** Where a member lands: on a shared link that is waiting, else a newcomer on Discover. */
function landing(slug, previousStage) {
  if (slug) return routes({name: 'Tabs'}, {name: 'Plan', params: {slug}});
  return previousStage === 'setup' ? DISCOVER : undefined;
}

export function RootNavigator() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const stage = useSelector(selectStage);
  const slug = useSelector(selectWaitingSlug);
  const guestTrail = useSelector(selectGuestTrail, shallowEqual);
  const userId = useSelector(state => selectUser(state)?.id);

  const [stages, setStages] = useState({current: stage, previous: null});
  if (stages.current !== stage) setStages({current: stage, previous: stages.current});
  if (!stage) return null;

  const isMember = stage === 'member';
  const starts = {
    guest: guestTrail && routes(...guestTrail.map(name => ({name}))),
    member: landing(slug, stages.previous),
  };
  const StageStack = STACKS[stage];
  return (
    <Suspense>
      <NavigationContainer
        key={`${stage} ${userId}`}
        ref={navigationRef}
        theme={THEME}
        linking={LINKING[stage]}
        documentTitle={{formatter: () => t('common.appName')}}
        initialState={starts[stage]}
        onReady={() => isMember && dispatch(slugKept(null))}>
        {/* In here, a question goes with the account that it was put to. */}
        <ConfirmHost>
          <StageStack />
        </ConfirmHost>
      </NavigationContainer>
    </Suspense>
  );
}
