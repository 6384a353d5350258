import {createNextState} from '@reduxjs/toolkit';
import {createTransform} from 'redux-persist';
import {isDenial, serverApi} from './api';

/** The endpoints whose replies are stored on the device. */
const KEPT = new Set(['config', 'plan', 'myCommunities', 'calendar', 'mapPlans']);

// Android's AsyncStorage cannot read back an entry of over 2 MB.
const MAX_CHARACTERS = 750_000;

const isKept = entry => KEPT.has(entry?.endpointName) && entry.data;

const sizes = new WeakMap();
function sizeOf(data) {
  if (!sizes.has(data)) sizes.set(data, JSON.stringify(data).length);
  return sizes.get(data);
}

function newestReplies({queries}) {
  const newestFirst = Object.entries(queries)
    .filter(([, entry]) => isKept(entry))
    .sort(([, a], [, b]) => b.fulfilledTimeStamp - a.fulfilledTimeStamp);

  const stored = {};
  let room = MAX_CHARACTERS;
  for (const [key, {endpointName, originalArgs, data, fulfilledTimeStamp}] of newestFirst) {
    if (sizeOf(data) > room) continue;
    room -= sizeOf(data);
    stored[key] = {status: 'fulfilled', endpointName, originalArgs, data, fulfilledTimeStamp};
  }
  return stored;
}

export const offlineCacheTransform = createTransform(
  newestReplies,
  queries => ({queries, mutations: {}, provided: {tags: {}, keys: {}}}),
  {whitelist: [serverApi.reducerPath]},
);

/** RTK Query keeps a reply that the server has since denied, so going offline would show it again. */
export function forgetDenied(state, {payload, meta}) {
  const key = isDenial(payload) && meta?.arg?.queryCacheKey;
  if (!key) return state;
  return createNextState(state, ({api: {queries}}) => void delete queries[key]?.data);
}

/**
 * RTK Query drops a reply that no screen shows once it is old or invalidated. A kept one must stay
 * readable offline, and its screen asks again on opening anyway.
 */
export const keepOfflineReplies = store => next => action =>
  serverApi.internalActions.removeQueryResult.match(action) &&
  isKept(store.getState().api.queries[action.payload.queryCacheKey])
    ? action
    : next(action);
