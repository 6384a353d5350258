import {randomUUID} from 'node:crypto';
import {toIso} from '#core/time';
import {lockingRows} from '../db/lockingRows.js';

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
  createdAt: toIso(user.createdAt),
  hasProfile: user.displayName !== null,
  hasPassword: user.passwordHash !== null,
  isModerator: isCentralModerator(ctx, user),
});
