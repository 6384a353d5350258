import {othersWaiting} from '@local-plans/core/planRules';
import {t} from 'i18next';
import {AccessibilityInfo} from 'react-native';
import {useConfirm} from '../../components/ConfirmHost';
import {buzz} from '../../services/haptics';
import {toastRefusal} from '../../services/toasts';
import {useJoinPlanMutation, useLeavePlanMutation} from '../../store/plansApi';
import {isOutsider, wordMySeat} from './signUpState';

function questionBeforeLeaving(plan) {
  const count = othersWaiting(plan);
  const words = t('plans.leave', {returnObjects: true});
  return plan.myRsvp.state === 'waitlisted'
    ? {...words, title: words.lineTitle, message: words.lineMessage}
    : {...words, message: t('plans.leave.message', {count})};
}

/** Joining and leaving a plan, as it is shown. Nothing changes until the server has answered. */
export function useSignUp(plan) {
  const confirm = useConfirm();
  const [joinPlan] = useJoinPlanMutation();
  const [leavePlan] = useLeavePlanMutation();

  async function join() {
    const {data} = await joinPlan({...plan, joinCommunity: isOutsider(plan)});
    if (!data?.myRsvp) return;
    buzz(data.myRsvp.state === 'going' ? 'success' : 'warning');
    AccessibilityInfo.announceForAccessibility(wordMySeat(data.myRsvp));
  }

  /** If more is at stake than was `shown`, the server says how things stand, and the user is asked. */
  async function leave(shown = plan) {
    const mustAsk = othersWaiting(shown) > 0 || shown !== plan;
    if (mustAsk && !(await confirm({...questionBeforeLeaving(shown), destructive: true}))) return;
    const {error} = await leavePlan(shown);
    if (error?.plan) return leave(error.plan);
    if (error) toastRefusal(error);
    else buzz('light');
  }

  return {join, leave};
}
