import {isOlder} from '@local-plans/core/versions';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState, Linking} from 'react-native';
import {useSelector} from 'react-redux';
import {installedVersion} from '../services/installedVersion';
import {request} from '../services/http';
import {storePageUrl} from '../services/storePage';
import {selectStage} from '../store/launch';
import {Button} from './Button';
import {Interruption} from './Interruption';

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
