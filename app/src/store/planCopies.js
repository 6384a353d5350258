// One plan is cached many times over: in full, and as a card on the map and in lists.
import {createAction} from '@reduxjs/toolkit';
import {serverApi} from './api';

/** The server's answer to a write, which is newer than every cached copy of that plan. */
export const planAnswered = createAction('plans/answered');

const READ = `${serverApi.reducerPath}/executeQuery`;

const isBranch = value => typeof value === 'object' && value !== null;
const isPlan = value => 'myRsvp' in value;

/** Whether this is more than a card. */
export const isDetailed = plan => 'shareSlug' in plan;

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

/** Any reply with its copies of `plan` brought up to date. What holds none is the same object. */
function withPlan(reply, plan) {
  if (!isBranch(reply)) return reply;
  if (isPlan(reply)) {
    if (reply.id !== plan.id) return reply;
    return isDetailed(reply)
      ? plan
      : mapValues(reply, (old, key) => (key in plan ? plan[key] : old));
  }
  const update = part => withPlan(part, plan);
  const updated = Array.isArray(reply) ? reply.map(update) : mapValues(reply, update);
  return Object.keys(reply).some(key => updated[key] !== reply[key]) ? updated : reply;
}

function rewriteCache({dispatch, getState}, plan) {
  for (const [queryCacheKey, {data}] of Object.entries(getState().api.queries)) {
    const value = withPlan(data, plan);
    if (value === data) continue;
    const patches = [{op: 'replace', path: [], value}];
    dispatch(serverApi.internalActions.queryResultPatched({queryCacheKey, patches}));
  }
}

/**
 * Writes each answer into the cache, and into the replies of reads that were already under way,
 * which would otherwise bring the older state back.
 */
export const spreadPlanAnswers = store => {
  const missedByRead = new Map();

  return next => action => {
    if (planAnswered.match(action)) {
      missedByRead.forEach(missed => missed.push(action.payload));
      rewriteCache(store, action.payload);
    } else if (action.type === `${READ}/pending`) {
      missedByRead.set(action.meta.requestId, []);
    } else if (action.type.startsWith(READ)) {
      const missed = missedByRead.get(action.meta.requestId) ?? [];
      missedByRead.delete(action.meta.requestId);
      return next({...action, payload: missed.reduce(withPlan, action.payload)});
    }
    return next(action);
  };
};

function plansIn(reply) {
  if (!isBranch(reply)) return [];
  return isPlan(reply) ? [reply] : Object.values(reply).flatMap(plansIn);
}

/** Whether any cached copy says that the user has signed up for this plan. */
export const isSignedUp = (queries, id) =>
  Object.values(queries).some(({data}) =>
    plansIn(data).some(plan => plan.id === id && plan.myRsvp),
  );

/**
 * All that the cache knows of the plan with this id or slug: its fullest copy and that one's age,
 * with whatever a newer card says.
 */
export function bestCopy(queries, {id, slug}) {
  const all = Object.values(queries)
    .sort((a, b) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0))
    .flatMap(({data, fulfilledTimeStamp}) =>
      plansIn(data).map(plan => ({plan, fulfilledTimeStamp})),
    );
  const wanted = slug ? all.find(({plan}) => plan.shareSlug === slug.toLowerCase())?.plan.id : id;
  const copies = all.filter(({plan}) => plan.id === wanted);
  const [newest] = copies;
  const fullest = copies.find(({plan}) => isDetailed(plan));
  return fullest ? {...fullest, plan: {...fullest.plan, ...newest.plan}} : newest;
}
