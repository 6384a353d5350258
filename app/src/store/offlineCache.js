// What of the server's data is stored on the device, to be read offline.

import {isSignedUp} from '@local-plans/core/planRules';
import {toIso} from '@local-plans/core/time';
import {createNextState, weakMapMemoize} from '@reduxjs/toolkit';
import {createTransform} from 'redux-persist';
import {now} from '../services/time';
import {isDenial, serverApi} from './api';
import {bySoonest, isWhole, plansSlice} from './plans';

const KEPT = new Set(['config', 'plan', 'myCommunities', 'calendar', 'mapPlans', 'notices']);

// In characters. Android's AsyncStorage cannot read back an entry of over 2 MB.
const ROOM_FOR_REPLIES = 350_000;
const ROOM_FOR_PLANS = 850_000;

const isKept = entry => KEPT.has(entry?.endpointName) && entry.data;

const sizeOf = weakMapMemoize(data => JSON.stringify(data).length);

/** As many of `items` as fit, the first ones first. */
const fitting = (items, room, dataOf) =>
  items.filter(item => {
    const size = sizeOf(dataOf(item));
    if (size > room) return false;
    room -= size;
    return true;
  });

/** Made once for each distinct reply, so that reading the same again changes nothing stored. */
const storedForms = new WeakMap();

function storedFormOf({endpointName, originalArgs, data, fulfilledTimeStamp}) {
  if (!storedForms.has(data)) {
    storedForms.set(data, {
      status: 'fulfilled',
      endpointName,
      originalArgs,
      data,
      fulfilledTimeStamp,
    });
  }
  return storedForms.get(data);
}

function repliesToStore({queries}) {
  const newestFirst = Object.entries(queries)
    .filter(([, entry]) => isKept(entry))
    .map(([key, entry]) => [key, storedFormOf(entry)])
    .sort(([, a], [, b]) => b.fulfilledTimeStamp - a.fulfilledTimeStamp);
  return Object.fromEntries(fitting(newestFirst, ROOM_FOR_REPLIES, ([, {data}]) => data));
}

/** The user's own unfinished plans come first, then the soonest others, then their own past ones. */
function plansToStore({entities, arrivals, lastArrival}) {
  const time = toIso(now());
  const plans = Object.values(entities).filter(isWhole).sort(bySoonest);
  const ahead = plans.filter(plan => plan.endsAt > time);
  const ordered = new Set([
    ...ahead.filter(isSignedUp),
    ...ahead,
    ...plans.filter(isSignedUp).reverse(),
  ]);
  const ids = fitting([...ordered], ROOM_FOR_PLANS, plan => plan).map(({id}) => id);
  const forKept = byId => Object.fromEntries(ids.map(id => [id, byId[id]]));
  return {ids, entities: forKept(entities), arrivals: forKept(arrivals), lastArrival, versions: {}};
}

export const offlineCacheTransforms = [
  createTransform(
    repliesToStore,
    queries => ({queries, mutations: {}, provided: {tags: {}, keys: {}}}),
    {whitelist: [serverApi.reducerPath]},
  ),
  createTransform(plansToStore, null, {whitelist: [plansSlice.name]}),
];

/**
 * RTK Query drops a reply that no screen shows once it is old or invalidated. A kept one must stay
 * readable offline, and its screen asks again on opening anyway.
 */
export const keepOfflineReplies = store => next => action =>
  serverApi.internalActions.removeQueryResult.match(action) &&
  isKept(store.getState().api.queries[action.payload.queryCacheKey])
    ? action
    : next(action);

/** RTK Query keeps a reply that the server has since denied, so going offline would show it again. */
export function forgetDenied(state, {payload, meta}) {
  const key = isDenial(payload) && meta?.arg?.queryCacheKey;
  if (!key) return state;
  return createNextState(state, ({api: {queries}}) => void delete queries[key]?.data);
}
