import {sql} from 'kysely';
import {DAY} from '#core/time';

const DELETED_AT_ONCE = 20;

/** Every column that can name an upload: those with one URL, and those with a JSON list of them. */
export const IMAGE_COLUMNS = {
  single: ['users.photoUrl', 'communities.coverUrl'],
  lists: ['posts.imageUrls'],
};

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
