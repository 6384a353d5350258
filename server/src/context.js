import pino from 'pino';
import {createHolderFinder} from './accounts/createHolderFinder.js';
import {openDatabase} from './db/openDatabase.js';
import {transact} from './db/transact.js';
import {createLive} from './live/createLive.js';
import {createCourier} from './mail/courier.js';
import {createRateLimits} from './rateLimits.js';
import {createSigner} from './secret.js';

/**
 * What every action takes as its first argument. Inside `ctx.transact(async tx => ...)`, `tx` is the
 * same thing with the transaction as its `db`, so an action works alone or as part of a larger one.
 */
export async function openContext(
  settings,
  {now = Date.now, log = pino({level: 'warn'}), print = console.log} = {},
) {
  const sign = createSigner(settings);
  const {db, pool} = await openDatabase(settings, log);

  const ctx = {
    settings,
    now,
    log,
    db,
    /** The PostgreSQL pool, or null on SQLite. */
    pool,
    sign,
    limits: createRateLimits(settings),
    live: createLive(),
    transact: work => transact(ctx, work),
    afterCommit: effect => effect(),
    async close() {
      await ctx.courier.stop();
      await db.destroy();
    },
  };
  ctx.courier = createCourier(ctx, print);
  ctx.findHolder = createHolderFinder(ctx);
  return ctx;
}
