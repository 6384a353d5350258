import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Outcome} from '../../components/Outcome';
import {PagedList} from '../../components/PagedList';
import {useCommunityPlansInfiniteQuery} from '../../store/communitiesApi';
import {usePostsInfiniteQuery} from '../../store/postsApi';
import {space} from '../../theme';
import {PlanRow} from '../plans/PlanRow';
import {AboutCard} from './AboutCard';
import {PostCard} from './PostCard';
import {Segments} from './Segments';
import {isAdmin, isMember} from './standing';

/** A community that the user may read. Both tabs share one list, so its top stays in place. */
export function CommunityTabs({community}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState('posts');
  const posts = usePostsInfiniteQuery(community.id);
  const plans = useCommunityPlansInfiniteQuery(community.id);

  const lists = {
    posts: {
      query: posts,
      renderItem: ({item}) => <PostCard post={item} canRemove={isAdmin(community)} />,
      empty: <Outcome icon="chatbubbles-outline" title={t('posts.empty')} />,
    },
    plans: {
      query: plans,
      renderItem: ({item}) => <PlanRow plan={item} />,
      empty: <Outcome icon="calendar-outline" title={t('communities.detail.noPlans')} />,
    },
  };

  const header = (
    <>
      <AboutCard community={community} />
      <Segments
        labels={{posts: t('communities.detail.posts'), plans: t('communities.detail.plans')}}
        value={tab}
        onChange={setTab}
      />
      {tab === 'posts' && isMember(community) && (
        <Button
          kind="outline"
          small
          icon="create-outline"
          label={t('posts.write')}
          onPress={() => navigation.navigate('Composer', {communityId: community.id})}
        />
      )}
    </>
  );

  return <PagedList header={header} contentStyle={styles.list} {...lists[tab]} />;
}

const styles = StyleSheet.create({
  list: {paddingTop: space.md},
});
