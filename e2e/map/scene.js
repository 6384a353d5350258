import {makeCommunity, makePlan, makeUsers} from '../../server/testing/fixtures.js';
import {startWorld} from '../support/world.js';

/** Spots that each get a pin of their own in the first view of someone who lives in Asunción. */
export const SPOTS = {
  salud: {placeName: 'Parque de la Salud', lat: -25.274, lng: -57.58},
  costanera: {placeName: 'Costanera de Asunción', lat: -25.274, lng: -57.632},
  olimpia: {placeName: 'Club Olimpia', lat: -25.291, lng: -57.609},
  defensores: {placeName: 'Defensores del Chaco', lat: -25.292, lng: -57.657},
  lambare: {placeName: 'Plaza de Lambaré', lat: -25.35, lng: -57.61},
};

export const ENCARNACION = {placeName: 'Playa San José', lat: -27.332, lng: -55.874};

/** A time in Asunción on a day of June 2027. The tests' clock starts on Tuesday the 15th at 10:00. */
export const june = (day, time) => new Date(`2027-06-${day}T${time}-03:00`).toISOString();

/** Óscar's community with Ana in it. `plan(fields, guests)` adds a plan, and `open()` is Ana's map. */
export async function startScene(t, options) {
  const world = await startWorld(t, options);
  const [oscar, ana] = await makeUsers(world, 'Óscar Benítez', 'Ana');
  const community = await makeCommunity(oscar, [ana], {name: 'Fútbol Martes'});
  return {
    ...world,
    oscar,
    ana,
    community,
    plan: (fields, guests) => makePlan(oscar, community, {...SPOTS.salud, ...fields}, guests),
    async member() {
      const user = await world.signUp('Luz');
      await user.post(`/communities/${community.id}/membership`);
      return user;
    },
    open: phone => world.phone({user: ana, ...phone}),
  };
}
