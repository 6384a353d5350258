import {useTranslation} from 'react-i18next';
import {wordRefusal, wordWait} from '../services/toasts';
import {isDenial} from '../store/api';
import {Outcome} from './Outcome';

/** Says why a query has nothing to show, and offers to retry where that could help. */
export function LoadFailure({query: {error, refetch, isFetching}}) {
  const {t} = useTranslation();
  const reason = [wordRefusal(error), error.retryAfter && wordWait(error.retryAfter)]
    .filter(Boolean)
    .join(' ');
  if (isDenial(error)) {
    const icon = error.status === 404 ? 'search-outline' : 'lock-closed-outline';
    return <Outcome icon={icon} title={reason} />;
  }

  const isOffline = error.code === 'offline';
  return (
    <Outcome
      icon="cloud-offline-outline"
      title={isOffline ? reason : t('common.couldNotLoad')}
      hint={isOffline ? t('common.offlineHint') : reason}
      action={{label: t('common.retry'), busy: isFetching, onPress: refetch}}
    />
  );
}
