const names = new Map();

/** The name under which a connection keeps this SQL parsed, if it came from `prepare`. */
export const statementNameOf = text => names.get(text);

const changesTheSql = value => value === undefined || typeof value === 'boolean';

function shapeOf(values) {
  let shape = '';
  for (const name in values) {
    const value = values[name];
    shape += `${name}:${changesTheSql(value) ? value : Array.isArray(value) && `[${value.length}]`} `;
  }
  return shape;
}

function compile({db, pool}, build, values) {
  const readers = new Map();
  function slotFor(value, read) {
    if (changesTheSql(value)) return value;
    if (Array.isArray(value)) return value.map((item, at) => slotFor(item, all => read(all)[at]));
    const slot = Symbol('a value that is not known yet');
    readers.set(slot, read);
    return slot;
  }
  const slots = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, slotFor(value, all => all[name])]),
  );

  const query = build(db, slots, {pool}).compile();
  if (!names.has(query.sql)) names.set(query.sql, `prepared_${names.size}`);
  const parameters = query.parameters.map(given => readers.get(given) ?? (() => given));
  return all => ({...query, parameters: parameters.map(read => read(all))});
}

/**
 * For the few queries that run all the time. Gives `run(ctx, values)`, which gives the rows, and
 * for which Kysely builds the SQL, and the database parses it, only once.
 *
 * `build(db, values, {pool})` runs once for each engine and each shape of `values`: which are
 * undefined, each boolean and each array's length. It can branch on those. Of all else it sees only
 * a stand-in, to pass to Kysely, so it must not read the clock. Name the columns: after a migration
 * by another server, PostgreSQL refuses a prepared statement whose `*` has changed.
 */
export function prepare(build) {
  const byShape = new Map();
  return async ({db, pool}, values) => {
    const shape = `${pool ? 'postgres' : 'sqlite'} ${shapeOf(values)}`;
    if (!byShape.has(shape)) byShape.set(shape, compile({db, pool}, build, values));
    return (await db.executeQuery(byShape.get(shape)(values))).rows;
  };
}
