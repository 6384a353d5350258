import {cityNamed} from '#core/cities';
import {Refusal} from '#core/refusals';
import {assertOwnUploads} from '../uploads/assertOwnUploads.js';
import {accountOf, findUser} from './users.js';

function homeOf({homeCity, homeLat = null, homeLng = null}) {
  if (homeLat !== null && homeLng !== null) return {homeCity, homeLat, homeLng};
  if (homeLat !== null) throw Refusal.fields({homeLng: 'required'});
  if (homeLng !== null) throw Refusal.fields({homeLat: 'required'});
  const city = cityNamed(homeCity);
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
