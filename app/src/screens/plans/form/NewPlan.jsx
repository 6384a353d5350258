import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Awaiting} from '../../../components/Awaiting';
import {Outcome} from '../../../components/Outcome';
import {useEveryPage} from '../../../hooks/useFresh';
import {discoverParams} from '../../../navigation/links';
import {now} from '../../../services/time';
import {itemsOf} from '../../../store/api';
import {useMyCommunitiesInfiniteQuery} from '../../../store/communitiesApi';
import {selectLastCommunityId} from '../../../store/planHabits';
import {isMember} from '../../communities/permissions';
import {newDraft} from './planDraft';
import {PlanFields} from './PlanFields';
import {usePublishing} from './usePublishing';

export function NewPlan({communityId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const lastId = useSelector(selectLastCommunityId);
  const query = useEveryPage(useMyCommunitiesInfiniteQuery());
  const communities = itemsOf(query.currentData)?.filter(isMember);
  const isSettled = !query.isFetching && (!query.hasNextPage || query.error);
  const publishing = usePublishing();
  const [draft, setDraft] = useState(null);

  const find = id => communities?.find(community => community.id === id);
  if (!draft && communities?.length && (isSettled || !communityId || find(communityId))) {
    const only = communities.length === 1 ? communities[0] : undefined;
    setDraft(newDraft(find(communityId) ?? only ?? find(lastId), now()));
  }

  if (draft) return <PlanFields draft={draft} communities={communities} {...publishing} />;
  if (!communities || !isSettled || query.error) return <Awaiting query={query} height={72} />;
  return (
    <Outcome
      icon="people-outline"
      title={t('planForm.noCommunity')}
      hint={t('planForm.noCommunityHint')}
      action={{
        label: t('planForm.discover'),
        onPress: () => navigation.popTo('Tabs', discoverParams()),
      }}
    />
  );
}
