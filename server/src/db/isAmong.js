import {sql} from 'kysely';

/** A condition that the column holds one of `values`. Unlike `in`, it takes none, or any number. */
export const isAmong = ({pool}, column, values) =>
  pool
    ? sql`${sql.ref(column)} = any(${values})`
    : sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`;
