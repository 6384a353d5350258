import {object} from 'yup';
import {CATEGORIES} from '../choices.js';
import {LIMITS} from '../limits.js';
import {pageQuery} from './common.js';
import {
  checked,
  choice,
  clientId,
  flag,
  guaranies,
  id,
  latitude,
  line,
  listOf,
  longitude,
  pageFields,
  required,
  sequenceNumber,
  text,
  timestamp,
  wholeNumber,
} from './fields.js';

// How the two times relate to each other and to now is `planTimeProblems`.
const editable = object({
  title: required(line(LIMITS.planTitle)),
  category: choice(CATEGORIES),
  description: text(LIMITS.description),
  placeName: required(line(LIMITS.placeName)),
  lat: required(latitude()),
  lng: required(longitude()),
  startsAt: required(timestamp()),
  endsAt: required(timestamp()),
  capacity: wholeNumber(LIMITS.capacity).nullable(),
  pricePyg: guaranies(LIMITS.pricePyg),
});

export const planSchema = editable.shape({
  communityId: required(id()),
  clientId: clientId(),
  repeatOf: id(),
});
export const planEditSchema = editable.partial();

// Each `seen` field is what the person was shown when they decided.
export const rsvpSchema = object({
  joinCommunity: flag(),
  seenPricePyg: wholeNumber(LIMITS.pricePyg),
  seenStartsAt: timestamp(),
  seenEndsAt: timestamp(),
  seenPlaceName: line(LIMITS.placeName),
  seenLat: latitude(),
  seenLng: longitude(),
});

export const leaveSchema = object({
  seenState: choice(['going', 'waitlisted']),
  seenOthersWaiting: flag(),
});

export const attendeesQuery = pageQuery.shape({withDropouts: flag()});
export const slugParams = object({slug: required(line({min: 1, max: 100}))});

/** West, south, east, north. West lies beyond east in a box that spans the antimeridian. */
const bbox = checked(
  listOf(longitude(), {min: 4, max: 4}),
  ([, south, , north]) => !(-90 <= south && south <= north && north <= 90) && 'invalid',
);

export const mapQuery = object({
  bbox,
  category: listOf(choice(CATEGORIES), {min: 0, max: CATEGORIES.length}),
  from: timestamp(),
  to: timestamp(),
  cursor: pageFields.cursor,
});

export const calendarQuery = pageQuery.shape({from: timestamp(), to: timestamp()});

export const noticesQuery = pageQuery.shape({
  after: sequenceNumber().default(0),
  // Left empty, it starts from the newest.
  before: sequenceNumber().nullable(),
});

export const placesQuery = pageQuery.shape({q: line(LIMITS.placeSearch), communityId: id()});
