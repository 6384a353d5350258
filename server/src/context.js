import {createSessionFinder} from './accounts/createSessionFinder.js';
import {ACCOUNT_EMAILS} from './accounts/emails.js';
import {openDatabase} from './db/openDatabase.js';
import {transact} from './db/transact.js';
import {createLive} from './live/createLive.js';
import {createCourier} from './mail/courier.js';
import {NOTICE_EMAILS} from './notices/emails.js';
import {sendPlanChanges} from './plans/liveChanges.js';
import {planEmail} from './plans/planEmail.js';
import {createRateLimits} from './rateLimits.js';
import {createSigner} from './secret.js';
import {openLog} from './service/openLog.js';

/**
 * What every action takes as its first argument. Inside `ctx.transact(async tx => ...)`, `tx` is the
 * same thing with the transaction as its `db`, so an action works alone or as part of a larger one.
 */
export async function openContext(
  settings,
  {now = Date.now, log = openLog(), print = console.log} = {},
) {
  const sign = createSigner(settings);
  const {db, pool, disk} = await openDatabase(settings, log);

  const ctx = {
    settings,
    now,
    log,
    db,
    /** The PostgreSQL pool, or null on SQLite. */
    pool,
    disk,
    sign,
    limits: createRateLimits(settings),
    live: createLive({isShared: Boolean(pool)}),
    transact: work => transact(ctx, work),
    afterCommit: effect => effect(),
    async close() {
      await Promise.all([ctx.courier.stop(), stopPlanChanges()]);
      await db.destroy();
    },
  };
  ctx.courier = createCourier(ctx, {...ACCOUNT_EMAILS, ...NOTICE_EMAILS, plan: planEmail}, print);
  const stopPlanChanges = sendPlanChanges(ctx);
  ctx.findSession = createSessionFinder(ctx);
  return ctx;
}
