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
  required,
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

export const planSchema = editable.shape({communityId: required(id()), clientId: clientId()});
export const planEditSchema = editable.partial();

export const rsvpSchema = object({joinCommunity: flag()});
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
});

export const calendarQuery = pageQuery.shape({from: timestamp(), to: timestamp()});

export const noticesQuery = pageQuery.shape({
  after: wholeNumber({min: 0, max: Number.MAX_SAFE_INTEGER}).default(0),
});

export const placesQuery = pageQuery.shape({q: line(LIMITS.search), communityId: id()});
