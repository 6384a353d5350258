import {isPlanOver} from '@local-plans/core/planRules';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Outcome} from '../../components/Outcome';
import {PagedList} from '../../components/PagedList';
import {useNow} from '../../hooks/useNow';
import {useListedPlans} from '../../hooks/usePlans';
import {useCommunityPlansInfiniteQuery} from '../../store/plansApi';
import {usePostsInfiniteQuery} from '../../store/postsApi';
import {space} from '../../theme';
import {PlanRow} from '../plans/PlanRow';
import {AboutCard} from './AboutCard';
import {isAdmin, isMember} from './permissions';
import {PostCard} from './PostCard';
import {Segments} from './Segments';

/** A community that the user may read. Both tabs share one list, so its top stays in place. */
export function CommunityTabs({community}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState('posts');
  const {id: communityId} = community;
  const [showsBlocked, setShowsBlocked] = useState(false);
  const posts = usePostsInfiniteQuery({
    communityId,
    withBlocked: (showsBlocked && isAdmin(community)) || undefined,
  });
  const blockedCount = posts.data?.pages[0].blockedCount;

  const now = useNow();
  const plans = useCommunityPlansInfiniteQuery(communityId);
  const upcoming = useListedPlans(
    plans,
    plan => plan.communityId === communityId && !isPlanOver(plan, now),
  );

  const lists = {
    posts: {
      query: posts,
      renderItem: ({item}) => <PostCard post={item} canRemove={isAdmin(community)} />,
      empty: <Outcome icon="chatbubbles-outline" title={t('posts.empty')} />,
    },
    plans: {
      query: plans,
      data: upcoming,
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
          onPress={() => navigation.navigate('Composer', {communityId})}
        />
      )}
      {tab === 'posts' && blockedCount > 0 && (
        <Button
          kind="text"
          small
          label={t(showsBlocked ? 'posts.hideBlocked' : 'posts.showBlocked', {count: blockedCount})}
          onPress={() => setShowsBlocked(!showsBlocked)}
        />
      )}
    </>
  );

  return <PagedList header={header} contentStyle={styles.list} {...lists[tab]} />;
}

const styles = StyleSheet.create({
  list: {paddingTop: space.md},
});
