import {useTranslation} from 'react-i18next';
import {Header} from '../../components/Header';
import {Outcome} from '../../components/Outcome';
import {Page} from '../../components/Page';
import {PagedList} from '../../components/PagedList';
import {useNow} from '../../hooks/useNow';
import {useReportsInfiniteQuery} from '../../store/safetyApi';
import {ReportCard} from './ReportCard';

/** A community's queue, or the central one when no community is named. */
export function Moderation({route}) {
  const {t} = useTranslation();
  const communityId = route.params?.communityId;
  const query = useReportsInfiniteQuery({communityId});
  const now = useNow();
  const isCentral = !communityId;

  return (
    <Page>
      <Header title={t('safety.queue.title')} subtitle={isCentral && t('safety.queue.central')} />
      <PagedList
        query={query}
        renderItem={({item}) => <ReportCard report={item} isCentral={isCentral} now={now} />}
        empty={
          <Outcome
            icon="checkmark-done-outline"
            title={t('safety.queue.empty')}
            hint={t('safety.queue.emptyHint')}
          />
        }
      />
    </Page>
  );
}
