import {SECOND} from '#core/time';

export const PATIENCE = 10 * SECOND;

/**
 * Gets a URL, following no redirect, as phones do for link files. It never throws: `outcome` says
 * in a few words what happened.
 */
export async function ask(url, options) {
  try {
    const signal = AbortSignal.timeout(PATIENCE);
    const reply = await fetch(url, {redirect: 'manual', signal, ...options});
    const type = reply.headers.get('content-type') ?? 'no type';
    const body = await reply.text();
    const json = type.includes('json') ? JSON.parse(body) : undefined;
    return {ok: reply.ok, type, json, outcome: `it answered ${reply.status}, with ${type}`};
  } catch (error) {
    const {message, code} = error.cause ?? error;
    return {ok: false, outcome: message.trim() || code};
  }
}
