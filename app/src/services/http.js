// The one HTTP client. A failure is thrown as plain data: `{code, status?, fields?, ...}`.
import {SECOND} from '@local-plans/core/time';
import axios from 'axios';
import {serverUrl} from './settings';
import {followServerTime} from './time';
import {vault} from './vault';

export const PATIENCE = 10 * SECOND;

const client = axios.create({
  baseURL: serverUrl,
  timeout: PATIENCE,
  headers: vault.headers,
  validateStatus: null,
});

/** What belongs to whoever is signed in now, so that nothing of theirs outlives them. */
const newTenancy = userId => ({userId, requests: new AbortController(), renewal: null});
let tenancy = newTenancy();
let sessionRefused = () => {};

export function onSessionRefused(listener) {
  sessionRefused = listener;
}

/**
 * From now on requests are this user's, or nobody's. Those under way are dropped: none of them is
 * answered, retried or renewed afterwards.
 */
export function actFor(userId) {
  tenancy.requests.abort();
  tenancy = newTenancy(userId);
}

async function send(config, {requests: {signal}}) {
  const askedAt = Date.now();
  const reply = await client.request({...config, signal}).catch(() => null);
  if (signal.aborted) throw {code: 'abandoned'};
  if (!reply) throw {code: 'offline'};

  // Only the API's own replies are JSON. Anything else came from a proxy or a Wi-Fi login page.
  const {status, data, headers} = reply;
  if (status !== 204 && typeof data !== 'object') throw {code: 'offline'};
  followServerTime(headers.date, askedAt);
  if (status >= 400) throw {code: 'internal', ...data, status};
  return status === 204 ? null : data;
}

async function renew(owner) {
  try {
    const pair = await vault.inTurn(() =>
      send({method: 'POST', url: '/auth/refresh', data: vault.credentials()}, owner),
    );
    if (owner !== tenancy) throw {code: 'abandoned'};
    // A browser's tabs share one cookie, which another tab may have given to another account.
    if (pair.userId !== owner.userId) throw {code: 'unauthenticated', status: 401};
    await vault.save(pair);
  } catch (error) {
    // Only a refusal ends the session: never a timeout, a server fault or being offline.
    if (error.status === 401 && owner === tenancy) sessionRefused();
    throw error;
  } finally {
    owner.renewal = null;
  }
}

/** An access token other than `refused`. Callers that ask together share one refresh. */
export async function accessToken(refused) {
  const owner = tenancy;
  if (!owner.userId) throw {code: 'abandoned'};
  const held = vault.accessToken();
  if (!held || held === refused) owner.renewal ??= renew(owner);
  await owner.renewal;
  if (owner !== tenancy) throw {code: 'abandoned'};
  return vault.accessToken();
}

/** Takes axios's options. `anonymous` is for routes that need no session. */
export async function request({anonymous, ...config}) {
  const owner = tenancy;
  if (anonymous) return send(config, owner);

  const sendWith = token => send({...config, headers: {Authorization: `Bearer ${token}`}}, owner);
  const token = await accessToken();
  try {
    return await sendWith(token);
  } catch (error) {
    if (error.status !== 401) throw error;
    return sendWith(await accessToken(token));
  }
}
