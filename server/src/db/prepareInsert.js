import {sql} from 'kysely';
import {prepare} from './prepare.js';

/**
 * Gives `insert(ctx, rows)`. The rows go as one JSON value, so one prepared statement takes any
 * number of them. `columns` maps each name to `text` or `bigint`; `finish` adds to the statement.
 */
export function prepareInsert(table, columns, finish = insert => insert) {
  const values = Object.entries(columns).map(([name, type]) =>
    sql`cast(value ->> ${sql.lit(name)} as ${sql.raw(type)})`.as(name),
  );
  const run = prepare((db, {json}, {pool}) => {
    const items = pool ? sql`jsonb_array_elements(${json})` : sql`json_each(${json})`;
    // Without a `where`, SQLite would read an `on conflict` as the start of a join.
    const rows = db
      .selectFrom(items.as('given'))
      .select(values)
      .where(sql`true`);
    return finish(db.insertInto(table).columns(Object.keys(columns)).expression(rows));
  });
  return async (ctx, rows) => (rows.length ? run(ctx, {json: JSON.stringify(rows)}) : []);
}
