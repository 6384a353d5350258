import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useNow} from '../hooks/useNow';
import {wordAge} from '../utils/wording';
import {Banner} from './Banner';

/** Marks cached data with its age while the query cannot be brought up to date. */
export function SavedCopyBanner({query: {currentData, error, fulfilledTimeStamp, refetch}, style}) {
  const {t} = useTranslation();
  const isOnline = useSelector(state => state.api.config.online);
  useNow();
  if (!currentData || (isOnline && !error)) return null;

  const isOffline = !isOnline || error.code === 'offline';
  const reason = t(isOffline ? 'refusals.offline' : 'common.couldNotUpdate');
  const text = fulfilledTimeStamp
    ? t('common.savedCopy', {reason, age: wordAge(Date.now() - fulfilledTimeStamp)})
    : reason;
  const action = {label: t('common.retry'), onPress: refetch};
  return <Banner icon="cloud-offline-outline" text={text} action={action} style={style} />;
}
