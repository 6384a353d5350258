// The one HTTP client. A failure is thrown as plain data: `{code, status?, fields?, ...}`.
import {MINUTE, SECOND} from '@local-plans/core/time';
import axios from 'axios';
import {newClientId} from '../utils/newClientId';
import {serverUrl} from './settings';
import {followServerTime} from './time';
import {vault} from './vault';

export const PATIENCE = 10 * SECOND;

const REPLIES_KEPT = 100;
// After this, the same write is taken to be meant anew.
const REPEATABLE_FOR = 15 * MINUTE;

const client = axios.create({
  baseURL: serverUrl,
  timeout: PATIENCE,
  headers: vault.headers,
  validateStatus: null,
});

/** What belongs to whoever is signed in now, so that nothing of theirs outlives them. */
const newAccountScope = userId => ({
  userId,
  requests: new AbortController(),
  renewal: null,
  /** The last reply to each read, which the server need not send again unless it has changed. */
  replies: new Map(),
  /** The last write to each URL, for as long as it is not known whether it went through. */
  unanswered: new Map(),
});
let currentScope = newAccountScope();
let sessionRefused = () => {};

export function onSessionRefused(listener) {
  sessionRefused = listener;
}

/**
 * From now on requests are this user's, or nobody's. Those under way are dropped: none of them is
 * answered, retried or renewed afterwards.
 */
export function actFor(userId) {
  currentScope.requests.abort();
  currentScope = newAccountScope(userId);
}

function remember(replies, uri, reply) {
  replies.delete(uri);
  replies.set(uri, reply);
  if (replies.size > REPLIES_KEPT) replies.delete(replies.keys().next().value);
}

async function send(config, {requests: {signal}, replies}) {
  const askedAt = Date.now();
  const uri = !config.method && client.getUri(config);
  const known = replies.get(uri);
  const reply = await client
    .request({signal, ...config, headers: {...config.headers, 'If-None-Match': known?.etag}})
    .catch(() => null);
  if (signal.aborted || config.signal?.aborted) throw {code: 'abandoned'};
  if (!reply) throw {code: 'offline'};

  // Only the API's own replies are JSON. Anything else came from a proxy or a Wi-Fi login page.
  const {status, data, headers} = reply;
  if (![204, 304].includes(status) && typeof data !== 'object') throw {code: 'offline'};
  followServerTime(headers.date, askedAt);
  if (status >= 400) throw {code: 'internal', ...data, status};
  if (status === 304) return known.data;
  if (uri) remember(replies, uri, {etag: headers.etag, data});
  return status === 204 ? null : data;
}

async function renew(scope) {
  try {
    const pair = await vault.inTurn(() =>
      send({method: 'POST', url: '/auth/refresh', data: vault.credentials()}, scope),
    );
    if (scope !== currentScope) throw {code: 'abandoned'};
    // A browser's tabs share one cookie, which another tab may have given to another account.
    if (pair.userId !== scope.userId) throw {code: 'unauthenticated', status: 401};
    await vault.save(pair);
  } catch (error) {
    // Only a refusal ends the session: never a timeout, a server fault or being offline.
    if (error.status === 401 && scope === currentScope) sessionRefused();
    throw error;
  } finally {
    scope.renewal = null;
  }
}

/** An access token other than `refused`. Callers that ask together share one refresh. */
export async function accessToken(refused) {
  const scope = currentScope;
  if (!scope.userId) throw {code: 'abandoned'};
  const held = vault.accessToken();
  if (!held || held === refused) scope.renewal ??= renew(scope);
  await scope.renewal;
  if (scope !== currentScope) throw {code: 'abandoned'};
  return vault.accessToken();
}

const withHeader = (config, name, value) => ({
  ...config,
  headers: {...config.headers, [name]: value},
});

const withToken = (config, token) => withHeader(config, 'Authorization', `Bearer ${token}`);

async function sendSignedIn(config, scope) {
  const sendWith = token => send(withToken(config, token), scope);
  const token = await accessToken();
  try {
    return await sendWith(token);
  } catch (error) {
    if (error.status !== 401) throw error;
    return sendWith(await accessToken(token));
  }
}

/** A write that repeats an unanswered one takes its key, so that the server does it only once. */
function withIdempotencyKey(config, {unanswered}) {
  const content = JSON.stringify([config.method, config.data]);
  const last = unanswered.get(config.url);
  const isRepeat = last?.content === content && Date.now() - last.sentAt < REPEATABLE_FOR;
  const key = config.data?.clientId ?? (isRepeat ? last.key : newClientId());
  const keyed = withHeader(config, 'Idempotency-Key', key);
  unanswered.set(config.url, {content, key, keyed, sentAt: Date.now()});
  return keyed;
}

/** Takes axios's options. `anonymous` is for routes that need no session. */
export async function request({anonymous, ...config}) {
  const scope = currentScope;
  const sendIt = anonymous ? send : sendSignedIn;
  if (!config.method || config.data instanceof FormData) return sendIt(config, scope);

  try {
    const data = await sendIt(withIdempotencyKey(config, scope), scope);
    scope.unanswered.delete(config.url);
    return data;
  } catch (error) {
    if (error.status < 500) scope.unanswered.delete(config.url);
    throw error;
  }
}

/**
 * For a session that has ended: whether this write, if it is unanswered, had gone through. The
 * server can no longer perform it, so a success is the reply that was lost.
 */
export async function wentThrough(method, url) {
  const {keyed} = currentScope.unanswered.get(url) ?? {};
  if (keyed?.method !== method) return false;
  return send(withToken(keyed, vault.accessToken()), currentScope).then(
    () => true,
    () => false,
  );
}
