// The one record of each plan. Replies and events both write here, and lists hold only ids.
import {createEntityAdapter, createSlice, original} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query/react';

const adapter = createEntityAdapter();

/**
 * A card, a full plan and an event each bring some of a plan's fields, in any order. So each field
 * keeps the value that came with the highest version.
 */
function store(state, plans) {
  const held = original(state);
  const records = plans.map(({version, ...fields}) => {
    const {id} = fields;
    const record = {...held.entities[id]};
    const versions = {...held.versions[id]};
    for (const [name, value] of Object.entries({restricted: false, ...fields})) {
      if (version < versions[name]) continue;
      record[name] = value;
      versions[name] = version;
    }
    state.versions[id] = versions;
    return copyWithStructuralSharing(held.entities[id], record);
  });
  adapter.setMany(
    state,
    records.filter(record => record !== held.entities[record.id]),
  );
}

export const plansSlice = createSlice({
  name: 'plans',
  initialState: adapter.getInitialState({
    /** Not stored: at a launch, whatever the server says is newer than what the device kept. */
    versions: {},
    /** Numbers the plans that an event or a write brought whole, which lists read earlier may lack. */
    arrivals: {},
    lastArrival: 0,
  }),
  reducers: {
    plansRead: (state, {payload: plans}) => store(state, plans),
    planChanged(state, {payload: plan}) {
      store(state, [plan]);
      if (isWhole(plan)) state.arrivals[plan.id] = ++state.lastArrival;
    },
    /** Takes the fields to match: `{id}`, `{shareSlug}` or `{communityId}`. */
    plansForgotten(state, {payload: match}) {
      const [[name, value]] = Object.entries(match);
      const {ids, entities} = original(state);
      const forgotten = ids.filter(id => entities[id][name] === value);
      adapter.removeMany(state, forgotten);
      for (const id of forgotten) delete state.versions[id];
    },
    /** A plan opened as an outsider says so until it is read again, unless this tells it sooner. */
    communityJoined(state, {payload: communityId}) {
      for (const {id, community} of Object.values(original(state).entities)) {
        if (community?.id === communityId && community.myMembership?.status !== 'active') {
          state.entities[id].community.myMembership = {role: 'member', status: 'active'};
        }
      }
    },
    versionsForgotten(state) {
      state.versions = {};
    },
  },
});

export const {plansRead, planChanged, plansForgotten, communityJoined, versionsForgotten} =
  plansSlice.actions;

/** An event about its seats can come before the rest of a plan. */
export const isWhole = plan => plan?.title !== undefined;

/** Whether this is more than a card. */
export const isDetailed = plan => 'shareSlug' in plan;

export function selectPlan({plans: {entities}}, {id, slug}) {
  const plan = slug
    ? Object.values(entities).find(({shareSlug}) => shareSlug === slug)
    : entities[id];
  return isWhole(plan) ? plan : undefined;
}

const compare = (a, b) => (a > b) - (a < b);

export const bySoonest = (a, b) => compare(a.startsAt, b.startsAt) || compare(a.id, b.id);

/** A list's plans, soonest first, with all that have arrived since it was read: filter it. */
export function plansIn({entities, arrivals}, {pages}) {
  const since = Object.keys(arrivals).filter(id => arrivals[id] > pages[0].lastArrival);
  return [...new Set([...pages.flatMap(page => page.ids), ...since])]
    .map(id => entities[id])
    .filter(isWhole)
    .sort(bySoonest);
}
