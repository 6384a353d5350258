import {isPlanOver} from '@local-plans/core/planRules';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Awaiting} from '../../../components/Awaiting';
import {Outcome} from '../../../components/Outcome';
import {useSaveChanges} from '../../../hooks/useSaveChanges';
import {now} from '../../../services/time';
import {isDetailed} from '../../../store/planCopies';
import {useEditPlanMutation} from '../../../store/plansApi';
import {selectUser} from '../../../store/session';
import {useKnownPlan} from '../useKnownPlan';
import {draftOf} from './planDraft';
import {PlanFields} from './PlanFields';

function refusalToEdit(plan, user) {
  if (plan.organizerId !== user?.id) return 'organizer_only';
  if (plan.status === 'cancelled') return 'plan_cancelled';
  return isPlanOver(plan, now()) ? 'plan_ended' : null;
}

export function EditPlan({id}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const query = useKnownPlan({id});
  const plan = query.currentData;
  const [editPlan] = useEditPlanMutation();
  const [opened, setOpened] = useState(null);
  const saveChanges = useSaveChanges(opened, changes => editPlan({id, ...changes}));

  async function save(fields) {
    const result = await saveChanges(fields);
    if (!result.error) navigation.goBack();
    return result;
  }

  if (opened) {
    const action = t('common.save');
    return (
      <PlanFields draft={draftOf(opened)} saved={plan ?? opened} action={action} onSave={save} />
    );
  }
  if (!plan || !isDetailed(plan)) return <Awaiting query={query} height={72} />;

  const refusal = refusalToEdit(plan, user);
  if (refusal) return <Outcome icon="lock-closed-outline" title={t(`refusals.${refusal}`)} />;
  setOpened(plan);
  return null;
}
