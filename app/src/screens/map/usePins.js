import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {isWithin, widen} from '../../components/map/geometry';
import {wordMoment} from '../../utils/wording';
import {groupPlans} from './groupPlans';

// Pins just outside the view are drawn too, so that a drag does not uncover an empty map.
const BEYOND_VIEW = 0.15;

/** Caches a translation. Pins share their words, and translating is the slowest part of a redraw. */
function remembering(word) {
  const known = new Map();
  return key => known.get(key) ?? known.set(key, word(key)).get(key);
}

const labelOf = (...parts) => parts.filter(Boolean).join(', ');

function pinMaker(t, now) {
  const wordCount = remembering(count => t('map.plans', {count}));
  const wordCategory = remembering(category => t(`common.categories.${category}`));
  const wordStart = remembering(startsAt => wordMoment(startsAt, now));
  const wordGoing = remembering(count => t('map.goingTo', {count}));
  const goingToThis = t('map.going');

  return group => {
    const {id, lat, lng, category, title, placeName, startsAt} = group[0];
    const count = group.length;
    const mine = group.filter(plan => plan.myRsvp?.state === 'going').length;
    const pin = {id, lat, lng, going: mine > 0};
    if (count > 1) {
      return {...pin, count, label: labelOf(wordCount(count), placeName, mine && wordGoing(mine))};
    }
    const label = labelOf(title, wordCategory(category), wordStart(startsAt), mine && goingToThis);
    return {...pin, category, label};
  };
}

/**
 * The pins for `plans` in `view`. The choice is kept as a plan's id and not a pin's, so its card stays
 * open when pins merge or split. `group` is the plans that share the chosen plan's pin.
 */
export function usePins({plans, now}, view, {chosenId, choose}) {
  const {t} = useTranslation();

  const zoom = Math.floor(view.zoom);
  const groups = useMemo(() => groupPlans(plans, zoom), [plans, zoom]);
  const isChosen = plan => plan.id === chosenId;
  const group = chosenId && groups.find(members => members.some(isChosen));
  const isGone = Boolean(chosenId && !group);
  useEffect(() => {
    if (isGone) choose(null);
  }, [isGone, choose]);

  const pinOf = useMemo(() => pinMaker(t, now), [t, now]);
  const inView = useMemo(() => {
    const bounds = view.bounds && widen(view.bounds, BEYOND_VIEW);
    return groups.filter(([first]) => bounds && isWithin(first, bounds)).map(pinOf);
  }, [groups, view.bounds, pinOf]);

  const pinId = group?.[0].id;
  const pins = useMemo(
    () => inView.map(pin => (pin.id === pinId ? {...pin, selected: true} : pin)),
    [inView, pinId],
  );

  return {pins, group, chosen: group?.find(isChosen), choose};
}
