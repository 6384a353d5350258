/**
 * For `$call` on a select. Until the transaction ends, nobody else can change or lock its rows,
 * though rows that refer to them can still be added. On SQLite every transaction has the database
 * to itself.
 */
export const lockingRows =
  ({pool}) =>
  query =>
    pool ? query.forNoKeyUpdate() : query;
