import {sql} from 'kysely';
import {DAY, HOUR} from '#core/time';
import {contains} from '../db/contains.js';
import {seal, unseal} from '../seals.js';

const DELETED_AT_ONCE = 20;

/** Every column that can name an upload: those with one URL, and those with a JSON list of them. */
export const IMAGE_COLUMNS = {
  single: ['users.photoUrl', 'communities.coverUrl'],
  lists: ['posts.imageUrls', 'reports.imageUrls'],
};

/**
 * A condition on `uploads`: whoever has the URL may see the image. That holds in the form that
 * uploaded it, and then for as long as a profile, a community or a post shows it.
 */
export const isShown = url => sql`(
  uploads."wasAttached" = 0
  or exists (select 1 from users where id = uploads."userId" and "photoUrl" = ${url})
  or exists (select 1 from communities where "coverUrl" = ${url})
  or exists (select 1 from posts where "authorId" = uploads."userId" and ${contains('imageUrls', url)})
)`;

/** A URL that shows a reported image to a moderator for an hour or two, even if nothing else does. */
export function withPass(ctx, url) {
  // Rounded, so that a queue that has not changed gives the same reply.
  const expiresAt = (Math.floor(ctx.now() / HOUR) + 2) * HOUR;
  return `${url}?pass=${seal(ctx, `image ${url}`, [expiresAt])}`;
}

export const isValidPass = (ctx, url, pass) => unseal(ctx, `image ${url}`, pass)[0] > ctx.now();

const tableOf = column => sql.table(column.split('.')[0]);

function urlsInUse({pool}) {
  const itemsOf = list =>
    pool ? sql`json_array_elements_text(${list}::json)` : sql`json_each(${list})`;
  return [
    ...IMAGE_COLUMNS.single.map(column => sql`select ${sql.ref(column)} from ${tableOf(column)}`),
    ...IMAGE_COLUMNS.lists.map(
      column => sql`select value from ${tableOf(column)}, ${itemsOf(sql.ref(column))}`,
    ),
  ];
}

/** Spares those under a day old, which the quota counts and an open form may be about to use. */
export async function purgeUnusedUploads(ctx) {
  const old = sql`select url from uploads where "createdAt" <= ${ctx.now() - DAY}`;
  const {rows} = await sql`${sql.join([old, ...urlsInUse(ctx)], sql` except `)}`.execute(ctx.db);
  while (rows.length) {
    const urls = rows.splice(0, DELETED_AT_ONCE).map(({url}) => url);
    await ctx.db.deleteFrom('uploads').where('url', 'in', urls).execute();
  }
}
