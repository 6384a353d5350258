import {sql} from 'kysely';
import {LRUCache} from 'lru-cache';
import {toIso} from '#core/time';

/** The states of someone who is in a plan or in line for it. */
export const SIGNED_UP = ['going', 'waitlisted'];

const ON_CARDS = [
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
];

/** What the actions on a locked plan read. */
export const PLAN_COLUMNS = [...ON_CARDS, 'shareSlug', 'lastTicket'];

const CARD_COLUMNS = [
  ...ON_CARDS.map(column => `plans.${column}`),
  'communities.name as communityName',
  'rsvps.state as myState',
];

export const MY_POSITION = sql`case when rsvps.state = 'waitlisted' then (
  select count(*) from rsvps as ahead
  where ahead."planId" = plans.id and ahead.state = 'waitlisted' and ahead.ticket <= rsvps.ticket
) end`;

/** Selects what `cardOf` needs. `rsvps` is the user's own, if they have one. */
export const selectCards = (db, userId) =>
  db
    .selectFrom('plans')
    .innerJoin('communities', 'communities.id', 'plans.communityId')
    .leftJoin('rsvps', join =>
      join.onRef('rsvps.planId', '=', 'plans.id').on('rsvps.userId', '=', userId),
    )
    .select([...CARD_COLUMNS, MY_POSITION.as('myPosition')]);

/** A condition on `plans`: neither ended nor cancelled. */
export const unfinished = now => eb =>
  eb.and([eb('plans.endsAt', '>', now), eb('plans.status', '=', 'published')]);

export const spanOf = ({from, to}) => ({from: from && Date.parse(from), to: to && Date.parse(to)});

export function overlapping(query, {from, to}) {
  if (from) query = query.where('plans.endsAt', '>', from);
  if (to) query = query.where('plans.startsAt', '<', to);
  return query;
}

export const statusOf = ({status, endsAt}, now) =>
  status === 'published' && now >= endsAt ? 'ended' : status;

export const shareUrlOf = ({publicUrl}, {shareSlug}) => `${publicUrl}/p/${shareSlug}`;

const myRsvpOf = ({myState, myPosition}) =>
  myState && myState !== 'left' ? {state: myState, position: myPosition} : null;

// Most plans start and end on the same few hours, and writing one out takes a microsecond.
const isoTimes = new LRUCache({max: 10_000, memoMethod: toIso});

export const cardOf = (row, now) => ({
  id: row.id,
  communityId: row.communityId,
  communityName: row.communityName,
  organizerId: row.organizerId,
  title: row.title,
  category: row.category,
  placeName: row.placeName,
  lat: row.lat,
  lng: row.lng,
  startsAt: isoTimes.memo(row.startsAt),
  endsAt: isoTimes.memo(row.endsAt),
  capacity: row.capacity,
  pricePyg: row.pricePyg,
  status: statusOf(row, now),
  goingCount: row.goingCount,
  myRsvp: myRsvpOf(row),
});
