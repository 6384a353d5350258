import {randomUUID} from 'node:crypto';
import {DAY, HOUR, toIso} from '#core/time';

/** A new public community that `owner` creates and `members` join. `fields` override its own. */
export async function makeCommunity(owner, members = [], fields = {}) {
  const defaults = {name: `Club ${randomUUID()}`, category: 'sports'};
  const {id, visibility} = await owner.post('/communities', {...defaults, ...fields});
  for (const member of members) {
    await member.post(`/communities/${id}/membership`);
    if (visibility === 'approval') {
      await owner.put(`/communities/${id}/members/${member.id}`, {status: 'active'});
    }
  }
  return owner.get(`/communities/${id}`);
}

/** The body of a two-hour plan that starts a day after `now`, unless `fields` say otherwise. */
export function planBody(community, now, fields = {}) {
  const start = fields.startsAt ? Date.parse(fields.startsAt) : now + DAY;
  return {
    communityId: community.id,
    title: 'Fútbol 5',
    placeName: 'Parque Ñu Guasu',
    lat: -25.27,
    lng: -57.54,
    startsAt: toIso(start),
    endsAt: toIso(start + 2 * HOUR),
    ...fields,
  };
}

/** A plan for this time tomorrow by the server's clock, which `guests` join in order. */
export async function makePlan(organizer, community, fields = {}, guests = []) {
  const {headers} = await organizer.call('GET', '/config');
  const {id} = await organizer.post(
    '/plans',
    planBody(community, Date.parse(headers.date), fields),
  );
  for (const guest of guests) await guest.post(`/plans/${id}/rsvp`);
  return organizer.get(`/plans/${id}`);
}

/** Signs up one user for each name, on a server from `startServer`. */
export const makeUsers = ({signUp}, ...names) => Promise.all(names.map(name => signUp(name)));
