import {sql} from 'kysely';
import {Refusal} from '#core/refusals';
import {DISK_FULL} from '../db/diskWatch.js';
import {seal, unseal} from '../seals.js';

const CHECK_HEADER = 'x-local-plans-check';

/** How `local-plans check` shows that it holds the installation's secret. */
export const checkHeaders = signer => ({[CHECK_HEADER]: seal(signer, 'check', ['health'])});

const isFromCheck = (ctx, {headers}) => unseal(ctx, 'check', headers[CHECK_HEADER]).length > 0;

const proxyOf = ({socket, headers, ips = []}) => ({
  address: socket.remoteAddress,
  isForwarding: 'x-forwarded-for' in headers,
  isTrusted: ips.length > 1,
});

/** `local-plans check` also learns how its request arrived, which only the server can see. */
export async function readHealth(ctx, request) {
  await sql`select 1`.execute(ctx.db);
  if (ctx.disk.isFull())
    throw new Refusal('unavailable', {reason: 'disk_full', message: DISK_FULL});
  return {ok: true, ...(isFromCheck(ctx, request) && {proxy: proxyOf(request)})};
}
