import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isWithin, widen} from '../../components/map/geometry';
import {wordMoment} from '../../utils/wording';
import {groupPlans} from './groupPlans';

// Pins just outside the view are drawn too, so that a drag does not uncover an empty map.
const BEYOND_VIEW = 0.3;

function pinOf(group, t, now) {
  const {id, lat, lng, category, title, placeName, startsAt} = group[0];
  const count = group.length;
  if (count > 1)
    return {id, lat, lng, count, label: t('map.countedPin', {count, place: placeName})};
  const label = [title, t(`common.categories.${category}`), wordMoment(startsAt, now)].join(', ');
  return {id, lat, lng, category, label};
}

/**
 * The pins for `plans` in `view`. What is chosen is a plan, so that its card stays put while the
 * plans around it come and go; `group` is all that share its pin.
 */
export function usePins(plans, view, now) {
  const {t} = useTranslation();
  const [chosenId, choose] = useState(null);

  const zoom = Math.floor(view.zoom);
  const groups = useMemo(() => groupPlans(plans, zoom), [plans, zoom]);
  const isChosen = plan => plan.id === chosenId;
  const group = chosenId && groups.find(members => members.some(isChosen));
  if (chosenId && !group) choose(null);

  const inView = useMemo(() => {
    const bounds = view.bounds && widen(view.bounds, BEYOND_VIEW);
    return groups
      .filter(([first]) => bounds && isWithin(first, bounds))
      .map(members => pinOf(members, t, now));
  }, [groups, view.bounds, t, now]);

  const pinId = group?.[0].id;
  const pins = useMemo(
    () => inView.map(pin => (pin.id === pinId ? {...pin, selected: true} : pin)),
    [inView, pinId],
  );

  return {pins, group, chosen: group?.find(isChosen), choose};
}
