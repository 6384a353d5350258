// Images live in the database, so that one backup holds everything and servers share no disk.
import {randomBytes} from 'node:crypto';
import {Refusal} from '#core/refusals';
import {DAY, SECOND} from '#core/time';
import {lockUser} from '../accounts/users.js';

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
    await tx.db.insertInto('uploads').values({url, userId, image, createdAt: tx.now()}).execute();
    return url;
  });
}

export async function readImage({db}, url) {
  const upload = await db
    .selectFrom('uploads')
    .select('image')
    .where('url', '=', url)
    .executeTakeFirst();
  if (!upload) throw new Refusal('not_found');
  return upload.image;
}

/** A cover is the one image that outlives its uploader's other records, so it is unset here. */
export async function removeUploadsOf({db}, userId) {
  const urls = db.selectFrom('uploads').select('url').where('userId', '=', userId);
  await db.updateTable('communities').set({coverUrl: null}).where('coverUrl', 'in', urls).execute();
  await db.deleteFrom('uploads').where('userId', '=', userId).execute();
}
