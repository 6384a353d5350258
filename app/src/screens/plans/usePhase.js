import {planPhase} from '@local-plans/core/planRules';
import {useNow} from '../../hooks/useNow';
import {now as serverTime} from '../../services/time';

/** A plan's phase and the time, renewed at the very moment that it starts or ends. */
export function usePhase(plan) {
  const start = Date.parse(plan.startsAt);
  const now = useNow({wakeAt: serverTime() < start ? start : Date.parse(plan.endsAt)});
  return {now, phase: planPhase(plan, now)};
}
