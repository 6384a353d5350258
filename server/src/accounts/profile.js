import {CITIES} from '#core/cities';
import {Refusal} from '#core/refusals';
import {searchKey} from '#core/text';
import {assertOwnUploads} from '../uploads/assertOwnUploads.js';
import {accountOf, findUser} from './users.js';

// Smallest first, so that the larger of two namesakes is the one that stays.
const CITY_BY_NAME = new Map(CITIES.toReversed().map(city => [searchKey(city.name), city]));

function homeOf({homeCity, homeLat = null, homeLng = null}) {
  if (homeLat !== null && homeLng !== null) return {homeCity, homeLat, homeLng};
  if (homeLat !== null) throw Refusal.fields({homeLng: 'required'});
  if (homeLng !== null) throw Refusal.fields({homeLat: 'required'});
  const city = CITY_BY_NAME.get(searchKey(homeCity));
  return {homeCity, homeLat: city?.lat ?? null, homeLng: city?.lng ?? null};
}

function present(ctx, user) {
  // Another device may have deleted the account since this request was let in.
  if (!user) throw new Refusal('unauthenticated');
  return accountOf(ctx, user);
}

export const readAccount = async (ctx, {id}) => present(ctx, await findUser(ctx, {id}));

async function update(ctx, {id}, changes) {
  const query = ctx.db.updateTable('users').set(changes).where('id', '=', id).returningAll();
  return present(ctx, await query.executeTakeFirst());
}

export const setLanguage = (ctx, user, {language}) => update(ctx, user, {language});

/** A photo or language that is left out stays as it is. A null photo is removed. */
export async function saveProfile(ctx, user, profile) {
  const {displayName, photoUrl, language} = profile;
  const interests = JSON.stringify([...new Set(profile.interests)]);
  await assertOwnUploads(ctx, user, {photoUrl});
  return update(ctx, user, {displayName, interests, photoUrl, language, ...homeOf(profile)});
}
