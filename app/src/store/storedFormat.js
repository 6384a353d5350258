import {createMigrate} from 'redux-persist';

/** Raise this, and add a migration, whenever what is stored changes shape. */
export const STORAGE_VERSION = 2;

/** Format 1 kept a copy of a plan in each reply that had it, and the calendar month by month. */
function toFormat2({api, device = {}, ...slices}) {
  const oldestFirst = Object.entries(api?.queries ?? {}).sort(
    ([, a], [, b]) => a.fulfilledTimeStamp - b.fulfilledTimeStamp,
  );
  const months = oldestFirst
    .map(([, entry]) => entry)
    .filter(({endpointName}) => endpointName === 'calendar');
  const listOf = plans => ({
    pages: [{ids: plans.map(({id}) => id), nextCursor: null, lastArrival: 0}],
    pageParams: [''],
  });
  const entities = {};
  const queries = {};

  for (const [key, entry] of oldestFirst) {
    const {endpointName, originalArgs, data} = entry;
    const plans = {plan: [data], mapPlans: data.items, calendar: data}[endpointName] ?? [];
    for (const plan of plans)
      entities[plan.id] = {...entities[plan.id], restricted: false, ...plan};

    if (endpointName === 'calendar') {
      const onward = months
        .filter(month => month.originalArgs >= originalArgs)
        .flatMap(month => month.data);
      const span = {from: originalArgs};
      queries[`calendar(${JSON.stringify(span)})`] = {
        ...entry,
        originalArgs: span,
        data: listOf(onward),
      };
    } else {
      queries[key] = {
        ...entry,
        data: {plan: {id: data.id}, mapPlans: listOf(plans)}[endpointName] ?? data,
      };
    }
  }

  const {language = null, waitingSlug: slug} = device;
  return {
    ...slices,
    ...(api && {api: {...api, queries}}),
    plans: {ids: Object.keys(entities), entities, versions: {}, arrivals: {}, lastArrival: 0},
    device: {language, waitingLink: slug ? {name: 'Plan', params: {slug}} : null, clockLead: 0},
  };
}

export const migrateStore = createMigrate({2: toFormat2});
