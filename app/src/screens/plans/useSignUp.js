import {seatsLeft} from '@local-plans/core/planRules';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useDispatch} from 'react-redux';
import {useConfirm} from '../../components/ConfirmHost';
import {buzz} from '../../services/haptics';
import {toastRefusal} from '../../services/toasts';
import {registerForNotices} from '../../store/notices';
import {plansApi, useJoinPlanMutation, useLeavePlanMutation} from '../../store/plansApi';
import {isOutsider, wordMyPlace} from './standing';

/** Joining and leaving a plan. Nothing is shown until the server has answered. */
export function useSignUp(plan) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [joinPlan] = useJoinPlanMutation();
  const [leavePlan] = useLeavePlanMutation();
  const {id} = plan;

  async function join() {
    const {data} = await joinPlan({id, joinCommunity: isOutsider(plan)});
    if (!data?.myRsvp) return;
    buzz(data.myRsvp.state === 'going' ? 'success' : 'warning');
    AccessibilityInfo.announceForAccessibility(wordMyPlace(data.myRsvp));
    dispatch(registerForNotices());
  }

  /** A card does not say who is waiting, so a full plan is read afresh. */
  async function mayLeave() {
    if (seatsLeft(plan) > 0) return true;
    const {data, error} = await dispatch(
      plansApi.endpoints.plan.initiate({id}, {subscribe: false, forceRefetch: true}),
    );
    if (error) {
      toastRefusal(error);
      return false;
    }
    const isWaiting = data.myRsvp?.state === 'waitlisted';
    const count = data.waitingCount - (isWaiting ? 1 : 0);
    if (!count) return true;
    return confirm({
      title: t(isWaiting ? 'plans.leave.lineTitle' : 'plans.leave.title'),
      message: isWaiting ? t('plans.leave.lineMessage') : t('plans.leave.message', {count}),
      action: t('plans.leave.action'),
      stay: t('plans.leave.stay'),
      destructive: true,
    });
  }

  async function leave() {
    if (!(await mayLeave())) return;
    const {data} = await leavePlan({id});
    if (data) buzz('light');
  }

  return {join, leave};
}
