import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {Outcome} from '../../components/Outcome';
import {Page} from '../../components/Page';
import {PagedList} from '../../components/PagedList';
import {useMyCommunitiesInfiniteQuery} from '../../store/communitiesApi';
import {space} from '../../theme';
import {Bell} from '../notices/Bell';
import {CommunityRow} from './CommunityRow';
import {CreateCommunityButton} from './CreateCommunityButton';
import {MembershipBadge} from './MembershipBadge';
import {isAdmin, isMember} from './permissions';

export function MyCommunities({navigation}) {
  const {t} = useTranslation();
  const query = useMyCommunitiesInfiniteQuery();

  function markOf(community) {
    const {pendingCount, reportCount, myMembership} = community;
    if (pendingCount || reportCount) {
      return (
        <View style={styles.counts}>
          {pendingCount > 0 && (
            <Badge tone="warning" label={t('communities.requestCount', {count: pendingCount})} />
          )}
          {reportCount > 0 && (
            <Badge tone="error" label={t('safety.queue.count', {count: reportCount})} />
          )}
        </View>
      );
    }
    const isPlainMember = isMember(community) && !isAdmin(community);
    return !isPlainMember && <MembershipBadge membership={myMembership} />;
  }

  return (
    <Page>
      <Header
        back={false}
        title={t('common.tabs.Communities')}
        actions={
          <>
            <CreateCommunityButton />
            <Bell />
          </>
        }>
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

const styles = StyleSheet.create({
  counts: {alignItems: 'flex-end', gap: space.xs},
});
