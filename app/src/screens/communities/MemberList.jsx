import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Outcome} from '../../components/Outcome';
import {PagedList} from '../../components/PagedList';
import {useMembersInfiniteQuery} from '../../store/communitiesApi';
import {space} from '../../theme';
import {MemberRow} from './MemberRow';
import {isAdmin} from './permissions';
import {Segments} from './Segments';

/** Admins also get the requests, which come first while any are waiting, and the bans. */
export function MemberList({community, initialStatus, q}) {
  const {t} = useTranslation();
  const [tab, setTab] = useState(initialStatus ?? (community.pendingCount ? 'pending' : 'active'));
  const status = isAdmin(community) ? tab : 'active';
  const query = useMembersInfiniteQuery({id: community.id, status, q});
  const labels = t('communities.members.tabs', {returnObjects: true});

  return (
    <PagedList
      query={query}
      header={isAdmin(community) && <Segments labels={labels} value={tab} onChange={setTab} />}
      keyExtractor={member => member.user.id}
      renderItem={({item}) => <MemberRow community={community} member={item} />}
      empty={
        <Outcome
          icon="people-outline"
          title={t(`communities.members.empty.${q ? 'search' : status}`)}
        />
      }
      contentStyle={isAdmin(community) && styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: {paddingTop: space.md},
});
