import {isPlanOver} from '@local-plans/core/planRules';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Awaiting} from '../../../components/Awaiting';
import {Outcome} from '../../../components/Outcome';
import {now} from '../../../services/time';
import {isDetailed} from '../../../store/planCopies';
import {useEditPlanMutation} from '../../../store/plansApi';
import {selectUser} from '../../../store/session';
import {useKnownPlan} from '../useKnownPlan';
import {changesTo, draftOf} from './planDraft';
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
  // Edits are measured from the plan as it was opened, so that another device's are not undone.
  const [opened, setOpened] = useState(null);
  const [unanswered, setUnanswered] = useState([]);

  async function save(fields) {
    // A save that timed out may have gone through, so its fields go again even if typed back.
    const resent = Object.fromEntries(unanswered.map(name => [name, fields[name]]));
    const changes = {...resent, ...changesTo(opened, fields)};
    const names = Object.keys(changes);
    const result = names.length ? await editPlan({id, ...changes}) : {};
    if (result.error?.code === 'offline') setUnanswered(names);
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
