import {useBlocksInfiniteQuery, useLiftBlockMutation} from '../../store/safetyApi';
import {BarredPeople} from './BarredPeople';

export function Blocked() {
  const [liftBlock] = useLiftBlockMutation();
  return (
    <BarredPeople query={useBlocksInfiniteQuery()} words="safety.blocked" onLift={liftBlock} />
  );
}
