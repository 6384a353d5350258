import {isPlanOver} from '@local-plans/core/planRules';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Awaiting} from '../../../components/Awaiting';
import {Outcome} from '../../../components/Outcome';
import {usePlan} from '../../../hooks/usePlans';
import {useSaveChanges} from '../../../hooks/useSave';
import {now} from '../../../services/time';
import {isDetailed} from '../../../store/plans';
import {useEditPlanMutation} from '../../../store/plansApi';
import {selectUser} from '../../../store/session';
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
  const query = usePlan({id});
  const plan = query.currentData;
  const [editPlan] = useEditPlanMutation();
  const [opened, setOpened] = useState(null);
  const saveChanges = useSaveChanges(opened, changes => editPlan({id, ...changes}));

  if (opened) {
    const action = t('common.save');
    return (
      <PlanFields
        draft={draftOf(opened)}
        saved={plan ?? opened}
        action={action}
        onSave={saveChanges}
        onSaved={() => navigation.goBack()}
      />
    );
  }
  if (!plan || !isDetailed(plan)) return <Awaiting query={query} height={72} />;

  const refusal = refusalToEdit(plan, user);
  if (refusal) return <Outcome icon="lock-closed-outline" title={t(`refusals.${refusal}`)} />;
  setOpened(plan);
  return null;
}
