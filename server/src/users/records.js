import {randomUUID} from 'node:crypto';
import {CATEGORIES, LANGUAGES} from '#core/choices';
import {toIso} from '#core/time';
import {lockingRows} from '../db/lockingRows.js';
import {shape} from '../http/replySchemas.js';
import {announceTo} from '../live/createLive.js';

const userWith = (ctx, match) =>
  ctx.db
    .selectFrom('users')
    .selectAll()
    .where(eb => eb.and(match));

/** `match` is `{id}` or `{email}`. */
export const findUser = (ctx, match) => userWith(ctx, match).executeTakeFirst();

/**
 * Rows that refer to a locked user can still be added, or whoever holds a plan and writes them a
 * notice would deadlock with their deletion.
 */
export const lockUser = (tx, match) =>
  userWith(tx, match).$call(lockingRows(tx)).executeTakeFirst();

/** Locks the account of a proved address, which is created if there is none. */
export async function claimAccount(tx, {email, passwordHash, language}) {
  const id = randomUUID();
  const user = await tx.db
    .insertInto('users')
    .values({id, email, passwordHash, language, createdAt: tx.now()})
    .onConflict(conflict =>
      conflict.column('email').doUpdateSet(eb => ({language: eb.ref('users.language')})),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return {user, created: user.id === id};
}

export const isCentralModerator = ({settings}, {email}) => settings.moderatorEmails.includes(email);

export const PERSON = shape.record({
  id: shape.id,
  displayName: shape.text,
  photoUrl: shape.orNull(shape.text),
});

/** All that one user may see of another. Null stands for a deleted account. */
export const personOf = (id, {displayName, photoUrl}) => (id ? {id, displayName, photoUrl} : null);

export const ACCOUNT = shape.record({
  id: shape.id,
  email: shape.text,
  displayName: shape.orNull(shape.text),
  photoUrl: shape.orNull(shape.text),
  interests: shape.list(shape.choice(...CATEGORIES)),
  homeCity: shape.orNull(shape.text),
  homeLat: shape.orNull(shape.number),
  homeLng: shape.orNull(shape.number),
  language: shape.choice(...LANGUAGES),
  hasChosenLanguage: shape.flag,
  planEmails: shape.flag,
  termsAcceptedAt: shape.orNull(shape.time),
  createdAt: shape.time,
  hasProfile: shape.flag,
  hasPassword: shape.flag,
  isModerator: shape.flag,
});

/** What users see of themselves. Everyone else gets `personOf`. */
export const accountOf = (ctx, user) => ({
  id: user.id,
  email: user.email,
  displayName: user.displayName,
  photoUrl: user.photoUrl,
  interests: JSON.parse(user.interests),
  homeCity: user.homeCity,
  homeLat: user.homeLat,
  homeLng: user.homeLng,
  language: user.language,
  hasChosenLanguage: Boolean(user.hasChosenLanguage),
  planEmails: Boolean(user.planEmails),
  termsAcceptedAt: user.termsAcceptedAt && toIso(user.termsAcceptedAt),
  createdAt: toIso(user.createdAt),
  hasProfile: user.displayName !== null,
  hasPassword: user.passwordHash !== null,
  isModerator: isCentralModerator(ctx, user),
});

/** Saves the changes, tells the user's devices, and gives the account, unless it has been deleted. */
export async function updateUser(ctx, id, changes) {
  const user = await ctx.db
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  const account = user && accountOf(ctx, user);
  if (account) announceTo(ctx, id, 'account:changed', account);
  return account;
}
