import {sql} from 'kysely';
import {prepare} from './prepare.js';

const ALL_ROWS = sql`coalesce(json_agg(listed), '[]')`.as('rows');

/**
 * Like `prepare`, for a query that gives dozens of rows of text and numbers. PostgreSQL sends them,
 * in their order, as one JSON value, which is read in half the time that the driver takes over rows.
 */
export function prepareList(build) {
  const asRows = prepare(build);
  const asJson = prepare((db, values) =>
    db.selectFrom(build(db, values).as('listed')).select(ALL_ROWS),
  );
  return async (ctx, values) =>
    ctx.pool ? (await asJson(ctx, values))[0].rows : asRows(ctx, values);
}
