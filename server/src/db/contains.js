import {sql} from 'kysely';

/** A condition that the column holds `text`, in which `%` and `_` are only themselves. */
export const contains = (column, text) =>
  sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
