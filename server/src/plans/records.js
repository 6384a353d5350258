import {sql} from 'kysely';

/** The states of someone who is in a plan or in line for it. */
export const SIGNED_UP = ['going', 'waitlisted'];

/** What the actions on a locked plan read. */
export const PLAN_COLUMNS = [
  'id',
  'communityId',
  'organizerId',
  'title',
  'category',
  'placeName',
  'lat',
  'lng',
  'startsAt',
  'endsAt',
  'capacity',
  'pricePyg',
  'status',
  'goingCount',
  'version',
];

/** Plans with their `communities`, and as `rsvps` the user's own, if they have one. */
export const selectPlans = (db, userId) =>
  db
    .selectFrom('plans')
    .innerJoin('communities', 'communities.id', 'plans.communityId')
    .leftJoin('rsvps', join =>
      join.onRef('rsvps.planId', '=', 'plans.id').on('rsvps.userId', '=', userId),
    );

/** A condition on `plans`: neither ended nor cancelled. */
export const unfinished = now => eb =>
  eb.and([eb('plans.endsAt', '>', now), eb('plans.status', '=', 'published')]);

export const spanOf = ({from, to}) => ({from: from && Date.parse(from), to: to && Date.parse(to)});

export function overlapping(query, {from, to}) {
  if (from) query = query.where('plans.endsAt', '>', from);
  if (to) query = query.where('plans.startsAt', '<', to);
  return query;
}

export const shareUrlOf = ({publicUrl}, {shareSlug}) => `${publicUrl}/p/${shareSlug}`;

/** Each RSVP's `position` among those of its plan that are in the same state. */
export const POSITION = sql`row_number() over (partition by "planId", state order by ticket)`.as(
  'position',
);
