import {sql} from 'kysely';

// PostgreSQL takes 65,535 values a statement, and one row can hold an image.
const BATCH = {rows: 500, bytes: 4 * 1024 * 1024};

/** The tables that hold an installation's records, as opposed to its list of migrations. */
export async function recordTables(db) {
  const {rows} = await sql`
    select tablename as name from pg_tables
    where schemaname = current_schema() and tablename not like 'kysely%'`.execute(db);
  return rows.map(({name}) => name);
}

/** Each table after those that it refers to. */
function parentsFirst(sqlite, tables) {
  const parentsOf = sqlite.prepare('select "table" from pragma_foreign_key_list(?)').pluck();
  const seen = new Set();
  function withParents(table) {
    if (seen.has(table)) return [];
    seen.add(table);
    return [...parentsOf.all(table).flatMap(withParents), table];
  }
  return tables.flatMap(withParents);
}

function* batchesOf(rows) {
  let batch = [];
  let bytes = 0;
  for (const row of rows) {
    batch.push(row);
    for (const value of Object.values(row)) bytes += value?.length ?? 0;
    if (batch.length === BATCH.rows || bytes >= BATCH.bytes) {
      yield batch;
      [batch, bytes] = [[], 0];
    }
  }
  if (batch.length) yield batch;
}

/** Copies from a better-sqlite3 database every table that both have. Gives the number of rows. */
export async function copyTables(sqlite, postgres) {
  const inSource = sqlite.prepare('select name from sqlite_schema').pluck().all();
  const tables = (await recordTables(postgres)).filter(table => inSource.includes(table));

  let count = 0;
  for (const table of parentsFirst(sqlite, tables)) {
    for (const batch of batchesOf(sqlite.prepare(`select * from "${table}"`).iterate())) {
      await postgres.insertInto(table).values(batch).execute();
      count += batch.length;
    }
    await sql`analyze ${sql.table(table)}`.execute(postgres);
  }
  return count;
}
