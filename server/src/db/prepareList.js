import {sql} from 'kysely';
import {prepare} from './prepare.js';
import {rowMaker} from './rowMaker.js';

const nameOf = ({selection: {alias, column}}) => (alias ?? column.column).name;

/** Selects one value: an object that lists each column of `query`, in the order of its rows. */
function inColumns(db, query) {
  const names = query.toOperationNode().selections.map(nameOf);
  const lists = names.map(name => sql`${sql.lit(name)}, json_agg(${sql.id(name)})`);
  return db
    .selectFrom(query.as('listed'))
    .select(sql`json_build_object(${sql.join(lists)})`.as('columns'));
}

function rowsIn([{columns}]) {
  const rowOf = rowMaker(Object.keys(columns));
  const lists = Object.values(columns);
  return lists[0]?.map((_, index) => rowOf(at => lists[at][index])) ?? [];
}

/**
 * Like `prepare`, for a select that gives dozens of rows of text and numbers. PostgreSQL sends them
 * as JSON, column by column, which is read in half the time that the driver takes over rows.
 */
export function prepareList(build) {
  const asRows = prepare(build);
  const asColumns = prepare((db, values) => inColumns(db, build(db, values)));
  return async (ctx, values) =>
    ctx.pool ? rowsIn(await asColumns(ctx, values)) : asRows(ctx, values);
}
