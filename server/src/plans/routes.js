import {idAndUserParams, idParams, pageQuery} from '#core/schemas/common';
import {
  attendeesQuery,
  calendarQuery,
  leaveSchema,
  mapQuery,
  planEditSchema,
  planSchema,
  rsvpSchema,
  slugParams,
} from '#core/schemas/plans';
import {JSON_TYPE} from '../http/compressReplies.js';
import {IDEMPOTENT} from '../http/replayWrites.js';
import {shape} from '../http/replySchemas.js';
import {routesOf} from '../http/routesOf.js';
import {allowAttendee, listAttendees, removeAttendee} from './attendees.js';
import {cancelPlan} from './cancelling.js';
import {readPlan, readSharedPlan} from './detail.js';
import {listCalendar, listCommunityPlans} from './lists.js';
import {listMap} from './map.js';
import {createPlan, editPlan} from './publishing.js';
import {ATTENDEE, CARD, PLAN} from './replies.js';
import {joinPlan, leavePlan} from './rsvp.js';

const CARDS = shape.page(CARD);

export async function planRoutes(app, {ctx}) {
  const route = routesOf(app);
  const onPlan = {params: idParams, reply: PLAN};
  const onAttendee = {params: idAndUserParams, reply: PLAN};

  route(
    'GET /plans',
    {
      summary: "List my communities' plans for the map",
      querystring: mapQuery,
      reply: shape.page(CARD, {truncated: shape.flag}),
    },
    ({user, query}, reply) => {
      reply.type(JSON_TYPE);
      return listMap(ctx, user, query);
    },
  );
  route(
    'GET /communities/:id/plans',
    {summary: "List a community's plans", params: idParams, querystring: pageQuery, reply: CARDS},
    ({user, params, query}) => listCommunityPlans(ctx, user, params.id, query),
  );
  route(
    'GET /me/calendar',
    {summary: 'List the plans that I signed up for', querystring: calendarQuery, reply: CARDS},
    ({user, query}) => listCalendar(ctx, user, query),
  );

  route(
    'POST /plans',
    {summary: 'Publish a plan', body: planSchema, reply: PLAN, status: 201},
    ({user, body}) => createPlan(ctx, user, body),
  );
  route('GET /plans/:id', {summary: 'Read a plan', ...onPlan}, ({user, params}) =>
    readPlan(ctx, user, params.id),
  );
  route(
    'GET /plans/by-slug/:slug',
    {summary: 'Read the plan behind a shared link', params: slugParams, reply: PLAN},
    ({user, params}) => readSharedPlan(ctx, user, params.slug),
  );
  route(
    'PUT /plans/:id',
    {summary: 'Edit a plan', ...onPlan, body: planEditSchema},
    ({user, params, body}) => editPlan(ctx, user, params.id, body),
  );
  route('POST /plans/:id/cancel', {summary: 'Cancel a plan', ...onPlan}, ({user, params}) =>
    cancelPlan(ctx, user, params.id),
  );

  route(
    'POST /plans/:id/rsvp',
    {summary: 'Join a plan or its waitlist', ...onPlan, body: rsvpSchema, config: IDEMPOTENT},
    ({user, params, body}) => joinPlan(ctx, user, params.id, body),
  );
  route(
    'DELETE /plans/:id/rsvp',
    {summary: 'Leave a plan or its waitlist', ...onPlan, body: leaveSchema, config: IDEMPOTENT},
    ({user, params, body}) => leavePlan(ctx, user, params.id, body),
  );

  route(
    'GET /plans/:id/attendees',
    {
      summary: 'List who is going and waiting',
      params: idParams,
      querystring: attendeesQuery,
      reply: shape.page(ATTENDEE),
    },
    ({user, params, query}) => listAttendees(ctx, user, params.id, query),
  );
  route(
    'DELETE /plans/:id/attendees/:userId',
    {summary: 'Remove someone from a plan', ...onAttendee},
    ({user, params}) => removeAttendee(ctx, user, params.id, params.userId),
  );
  route(
    'POST /plans/:id/attendees/:userId/allow',
    {summary: 'Let someone who was removed join again', ...onAttendee},
    ({user, params}) => allowAttendee(ctx, user, params.id, params.userId),
  );
}
