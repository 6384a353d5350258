import {CATEGORIES, VISIBILITIES} from '#core/choices';
import {MEMBERSHIP} from '../communities/records.js';
import {shape} from '../http/replySchemas.js';
import {PERSON} from '../users/records.js';

/** What even an outsider of an approval community learns from a plan's link. */
export const HEADING = {
  id: shape.id,
  version: shape.integer,
  communityId: shape.id,
  communityName: shape.text,
  title: shape.text,
  category: shape.choice(...CATEGORIES),
  startsAt: shape.time,
  endsAt: shape.time,
  status: shape.choice('published', 'cancelled', 'ended'),
  myRsvp: shape.orNull(
    shape.record({
      state: shape.choice('going', 'waitlisted', 'removed'),
      position: shape.orNull(shape.integer),
    }),
  ),
};

export const PLAN_FACTS = {
  placeName: shape.text,
  lat: shape.number,
  lng: shape.number,
  capacity: shape.orNull(shape.integer),
  pricePyg: shape.integer,
  goingCount: shape.integer,
};

const ORGANIZED = {organizerId: shape.orNull(shape.id), ...PLAN_FACTS};

export const CARD = shape.record({...HEADING, ...ORGANIZED}, {removedByModerator: shape.flag});

/** The full plan, or with `restricted` its reduced view. */
export const PLAN = shape.record(
  {
    ...HEADING,
    shareSlug: shape.text,
    shareUrl: shape.text,
    removedByModerator: shape.flag,
    community: shape.record({
      id: shape.id,
      name: shape.text,
      visibility: shape.choice(...VISIBILITIES),
      myMembership: MEMBERSHIP,
    }),
  },
  {
    ...ORGANIZED,
    description: shape.text,
    timeZone: shape.text,
    utcOffsetMinutes: shape.integer,
    organizer: shape.orNull(PERSON),
    waitingCount: shape.integer,
    attendees: shape.list(PERSON),
    restricted: shape.flag,
  },
);

export const ATTENDEE = shape.record({
  user: PERSON,
  state: shape.choice('going', 'waitlisted', 'removed', 'left'),
  position: shape.orNull(shape.integer),
});
