import {pagedList, serverApi} from './api';
import {planAnswered} from './planCopies';

/** A write that the server answers with the whole plan. */
const planWrite = query => ({
  query,
  async onQueryStarted(_, {dispatch, queryFulfilled}) {
    const answer = await queryFulfilled.catch(() => null);
    if (!answer) return;
    const plan = answer.data;
    dispatch(planAnswered(plan));
    dispatch(
      serverApi.util.upsertQueryEntries([{endpointName: 'plan', arg: {id: plan.id}, value: plan}]),
    );
  },
  // After a failure too: a write that timed out may have gone through.
  invalidatesTags: (plan, error, {id, joinCommunity}) => [
    'Plans',
    id && {type: 'Plan', id},
    ...(joinCommunity ? ['Communities', 'Community'] : []),
  ],
});

export const plansApi = serverApi.injectEndpoints({
  endpoints: build => ({
    /** Takes `{id}` or `{slug}`. */
    plan: build.query({
      query: ({id, slug}) =>
        slug ? `/plans/by-slug/${encodeURIComponent(slug)}` : `/plans/${encodeURIComponent(id)}`,
      providesTags: (plan, error, {id}) => [{type: 'Plan', id: plan?.id ?? id}],
    }),
    attendees: build.infiniteQuery(
      pagedList(
        id => ({url: `/plans/${encodeURIComponent(id)}/attendees`}),
        (list, error, id) => [{type: 'Plan', id}],
      ),
    ),
    places: build.query({query: params => ({url: '/places', params})}),

    createPlan: build.mutation(planWrite(data => ({method: 'POST', url: '/plans', data}))),
    editPlan: build.mutation(
      planWrite(({id, ...data}) => ({method: 'PUT', url: `/plans/${id}`, data})),
    ),
    cancelPlan: build.mutation(planWrite(({id}) => ({method: 'POST', url: `/plans/${id}/cancel`}))),
    joinPlan: build.mutation(
      planWrite(({id, ...data}) => ({method: 'POST', url: `/plans/${id}/rsvp`, data})),
    ),
    leavePlan: build.mutation(planWrite(({id}) => ({method: 'DELETE', url: `/plans/${id}/rsvp`}))),
    removeAttendee: build.mutation(
      planWrite(({id, userId}) => ({method: 'DELETE', url: `/plans/${id}/attendees/${userId}`})),
    ),
    allowAttendee: build.mutation(
      planWrite(({id, userId}) => ({
        method: 'POST',
        url: `/plans/${id}/attendees/${userId}/allow`,
      })),
    ),
  }),
});

export const {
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
