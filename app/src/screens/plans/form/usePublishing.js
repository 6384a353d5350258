import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useSaveNew} from '../../../hooks/useSave';
import {toast} from '../../../services/toasts';
import {planPublished} from '../../../store/planHabits';
import {useCreatePlanMutation, useEditPlanMutation} from '../../../store/plansApi';

/** The props of `PlanFields` that publish a new plan. `repeatOf` is the id of the one that it repeats. */
export function usePublishing(repeatOf) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [createPlan] = useCreatePlanMutation();
  const [editPlan] = useEditPlanMutation();

  function amend({id, communityName: name}, changes) {
    // A plan's community never changes.
    if (changes.communityId) toast('info', t('planForm.alreadyPublished', {name}));
    return editPlan({id, ...changes});
  }

  return {
    action: t('planForm.publish'),
    onSave: useSaveNew(fields => createPlan({...fields, repeatOf}), amend),
    onSaved(plan) {
      dispatch(planPublished(plan));
      navigation.replace('Plan', {id: plan.id, share: true});
    },
  };
}
