const DEADLOCK = '40P01';
const TRIES = 3;

/**
 * Runs `work(tx)` in a transaction, then the effects that it gave to `tx.afterCommit`.
 *
 * Lock rows in this order: user, community, membership, plan. PostgreSQL aborts one side of a
 * deadlock that slips through, and that side runs again, so `work` must only touch the database.
 */
export async function transact(ctx, work, triesLeft = TRIES) {
  const effects = [];
  let result;
  try {
    result = await ctx.db.transaction().execute(db => {
      const tx = {...ctx, db, transact: inner => inner(tx), afterCommit: fn => effects.push(fn)};
      return work(tx);
    });
  } catch (error) {
    if (error.code === DEADLOCK && triesLeft > 1) return transact(ctx, work, triesLeft - 1);
    throw error;
  }
  for (const effect of effects) effect();
  return result;
}
