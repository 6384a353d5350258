import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {Outcome} from '../../components/Outcome';
import {Page} from '../../components/Page';
import {PagedList} from '../../components/PagedList';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useMyCommunitiesInfiniteQuery} from '../../store/communitiesApi';
import {CommunityRow} from './CommunityRow';
import {CreateCommunityButton} from './CreateCommunityButton';
import {MembershipBadge} from './MembershipBadge';
import {isAdmin, isMember} from './standing';

export function MyCommunities({navigation}) {
  const {t} = useTranslation();
  const query = useMyCommunitiesInfiniteQuery();
  // No event tells an admin of a new request.
  useRefetchOnFocus(query);

  function markOf(community) {
    const {pendingCount: count, myMembership} = community;
    if (count > 0) return <Badge tone="warning" label={t('communities.requestCount', {count})} />;
    const isPlainMember = isMember(community) && !isAdmin(community);
    return !isPlainMember && <MembershipBadge membership={myMembership} />;
  }

  return (
    <Page>
      <Header back={false} title={t('common.tabs.Communities')} actions={<CreateCommunityButton />}>
        <Button
          kind="light"
          pill
          icon="compass-outline"
          label={t('communities.mine.discover')}
          onPress={() => navigation.navigate('Discover')}
        />
      </Header>
      <PagedList
        query={query}
        renderItem={({item}) => <CommunityRow community={item}>{markOf(item)}</CommunityRow>}
        empty={
          <Outcome
            icon="people-outline"
            title={t('communities.mine.empty')}
            hint={t('communities.mine.emptyHint')}
          />
        }
      />
    </Page>
  );
}
