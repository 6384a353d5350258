import i18next from 'i18next';
import {Linking} from 'react-native';
import {deviceLanguage} from '../i18n';
import {shownSlug, slugIn} from '../navigation/links';
import {watchConnection} from '../services/connectivity';
import {onSessionRefused} from '../services/http';
import {watchOtherTabs} from '../services/otherTabs';
import {serverApi} from './api';
import {slugKept} from './device';
import {selectStage} from './launch';
import {followOtherTab, loseSession, resumeSession, settleSignOut} from './sessionFlow';
import {syncAccount} from './syncAccount';

/** Shows the language that was chosen, or else the device's. Gives the function that stops it. */
function followLanguage({getState, subscribe}) {
  const fallback = deviceLanguage();
  function follow() {
    const language = getState().device.language ?? fallback;
    if (language !== i18next.language) i18next.changeLanguage(language);
  }
  follow();
  return subscribe(follow);
}

/** Ties a restored store to the device. Gives the function that unties it. */
export async function startApp(store) {
  const {dispatch, getState} = store;
  const {onOnline, onOffline} = serverApi.internalActions;

  const keepSlug = slug => slug && dispatch(slugKept(slug));

  onSessionRefused(() => {
    // A link can be what first shows that a session has ended, and it still opens after Sign in.
    keepSlug(shownSlug());
    dispatch(loseSession());
  });
  const stopFollowingLanguage = followLanguage(store);
  keepSlug(slugIn(await Linking.getInitialURL()));
  await dispatch(resumeSession());

  // A member's links are opened by the navigator.
  const links = Linking.addEventListener('url', ({url}) => {
    if (selectStage(getState()) !== 'member') keepSlug(slugIn(url));
  });
  const stops = [
    () => links.remove(),
    stopFollowingLanguage,
    watchOtherTabs(user => dispatch(followOtherTab(user))),
    watchConnection(isOnline => {
      if (isOnline !== getState().api.config.online) dispatch(isOnline ? onOnline() : onOffline());
      if (!isOnline) return;
      settleSignOut();
      dispatch(syncAccount());
    }),
  ];
  return () => stops.forEach(stop => stop());
}
