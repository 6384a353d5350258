import {sql} from 'kysely';
import {Refusal} from '#core/refusals';
import {isStorable} from '#core/text';

const FITS = {
  number: Number.isSafeInteger,
  string: value => typeof value === 'string' && isStorable(value),
};

/** A sort key: a column that is never null, selected under its own name, and its JavaScript type. */
export const ascending = (column, type) => ({column, type, direction: 'asc', beyond: '>'});
export const descending = (column, type) => ({column, type, direction: 'desc', beyond: '<'});

// PostgreSQL would read the number as its column's type, which can be too narrow for it.
const widened = value => (typeof value === 'number' ? sql`cast(${value} as bigint)` : value);

export function readCursor(cursor, keys) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (keys.every(({type}, index) => FITS[type](values[index])))
      return values.slice(0, keys.length);
  } catch {
    // Refused below, like a cursor from another list.
  }
  throw Refusal.fields({cursor: 'invalid'});
}

export function writeCursor(row, keys) {
  const values = keys.map(({column}) => row[column.split('.').pop()]);
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

/** A condition that a row comes after the one with these values of `keys`. */
export function comesAfter(eb, [{column, beyond}, ...keys], [value, ...values]) {
  const past = eb(column, beyond, value);
  if (!keys.length) return past;
  // The first term repeats the second in a form that an index can seek to.
  return eb.and([eb(column, `${beyond}=`, value), eb.or([past, comesAfter(eb, keys, values)])]);
}

/** Runs `query` as one page of a list, ordered by `keys`, which together must be unique. */
export async function readPage(query, keys, {cursor, limit}, present = row => row) {
  for (const {column, direction} of keys) query = query.orderBy(column, direction);
  if (cursor)
    query = query.where(eb => comesAfter(eb, keys, readCursor(cursor, keys).map(widened)));

  const rows = await query.limit(limit + 1).execute();
  const page = rows.slice(0, limit);
  return {
    items: page.map(row => present(row)),
    nextCursor: rows.length > limit ? writeCursor(page.at(-1), keys) : null,
  };
}
