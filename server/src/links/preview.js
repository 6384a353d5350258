import {CATEGORIES, LANGUAGES} from '#core/choices';
import {CITIES} from '#core/cities';
import {metresBetween} from '#core/places';
import {cleanSlug} from '#core/text';
import {VENUES} from '#core/venues';
import {prepare} from '../db/prepare.js';
import {shape} from '../http/replySchemas.js';
import {cardColumn, cardOf} from '../plans/card.js';
import {describeTimes} from '../plans/describeTimes.js';
import {selectDetails} from '../plans/detail.js';
import {PLAN_FACTS} from '../plans/replies.js';

export const PREVIEW = shape.record(
  {shareSlug: shape.text, communityName: shape.text},
  {
    plan: shape.record({
      id: shape.id,
      title: shape.text,
      category: shape.choice(...CATEGORIES),
      description: shape.text,
      status: shape.choice('published', 'cancelled', 'ended'),
      startsAt: shape.time,
      endsAt: shape.time,
      when: shape.record(Object.fromEntries(LANGUAGES.map(language => [language, shape.text]))),
      city: shape.orNull(shape.record({name: shape.text, lat: shape.number, lng: shape.number})),
      ...PLAN_FACTS,
    }),
  },
);

const findShared = prepare((db, {slug, now}, engine) =>
  selectDetails(db, null)
    .select(cardColumn(engine, now))
    .select('users.language')
    .where('plans.shareSlug', '=', slug)
    .where('communities.archivedAt', 'is', null),
);

const FARTHEST_CITY_METRES = 30_000;

// A large city's own point can be further from its edge than its neighbour's is, so venues count too.
const LANDMARKS = [
  ...CITIES.map(city => ({...city, city})),
  ...VENUES.map(venue => ({...venue, city: CITIES.find(({name}) => name === venue.city)})),
].filter(({city}) => city);

function cityAt(point) {
  const distances = LANDMARKS.map(landmark => metresBetween(landmark, point));
  const shortest = Math.min(...distances);
  const {name, lat, lng} = LANDMARKS[distances.indexOf(shortest)].city;
  return shortest <= FARTHEST_CITY_METRES ? {name, lat, lng} : null;
}

const withCapital = text => text[0].toUpperCase() + text.slice(1);

function publicPlanOf(row) {
  const {version, communityId, communityName, organizerId, myRsvp, ...card} = cardOf(row);
  const when = LANGUAGES.map(language => [language, withCapital(describeTimes(row, language))]);
  return {...card, description: row.description, city: cityAt(row), when: Object.fromEntries(when)};
}

/**
 * What anyone with the link may learn, or null if it leads nowhere: a public community's plan without
 * its people, and otherwise only the community's name. It also gives the organizer's language.
 */
export async function findPreview(ctx, typedSlug) {
  const [row] = await findShared(ctx, {slug: cleanSlug(typedSlug), now: ctx.now()});
  if (!row) return null;
  const {shareSlug, communityName, language} = row;
  const isPublic = row.visibility === 'public' && !row.removedByModerator;
  return {
    language,
    preview: {shareSlug, communityName, ...(isPublic && {plan: publicPlanOf(row)})},
  };
}
