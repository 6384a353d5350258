import i18next from 'i18next';
import {Linking} from 'react-native';
import {deviceLanguage} from '../i18n';
import {linkIn, shownLink} from '../navigation/links';
import {watchConnection} from '../services/connectivity';
import {onSessionRefused} from '../services/http';
import {watchOtherTabs} from '../services/otherTabs';
import {keepPageOffline, readLinkPage} from '../services/page';
import {onTimeJump, setClockLead} from '../services/time';
import {serverApi} from './api';
import {clockMeasured, linkKept, planWanted, selectChosenLanguage} from './device';
import {selectStage} from './launch';
import {followOtherTab, loseSession, resumeSession, settleSignOut} from './sessionFlow';
import {syncAccount} from './syncAccount';

/** Shows the language that was chosen, or else the device's. Gives the function that stops it. */
function followLanguage({getState, subscribe}) {
  const fallback = deviceLanguage();
  function follow() {
    const language = selectChosenLanguage(getState()) ?? fallback;
    if (language !== i18next.language) i18next.changeLanguage(language);
  }
  follow();
  return subscribe(follow);
}

/** Ties a restored store to the device. Gives the function that unties it. */
export async function startApp(store) {
  const {dispatch, getState} = store;
  const {onOnline, onOffline} = serverApi.internalActions;

  const keepLink = link => link && dispatch(linkKept(link));

  setClockLead(getState().device.clockLead);
  onSessionRefused(() => dispatch(loseSession(shownLink())));
  const stopFollowingLanguage = followLanguage(store);
  keepLink(linkIn(await Linking.getInitialURL()));
  const {preview, wasPressed} = readLinkPage();
  if (preview) {
    dispatch(
      serverApi.util.upsertQueryEntries([
        {endpointName: 'linkPreview', arg: preview.shareSlug, value: preview},
      ]),
    );
    if (wasPressed) dispatch(planWanted(preview.plan));
  }
  await dispatch(resumeSession());
  keepPageOffline();

  // A member's links are opened by the navigator.
  const links = Linking.addEventListener('url', ({url}) => {
    if (selectStage(getState()) !== 'member') keepLink(linkIn(url));
  });
  const stops = [
    () => links.remove(),
    stopFollowingLanguage,
    onTimeJump(lead => dispatch(clockMeasured(lead))),
    watchOtherTabs(user => dispatch(followOtherTab(user))),
    watchConnection(isOnline => {
      if (isOnline !== getState().api.config.online) dispatch(isOnline ? onOnline() : onOffline());
      if (isOnline) settleSignOut();
    }),
  ];
  dispatch(syncAccount());
  return () => stops.forEach(stop => stop());
}
