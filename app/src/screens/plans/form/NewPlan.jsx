import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Awaiting} from '../../../components/Awaiting';
import {Outcome} from '../../../components/Outcome';
import {DISCOVER_ROUTE} from '../../../navigation/discoverRoute';
import {now} from '../../../services/time';
import {planPublished, selectLastCommunityId} from '../../../store/planHabits';
import {useCreatePlanMutation, useEditPlanMutation} from '../../../store/plansApi';
import {changesTo} from '../../../utils/changesTo';
import {newClientId} from '../../../utils/newClientId';
import {newDraft} from './planDraft';
import {PlanFields} from './PlanFields';
import {useActiveCommunities} from './useActiveCommunities';

export function NewPlan({communityId}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const lastId = useSelector(selectLastCommunityId);
  const {query, communities, isSettled} = useActiveCommunities();
  const [createPlan] = useCreatePlanMutation();
  const [editPlan] = useEditPlanMutation();
  const [attempt] = useState(newClientId);
  const [draft, setDraft] = useState(null);

  async function publish(fields) {
    const created = await createPlan({...fields, clientId: `${attempt}-${fields.communityId}`});
    if (created.error) return created;
    // An earlier try whose reply was lost gives its plan back, without what was typed since.
    const {id} = created.data;
    const changes = changesTo(created.data, fields);
    const saved = changes ? await editPlan({id, ...changes}) : created;
    if (saved.error) return saved;
    dispatch(planPublished(saved.data));
    navigation.replace('Plan', {id, share: true});
  }

  const find = id => communities?.find(community => community.id === id);
  if (!draft && communities?.length && (isSettled || !communityId || find(communityId))) {
    const only = communities.length === 1 ? communities[0] : undefined;
    setDraft(newDraft(find(communityId) ?? only ?? find(lastId), now()));
  }

  if (draft) {
    const action = t('planForm.publish');
    return <PlanFields draft={draft} communities={communities} action={action} onSave={publish} />;
  }
  if (!communities || !isSettled || query.error) return <Awaiting query={query} height={72} />;
  return (
    <Outcome
      icon="people-outline"
      title={t('planForm.noCommunity')}
      hint={t('planForm.noCommunityHint')}
      action={{
        label: t('planForm.discover'),
        onPress: () => navigation.popTo('Tabs', DISCOVER_ROUTE),
      }}
    />
  );
}
