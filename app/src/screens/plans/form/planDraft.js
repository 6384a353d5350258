// Between a plan and what its form holds.
import {groupThousands} from '@local-plans/core/money';
import {planTimeProblems} from '@local-plans/core/planRules';
import {planSchema} from '@local-plans/core/schemas/plans';
import {suggestedTimes} from './planTimes';

/** The server's own schema, except that an empty price means free. */
export const draftSchema = planSchema.shape({pricePyg: planSchema.fields.pricePyg.nullable()});

export const newDraft = (community, now) => ({
  title: '',
  communityId: community?.id ?? null,
  placeName: '',
  lat: null,
  lng: null,
  ...suggestedTimes(now),
  capacity: '',
  pricePyg: '',
  category: community?.category,
  description: '',
});

export const draftOf = plan => ({
  title: plan.title,
  communityId: plan.communityId,
  placeName: plan.placeName,
  lat: plan.lat,
  lng: plan.lng,
  startsAt: plan.startsAt,
  endsAt: plan.endsAt,
  capacity: String(plan.capacity ?? ''),
  pricePyg: plan.pricePyg ? groupThousands(plan.pricePyg) : '',
  category: plan.category,
  description: plan.description,
});

/** The field codes that the schema cannot give. `saved` is the plan being edited, if one is. */
export function draftProblems({startsAt, endsAt, capacity}, now, saved) {
  const times = {startsAt: Date.parse(startsAt), endsAt: Date.parse(endsAt)};
  const isTooFew = capacity.trim() !== '' && Number(capacity) < saved?.goingCount;
  return {
    ...planTimeProblems(times, now, saved && Date.parse(saved.startsAt)),
    ...(isTooFew && {capacity: 'below_going'}),
  };
}

export const fieldsOf = cleaned => ({...cleaned, pricePyg: cleaned.pricePyg ?? 0});
