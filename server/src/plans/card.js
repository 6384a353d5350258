// The database writes each card as JSON, by the reply's schema. The map has 500, and making them in
// JavaScript would take the server's one thread more than twice as long. The text is joined with
// `concat`, since PostgreSQL's `row_to_json` is slower and SQLite's `json_object` rounds coordinates.
import {sql} from 'kysely';
import {CARD} from './replies.js';

const isoTime = (pool, time) =>
  pool
    ? sql`to_char(timestamp 'epoch' + ${time} * interval '1 ms', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`replace(datetime(${time} / 1000.0, 'unixepoch', 'subsec'), ' ', 'T') || 'Z'`;

/** Each piece is SQL or fixed text. Fixed texts that follow each other become one argument. */
function concat(pieces) {
  const isFixed = piece => typeof piece === 'string';
  const merged = [];
  for (const piece of pieces) {
    merged.push(isFixed(piece) && isFixed(merged.at(-1)) ? merged.pop() + piece : piece);
  }
  return sql`concat(${sql.join(merged.map(piece => (isFixed(piece) ? sql.lit(piece) : piece)))})`;
}

/** The pieces of a value's JSON. `sqlOf(name)` gives the SQL for the field of that name. */
function jsonPieces(pool, {nullable, ...schema}, sqlOf, value) {
  if (nullable) {
    const json = concat(jsonPieces(pool, schema, sqlOf, value));
    return [sql`case when ${value} is null then 'null' else ${json} end`];
  }
  if (schema.type === 'object') {
    const fields = schema.required.flatMap((name, index) => [
      `${index ? ',' : ''}"${name}":`,
      ...jsonPieces(pool, schema.properties[name], sqlOf, sqlOf(name)),
    ]);
    return ['{', ...fields, '}'];
  }
  if (schema.type !== 'string') return [value];
  if (schema.format === 'date-time') return ['"', isoTime(pool, value), '"'];
  // An id or a choice holds nothing that needs escaping. Any other text can.
  if (schema.format === 'uuid' || schema.enum) return ['"', value, '"'];
  return [pool ? sql`to_json(${value})` : sql`json_quote(${value})`];
}

const MY_POSITION = sql`case when rsvps.state = 'waitlisted' then (
  select count(*) from rsvps as ahead
  where ahead."planId" = plans.id and ahead.state = 'waitlisted' and ahead.ticket <= rsvps.ticket
) end`;

/** The column `card`, for a query from `selectPlans`. It has the fields that `CARD` requires. */
export function cardColumn({pool}, now) {
  const derived = {
    communityName: sql`communities.name`,
    status: sql`case when plans.status = 'published' and plans."endsAt" <= ${now} then 'ended' else plans.status end`,
    // This says only whether `myRsvp` is null. The next two are its fields.
    myRsvp: sql`nullif(rsvps.state, 'left')`,
    state: sql`rsvps.state`,
    position: MY_POSITION,
  };
  const sqlOf = name => derived[name] ?? sql.ref(`plans.${name}`);
  return concat(jsonPieces(pool, CARD, sqlOf)).as('card');
}

export const cardOf = row => JSON.parse(row.card);
