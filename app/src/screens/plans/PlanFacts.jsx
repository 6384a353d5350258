import {seatsLeft} from '@local-plans/core/planRules';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
import {wordMoment, wordPrice} from '../../utils/wording';
import {wordGoing} from './signUpState';
import {StateBadges} from './StateBadges';
import {usePhase} from './usePhase';

/** A card's pills: time, place, price, seats left, the plan's phase and the user's seat. */
export function PlanFacts({plan}) {
  const {t} = useTranslation();
  const {now, phase} = usePhase(plan);
  const count = seatsLeft(plan);
  const room = count ? t('plans.left', {count}) : t('plans.full');
  const people = plan.capacity ? `${plan.goingCount}/${plan.capacity} · ${room}` : wordGoing(plan);

  return (
    <StateBadges plan={plan} phase={phase}>
      <Badge icon="time-outline" label={wordMoment(plan.startsAt, now)} />
      <Badge icon="location-outline" label={plan.placeName} />
      <Badge icon="cash-outline" label={wordPrice(plan.pricePyg)} />
      <Badge icon="people-outline" label={people} />
    </StateBadges>
  );
}
