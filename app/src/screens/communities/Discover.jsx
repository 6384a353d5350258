import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Header} from '../../components/Header';
import {Outcome} from '../../components/Outcome';
import {Page} from '../../components/Page';
import {PagedList} from '../../components/PagedList';
import {SearchPill} from '../../components/SearchPill';
import {CategoryStrip} from './CategoryStrip';
import {CommunityRow} from './CommunityRow';
import {CreateCommunityButton} from './CreateCommunityButton';
import {MembershipButton} from './MembershipButton';
import {useDiscover} from './useDiscover';

export function Discover({navigation}) {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const [category, setCategory] = useState();
  const {query, communities, isFiltered, holdOrder} = useDiscover(typed, category);
  const lack = isFiltered ? 'noMatch' : 'empty';
  const list = useRef(null);

  function search(text) {
    setTyped(text);
    list.current.scrollToOffset({offset: 0, animated: false});
  }

  return (
    <Page>
      <Header title={t('communities.discover.title')} actions={<CreateCommunityButton />}>
        <SearchPill label={t('communities.discover.search')} value={typed} onChangeText={search} />
      </Header>
      <PagedList
        ref={list}
        query={query}
        data={communities}
        header={<CategoryStrip value={category} onChange={setCategory} />}
        renderItem={({item}) => (
          <CommunityRow community={item} nextPlan={item.nextPlan}>
            <MembershipButton small pill community={item} onJoin={holdOrder} />
          </CommunityRow>
        )}
        empty={
          <Outcome
            icon="search-outline"
            title={t(`communities.discover.${lack}`)}
            hint={t(`communities.discover.${lack}Hint`)}
            action={{
              label: t('communities.discover.start'),
              onPress: () => navigation.navigate('CommunityForm'),
            }}
          />
        }
      />
    </Page>
  );
}
