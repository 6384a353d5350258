// The database writes each card as JSON. The map has 500, and making them in JavaScript would take
// the server's one thread more than twice as long.
import {sql} from 'kysely';
import {CARD} from './replies.js';

const isoTime = (pool, column) =>
  pool
    ? sql`to_char(timestamp 'epoch' + ${sql.ref(column)} * interval '1 ms', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`strftime('%Y-%m-%dT%H:%M:%fZ', ${sql.ref(column)} / 1000.0, 'unixepoch')`;

function jsonObject(pool, fields) {
  const each = write => sql.join(Object.entries(fields).map(([name, value]) => write(name, value)));
  return pool
    ? sql`(select row_to_json(fields) from (select ${each((name, value) => sql`${value} as ${sql.id(name)}`)}) as fields)`
    : sql`json_object(${each((name, value) => sql`${sql.lit(name)}, ${value}`)})`;
}

const MY_POSITION = sql`case when rsvps.state = 'waitlisted' then (
  select count(*) from rsvps as ahead
  where ahead."planId" = plans.id and ahead.state = 'waitlisted' and ahead.ticket <= rsvps.ticket
) end`;

/** The column `card`, for a query from `selectPlans`. It has the fields that `CARD` requires. */
export function cardColumn({pool}, now) {
  const myRsvp = jsonObject(pool, {state: sql`rsvps.state`, position: MY_POSITION});
  const derived = {
    communityName: sql`communities.name`,
    startsAt: isoTime(pool, 'plans.startsAt'),
    endsAt: isoTime(pool, 'plans.endsAt'),
    status: sql`case when plans.status = 'published' and plans."endsAt" <= ${now} then 'ended' else plans.status end`,
    myRsvp: sql`case when rsvps.state <> 'left' then ${myRsvp} end`,
  };
  const fields = CARD.required.map(name => [name, derived[name] ?? sql.ref(`plans.${name}`)]);
  return sql`cast(${jsonObject(pool, Object.fromEntries(fields))} as text)`.as('card');
}

export const cardOf = row => JSON.parse(row.card);
