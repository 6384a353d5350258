import {useLiftSuspensionMutation, useSuspensionsInfiniteQuery} from '../../store/safetyApi';
import {BarredPeople} from './BarredPeople';

export function Suspensions() {
  const [lift] = useLiftSuspensionMutation();
  return (
    <BarredPeople query={useSuspensionsInfiniteQuery()} words="safety.suspensions" onLift={lift} />
  );
}
