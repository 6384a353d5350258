// Counted in each server's own memory. The code and password counters are apart, in the database.
import proxyAddress from '@fastify/proxy-addr';
import {normalizeIP} from '@fastify/rate-limit';
import LocalStore from '@fastify/rate-limit/store/LocalStore.js';
import {Refusal} from '#core/refusals';
import {HOUR, MINUTE, SECOND} from '#core/time';

const CLIENTS_REMEMBERED = 50_000;

export const BUDGETS = {
  // For each user.
  reads: [1200, MINUTE],
  writes: [120, MINUTE],
  communities: [20, HOUR],
  plans: [60, HOUR],
  posts: [60, HOUR],
  reports: [30, HOUR],
  uploads: [40, 10 * MINUTE],
  slugs: [60, MINUTE],
  handshakes: [60, MINUTE],
  events: [120, MINUTE],

  // For each address, and loose: a mobile carrier puts many people behind one.
  visits: [6000, MINUTE],
  codes: [300, HOUR],
  proofs: [600, 10 * MINUTE],
  previews: [600, MINUTE],
  connections: [1200, MINUTE],
};

/** One subscriber holds a whole IPv6 /64. */
export const networkOf = (ip = '') => normalizeIP(ip, 64);

/**
 * `spend(budget, userId)` and `spendAddress(budget, rawRequest)` count one use, and refuse it if the
 * budget is used up.
 */
export function createRateLimits({rateLimits, trustedProxies}) {
  if (!rateLimits) return {spend() {}, spendAddress() {}};
  const isTrusted = proxyAddress.compile(trustedProxies);
  const stores = {};

  function spend(budget, client) {
    const [max, window] = BUDGETS[budget];
    function judge(error, {current, ttl}) {
      if (current > max) throw new Refusal('rate_limited', {retryAfter: Math.ceil(ttl / SECOND)});
    }
    stores[budget] ??= new LocalStore(false, false, CLIENTS_REMEMBERED);
    stores[budget].incr(client, judge, window, max);
  }

  return {
    spend,
    spendAddress: (budget, request) => spend(budget, networkOf(proxyAddress(request, isTrusted))),
  };
}
