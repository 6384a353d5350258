import {othersWaiting} from '@local-plans/core/planRules';
import {t} from 'i18next';
import {AccessibilityInfo} from 'react-native';
import {useConfirm} from '../../components/ConfirmHost';
import {buzz} from '../../services/haptics';
import {toastRefusal} from '../../services/toasts';
import {useJoinPlanMutation, useLeavePlanMutation} from '../../store/plansApi';
import {isOutsider, wordMySeat} from './signUpState';

function questionBeforeLeaving(plan, wasPromoted) {
  const count = othersWaiting(plan);
  const {title, lineTitle, lineMessage, promoted, action, stay} = t('plans.leave', {
    returnObjects: true,
  });
  const buttons = {action, stay, destructive: true};
  if (plan.myRsvp.state === 'waitlisted')
    return {...buttons, title: lineTitle, message: lineMessage};
  const facts = [wasPromoted && promoted, count && t('plans.leave.message', {count})];
  return {...buttons, title, message: facts.filter(Boolean).join(' ')};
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
    const wasPromoted = plan.myRsvp.state === 'waitlisted' && shown.myRsvp.state === 'going';
    const mustAsk = othersWaiting(shown) > 0 || shown !== plan;
    if (mustAsk && !(await confirm(questionBeforeLeaving(shown, wasPromoted)))) return;
    const {error} = await leavePlan(shown);
    if (error?.plan) return leave(error.plan);
    if (error) toastRefusal(error);
    else buzz('light');
  }

  return {join, leave};
}
