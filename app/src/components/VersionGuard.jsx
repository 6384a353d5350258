import {isOlder} from '@local-plans/core/versions';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState, Linking, Platform} from 'react-native';
import {useSelector} from 'react-redux';
import {installedVersion} from '../services/installedVersion';
import {request} from '../services/http';
import {selectStage} from '../store/launch';
import {Button} from './Button';
import {Interruption} from './Interruption';

/** This app's page in the phone's store. Apple's is known only once the build is given its id. */
function storePageUrl() {
  if (Platform.OS === 'android') {
    return 'https://play.google.com/store/apps/details?id=app.localplans';
  }
  const id = process.env.EXPO_PUBLIC_APP_STORE_ID?.match(/\d{6,}/)?.[0];
  return id && `https://apps.apple.com/app/id${id}`;
}

/**
 * Asked at launch, at each sign-in or sign-out and on each return to the app. It is never taken from
 * the saved copy, so that an app opened offline still shows its plans.
 */
function useMinAppVersion() {
  const stage = useSelector(selectStage);
  const [minimum, setMinimum] = useState(null);

  useEffect(() => {
    if (!stage) return undefined;
    const ask = () =>
      request({url: '/config', anonymous: true}).then(
        config => setMinimum(config.minAppVersion),
        () => {},
      );
    ask();
    const returns = AppState.addEventListener('change', state => state === 'active' && ask());
    return () => returns.remove();
  }, [stage]);

  return minimum;
}

/** Asks for an update, in place of the app, where the server no longer serves this version. */
export function VersionGuard({children}) {
  const {t} = useTranslation();
  const minimum = useMinAppVersion();
  const [hasNoStore, setHasNoStore] = useState(false);
  if (!minimum || !isOlder(installedVersion, minimum)) return children;

  const url = storePageUrl();
  return (
    <Interruption
      icon="arrow-up-circle-outline"
      title={t('service.update.title')}
      hint={t(hasNoStore ? 'service.update.noStore' : 'service.update.hint', {
        version: installedVersion,
      })}>
      {url && (
        <Button
          label={t('service.update.action')}
          onPress={() => Linking.openURL(url).catch(() => setHasNoStore(true))}
        />
      )}
    </Interruption>
  );
}
