// Images live in the database, so that one backup holds everything and servers share no disk.
import {randomBytes} from 'node:crypto';
import {Refusal} from '#core/refusals';
import {DAY, SECOND} from '#core/time';
import {lockUser} from '../users/records.js';
import {isShown, isValidPass} from './lifetime.js';

export const DAILY_UPLOADS = 100;

export async function assertQuotaLeft({db, now}, userId) {
  const {count, oldest} = await db
    .selectFrom('uploads')
    .select(({fn}) => [fn.countAll().as('count'), fn.min('createdAt').as('oldest')])
    .where('userId', '=', userId)
    .where('createdAt', '>', now() - DAY)
    .executeTakeFirstOrThrow();
  if (count >= DAILY_UPLOADS) {
    throw new Refusal('upload_quota', {retryAfter: Math.ceil((oldest + DAY - now()) / SECOND)});
  }
}

/** Keeps a JPEG and gives its URL. */
export function storeImage(ctx, userId, image) {
  const url = `/uploads/${randomBytes(16).toString('base64url')}.jpg`;
  return ctx.transact(async tx => {
    if (!(await lockUser(tx, {id: userId}))) throw new Refusal('unauthenticated');
    await assertQuotaLeft(tx, userId);
    await tx.db
      .insertInto('uploads')
      .values({url, userId, image, wasAttached: 0, createdAt: tx.now()})
      .execute();
    return url;
  });
}

export async function readImage(ctx, url, pass) {
  const upload = await ctx.db
    .selectFrom('uploads')
    .select('image')
    .where('url', '=', url)
    .$if(!isValidPass(ctx, url, pass), query => query.where(isShown(url)))
    .executeTakeFirst();
  if (!upload) throw new Refusal('not_found');
  return upload.image;
}

/** Uploads are deleted with their user, so a cover first passes to its community's owner. */
export const passCoversOn = ({db}, userId) =>
  db
    .updateTable('uploads')
    .from('communities')
    .set(eb => ({userId: eb.ref('communities.ownerId')}))
    .whereRef('communities.coverUrl', '=', 'uploads.url')
    .where('uploads.userId', '=', userId)
    .execute();
