import i18next from 'i18next';
import {Linking} from 'react-native';
import {deviceLanguage} from '../i18n';
import {slugIn} from '../navigation/links';
import {watchConnection} from '../services/connectivity';
import {onSessionRefused} from '../services/http';
import {watchOtherTabs} from '../services/otherTabs';
import {serverApi} from './api';
import {slugKept} from './device';
import {selectStage} from './launch';
import {followOtherTab, loseSession, resumeSession, settleSignOut} from './sessionFlow';
import {syncAccount} from './syncAccount';

function followLanguage({getState}) {
  const language = getState().device.language ?? deviceLanguage();
  if (language !== i18next.language) i18next.changeLanguage(language);
}

/** Ties a restored store to the device. Gives the function that unties it. */
export async function startApp(store) {
  const {dispatch, getState} = store;
  const {onOnline, onOffline} = serverApi.internalActions;

  function keepSlug(url) {
    const slug = slugIn(url);
    if (slug) dispatch(slugKept(slug));
  }

  onSessionRefused(() => dispatch(loseSession()));
  followLanguage(store);
  keepSlug(await Linking.getInitialURL());
  await dispatch(resumeSession());

  // A member's links are opened by the navigator.
  const links = Linking.addEventListener('url', ({url}) => {
    if (selectStage(getState()) !== 'member') keepSlug(url);
  });
  const stops = [
    () => links.remove(),
    store.subscribe(() => followLanguage(store)),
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
