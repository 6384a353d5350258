// Counted in each server's own memory. The code and password counters are apart, in the database.
import proxyAddress from '@fastify/proxy-addr';
import {normalizeIP} from '@fastify/rate-limit';
import {LRUCache} from 'lru-cache';
import {Refusal} from '#core/refusals';
import {HOUR, MINUTE, SECOND} from '#core/time';

const CLIENTS_REMEMBERED = 50_000;

export const BUDGETS = {
  // For each user.
  reads: [1200, MINUTE],
  writes: [120, MINUTE],
  addresses: [10, HOUR],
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
  crashes: [30, HOUR],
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
    const store = (stores[budget] ??= new LRUCache({max: CLIENTS_REMEMBERED}));
    const now = Date.now();
    if (!(store.get(client)?.endsAt > now)) store.set(client, {count: 0, endsAt: now + window});
    const use = store.get(client);
    if (++use.count > max) {
      throw new Refusal('rate_limited', {retryAfter: Math.ceil((use.endsAt - now) / SECOND)});
    }
  }

  return {
    spend,
    spendAddress: (budget, request) => spend(budget, networkOf(proxyAddress(request, isTrusted))),
  };
}
