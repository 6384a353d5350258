import {useTranslation} from 'react-i18next';
import {SettingsRow} from '../../components/SettingsRow';
import {useFresh} from '../../hooks/useFresh';
import {itemsOf} from '../../store/api';
import {useReportsInfiniteQuery} from '../../store/safetyApi';

/** The central queue, with how much waits in it, and the suspensions. */
export function ModeratorRows({open}) {
  const {t} = useTranslation();
  const {currentData, hasNextPage} = useFresh(useReportsInfiniteQuery({}));
  const count = itemsOf(currentData)?.length;
  return (
    <>
      <SettingsRow
        icon="shield-checkmark-outline"
        label={t('profile.moderation')}
        detail={
          count > 0 && t(hasNextPage ? 'safety.queue.moreThan' : 'safety.queue.count', {count})
        }
        onPress={open('Moderation')}
      />
      <SettingsRow
        icon="person-remove-outline"
        label={t('safety.suspensions.title')}
        onPress={open('Suspensions')}
      />
    </>
  );
}
