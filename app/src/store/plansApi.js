import {LIMITS} from '@local-plans/core/limits';
import {othersWaiting, termsShown} from '@local-plans/core/planRules';
import {toIso} from '@local-plans/core/time';
import {deviceClock} from '../services/time';
import {firstDayOf} from '../utils/months';
import {isDenial, MEMBERSHIP_TAGS, onSuccess, pagedList, serverApi} from './api';
import {communityPath} from './communitiesApi';
import {registerForNotices} from './notices';
import {planChanged, plansForgotten, plansRead} from './plans';

const planPath = id => `/plans/${encodeURIComponent(id)}`;

/** A list whose cards go to the plans' records, and whose pages keep their ids. */
function planList(locate) {
  const {query, ...list} = pagedList(locate, ['Plans']);
  async function queryFn(page, {dispatch, getState}, options, baseQuery) {
    const {lastArrival} = getState().plans;
    const {data, error} = await baseQuery(query(page));
    if (error) return {error};
    dispatch(plansRead(data.items));
    return {data: {ids: data.items.map(({id}) => id), nextCursor: data.nextCursor, lastArrival}};
  }
  return {...list, queryFn};
}

/** Gives the plan's id. What the server refuses or reduces is forgotten, so it cannot show offline. */
async function readPlan({id, slug}, {dispatch}, options, baseQuery) {
  const {data, error} = await baseQuery(
    slug ? `/plans/by-slug/${encodeURIComponent(slug)}` : planPath(id),
  );
  if (isDenial(error)) dispatch(plansForgotten(slug ? {shareSlug: slug} : {id}));
  if (error) return {error};
  if (data.restricted) dispatch(plansForgotten({id: data.id}));
  dispatch(plansRead([data]));
  return {data: {id: data.id}};
}

/** A write that the server answers with the whole plan, as it also does if the plan has changed. */
const planWrite = (query, extraOptions) => ({
  extraOptions,
  async queryFn(arg, {dispatch}, options, baseQuery) {
    const result = await baseQuery(query(arg));
    if (result.data) dispatch(planChanged(result.data));
    else if (result.error.plan) dispatch(plansRead([result.error.plan]));
    return result;
  },
  invalidatesTags(plan, error, {id, joinCommunity}) {
    if (error?.plan) return [];
    if (joinCommunity) return MEMBERSHIP_TAGS;
    // A write that timed out may have gone through, and a refusal shows that something is outdated.
    return error ? ['Plans', 'Plan', 'Attendees'] : [{type: 'Attendees', id}];
  },
});

const startOf = month => month && toIso(deviceClock.instantAt(firstDayOf(month)));

export const plansApi = serverApi.injectEndpoints({
  endpoints: build => ({
    mapPlans: build.infiniteQuery(planList(() => ({url: '/plans'}))),
    communityPlans: build.infiniteQuery(planList(id => ({url: `${communityPath(id)}/plans`}))),
    /** Takes the months `{from, to?}`, the last one excluded. */
    calendar: build.infiniteQuery(
      planList(({from, to}) => ({
        url: '/me/calendar',
        params: {from: startOf(from), to: startOf(to), limit: LIMITS.pageSize.max},
      })),
    ),
    /** Takes `{id}` or `{slug}`. */
    plan: build.query({queryFn: readPlan, providesTags: ['Plan']}),
    attendees: build.infiniteQuery(
      pagedList(
        id => ({url: `${planPath(id)}/attendees`, params: {withDropouts: true}}),
        (list, error, id) => [{type: 'Attendees', id}],
      ),
    ),
    places: build.query({query: params => ({url: '/places', params})}),

    createPlan: build.mutation(planWrite(data => ({method: 'POST', url: '/plans', data}))),
    editPlan: build.mutation(
      planWrite(({id, ...data}) => ({method: 'PUT', url: planPath(id), data})),
    ),
    cancelPlan: build.mutation(
      planWrite(({id}) => ({method: 'POST', url: `${planPath(id)}/cancel`})),
    ),
    /** Takes the plan as it was shown, and `joinCommunity`. */
    joinPlan: build.mutation({
      ...planWrite(plan => ({
        method: 'POST',
        url: `${planPath(plan.id)}/rsvp`,
        data: {
          joinCommunity: plan.joinCommunity,
          ...termsShown(plan),
        },
      })),
      onQueryStarted: onSuccess(dispatch => dispatch(registerForNotices())),
    }),
    /** Takes the plan as it was shown. */
    leavePlan: build.mutation(
      planWrite(
        plan => ({
          method: 'DELETE',
          url: `${planPath(plan.id)}/rsvp`,
          data: {seenState: plan.myRsvp.state, seenOthersWaiting: othersWaiting(plan) > 0},
        }),
        {quiet: true},
      ),
    ),
    removeAttendee: build.mutation(
      planWrite(({id, userId}) => ({method: 'DELETE', url: `${planPath(id)}/attendees/${userId}`})),
    ),
    allowAttendee: build.mutation(
      planWrite(({id, userId}) => ({
        method: 'POST',
        url: `${planPath(id)}/attendees/${userId}/allow`,
      })),
    ),
  }),
});

export const {
  useMapPlansInfiniteQuery,
  useCommunityPlansInfiniteQuery,
  useCalendarInfiniteQuery,
  usePlanQuery,
  useAttendeesInfiniteQuery,
  usePlacesQuery,
  useCreatePlanMutation,
  useEditPlanMutation,
  useCancelPlanMutation,
  useJoinPlanMutation,
  useLeavePlanMutation,
  useRemoveAttendeeMutation,
  useAllowAttendeeMutation,
} = plansApi;
