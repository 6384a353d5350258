import {idAndUserParams, idParams, pageQuery} from '#core/schemas/common';
import {
  calendarQuery,
  mapQuery,
  planEditSchema,
  planSchema,
  rsvpSchema,
  slugParams,
} from '#core/schemas/plans';
import {JSON_TYPE} from '../http/compressReplies.js';
import {allowAttendee, listAttendees, removeAttendee} from './attendees.js';
import {cancelPlan} from './cancelling.js';
import {createMapWriter} from './createMapWriter.js';
import {readPlan, readSharedPlan} from './detail.js';
import {listCalendar, listCommunityPlans} from './lists.js';
import {createPlan, editPlan} from './publishing.js';
import {joinPlan, leavePlan} from './rsvp.js';

export async function planRoutes(app, {ctx}) {
  const writeMap = createMapWriter(ctx);
  app.get(
    '/plans',
    {schema: {summary: "List my communities' plans for the map", querystring: mapQuery}},
    async ({user, query}, reply) => reply.type(JSON_TYPE).send(await writeMap(user, query)),
  );

  app.get(
    '/communities/:id/plans',
    {schema: {summary: "List a community's plans", params: idParams, querystring: pageQuery}},
    ({user, params, query}) => listCommunityPlans(ctx, user, params.id, query),
  );

  app.get(
    '/me/calendar',
    {schema: {summary: 'List the plans that I signed up for', querystring: calendarQuery}},
    ({user, query}) => listCalendar(ctx, user, query),
  );

  app.post(
    '/plans',
    {schema: {summary: 'Publish a plan', body: planSchema}},
    async ({user, body}, reply) => reply.code(201).send(await createPlan(ctx, user, body)),
  );

  app.get('/plans/:id', {schema: {summary: 'Read a plan', params: idParams}}, ({user, params}) =>
    readPlan(ctx, user, params.id),
  );

  app.get(
    '/plans/by-slug/:slug',
    {schema: {summary: 'Read the plan behind a shared link', params: slugParams}},
    ({user, params}) => readSharedPlan(ctx, user, params.slug),
  );

  app.put(
    '/plans/:id',
    {schema: {summary: 'Edit a plan', params: idParams, body: planEditSchema}},
    ({user, params, body}) => editPlan(ctx, user, params.id, body),
  );

  app.post(
    '/plans/:id/cancel',
    {schema: {summary: 'Cancel a plan', params: idParams}},
    ({user, params}) => cancelPlan(ctx, user, params.id),
  );

  app.post(
    '/plans/:id/rsvp',
    {schema: {summary: 'Join a plan or its waitlist', params: idParams, body: rsvpSchema}},
    ({user, params, body}) => joinPlan(ctx, user, params.id, body),
  );

  app.delete(
    '/plans/:id/rsvp',
    {schema: {summary: 'Leave a plan or its waitlist', params: idParams}},
    ({user, params}) => leavePlan(ctx, user, params.id),
  );

  app.get(
    '/plans/:id/attendees',
    {schema: {summary: 'List who is going and waiting', params: idParams, querystring: pageQuery}},
    ({user, params, query}) => listAttendees(ctx, user, params.id, query),
  );

  app.delete(
    '/plans/:id/attendees/:userId',
    {schema: {summary: 'Remove someone from a plan', params: idAndUserParams}},
    ({user, params}) => removeAttendee(ctx, user, params.id, params.userId),
  );

  app.post(
    '/plans/:id/attendees/:userId/allow',
    {schema: {summary: 'Let someone who was removed join again', params: idAndUserParams}},
    ({user, params}) => allowAttendee(ctx, user, params.id, params.userId),
  );
}
