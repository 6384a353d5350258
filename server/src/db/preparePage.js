import {sql} from 'kysely';
import {comesAfter, readCursor, writeCursor} from './paging.js';
import {prepare} from './prepare.js';

/**
 * `readPage` for a list that every app reads each time it connects. `build` is as for `prepare`.
 * Gives `read(ctx, values, page)`.
 */
export function preparePage(keys, build) {
  const findRows = prepare((db, {after, limit, ...values}, engine) =>
    keys
      .reduce((query, key) => query.orderBy(key.column, key.direction), build(db, values, engine))
      .$if(Boolean(after), query => query.where(eb => comesAfter(eb, keys, after)))
      // Given a bare parameter as the limit, SQLite would plan the statement again for every run.
      .limit(sql`${limit} + 1`),
  );

  return async (ctx, values, {cursor, limit}) => {
    const after = cursor ? readCursor(cursor, keys) : undefined;
    const items = await findRows(ctx, {...values, after, limit});
    const hasMore = items.splice(limit).length > 0;
    return {items, nextCursor: hasMore ? writeCursor(items.at(-1), keys) : null};
  };
}
