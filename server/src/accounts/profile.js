import {citiesMeant} from '#core/cities';
import {Refusal} from '#core/refusals';
import {profileSchema} from '#core/schemas/accounts';
import {validate} from '#core/schemas/validate';
import {searchKey} from '#core/text';
import {attachUploads} from '../uploads/attachUploads.js';
import {accountOf, findUser, lockUser, updateUser} from '../users/records.js';

/** A point that is given stands. Without one, the city's name must lead to one city or to none. */
function homeOf({homeCity, homeLat = null, homeLng = null}) {
  if (homeLat !== null && homeLng !== null) return {homeCity, homeLat, homeLng};
  if (homeLat !== null) throw Refusal.fields({homeLng: 'required'});
  if (homeLng !== null) throw Refusal.fields({homeLat: 'required'});
  const [city, ...others] = citiesMeant(homeCity ?? '');
  if (others.length) throw Refusal.fields({homeCity: 'unclear_city'});
  return {homeCity: city?.name ?? homeCity, homeLat: city?.lat ?? null, homeLng: city?.lng ?? null};
}

function assertExists(user) {
  // Another device may have deleted the account since this request was let in.
  if (!user) throw new Refusal('unauthenticated');
  return user;
}

export const readAccount = async (ctx, {id}) =>
  accountOf(ctx, assertExists(await findUser(ctx, {id})));

/** A name is what finishes a profile, so the first one must come with the rest. */
function assertWholeProfile(changes) {
  const {fields} = validate(profileSchema, changes);
  if (fields) throw Refusal.fields(fields);
}

/** Whatever is left out stays as it is. A null photo is removed. */
export const saveProfile = (ctx, {id}, changes) =>
  ctx.transact(async tx => {
    const user = assertExists(await lockUser(tx, {id}));
    const {displayName, interests, photoUrl, language, planEmails, acceptsTerms} = changes;
    if (displayName && !user.displayName) assertWholeProfile(changes);
    await attachUploads(tx, user, {photoUrl});

    const movesHome = ['homeCity', 'homeLat', 'homeLng'].some(name => name in changes);
    return updateUser(tx, id, {
      photoUrl,
      planEmails: Number(planEmails ?? user.planEmails),
      ...(displayName && {displayName, searchKey: searchKey(displayName)}),
      ...(interests && {interests: JSON.stringify([...new Set(interests)])}),
      ...(movesHome && homeOf({homeCity: user.homeCity, ...changes})),
      ...(language && {language, hasChosenLanguage: 1}),
      ...(acceptsTerms && {termsAcceptedAt: user.termsAcceptedAt ?? tx.now()}),
    });
  });
