import {useTranslation} from 'react-i18next';
import {Header} from '../../components/Header';
import {Outcome} from '../../components/Outcome';
import {Page} from '../../components/Page';
import {PagedList} from '../../components/PagedList';
import {useBlocksInfiniteQuery} from '../../store/blocksApi';
import {BlockedRow} from './BlockedRow';

export function Blocked() {
  const {t} = useTranslation();
  const query = useBlocksInfiniteQuery();

  return (
    <Page>
      <Header title={t('safety.blocked.title')} />
      <PagedList
        query={query}
        keyExtractor={block => block.blockedId}
        renderItem={({item}) => <BlockedRow person={item.user} />}
        empty={
          <Outcome
            icon="shield-checkmark-outline"
            title={t('safety.blocked.empty')}
            hint={t('safety.blocked.emptyHint')}
          />
        }
      />
    </Page>
  );
}
