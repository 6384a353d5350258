import {sql} from 'kysely';
import {searchKey} from '#core/text';
import {uniqueNameKey} from '../../uniqueNameKey.js';

const DIRECTION_CONTROLS = [...'\u202a\u202b\u202c\u202d\u202e\u2066\u2067\u2068\u2069'];

function dropDirectionControls(table, column) {
  const clean = DIRECTION_CONTROLS.reduce(
    (text, mark) => `replace(${text}, '${mark}', '')`,
    column,
  );
  return `update ${table} set ${column} = ${clean} where ${column} <> ${clean}`;
}

/** Of two communities whose names now count as the same, both stay and the older holds the name. */
async function rekeyCommunities(db) {
  const {rows} = await sql`
    select id, name from communities where "nameKey" is not null order by "createdAt", id
  `.execute(db);
  await sql`update communities set "nameKey" = null`.execute(db);
  for (const {id, name} of rows) {
    const key = uniqueNameKey(name);
    await sql`
      update communities set "nameKey" = ${key}
      where id = ${id} and not exists (select 1 from communities where "nameKey" = ${key})
    `.execute(db);
  }
}

async function makeUsersSearchable(db) {
  const {rows} =
    await sql`select id, "displayName" from users where "displayName" is not null`.execute(db);
  for (const {id, displayName} of rows) {
    await sql`update users set "searchKey" = ${searchKey(displayName)} where id = ${id}`.execute(
      db,
    );
  }
}

export default () => [
  dropDirectionControls('users', '"displayName"'),
  dropDirectionControls('communities', 'name'),
  dropDirectionControls('plans', 'title'),
  dropDirectionControls('plans', '"placeName"'),
  rekeyCommunities,
  `alter table users add column "searchKey" text not null default ''`,
  makeUsersSearchable,
];
