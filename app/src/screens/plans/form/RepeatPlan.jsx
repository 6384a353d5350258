import {useState} from 'react';
import {Awaiting} from '../../../components/Awaiting';
import {usePlan} from '../../../hooks/usePlans';
import {now} from '../../../services/time';
import {isDetailed} from '../../../store/plans';
import {draftOf} from './planDraft';
import {PlanFields} from './PlanFields';
import {nextWeekly} from './planTimes';
import {usePublishing} from './usePublishing';

export function RepeatPlan({id}) {
  const query = usePlan({id});
  const plan = query.currentData;
  const publishing = usePublishing(id);
  const [draft, setDraft] = useState(null);
  if (!draft && plan && isDetailed(plan)) setDraft({...draftOf(plan), ...nextWeekly(plan, now())});

  return draft ? (
    <PlanFields draft={draft} {...publishing} />
  ) : (
    <Awaiting query={query} height={72} />
  );
}
