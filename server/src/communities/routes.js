import {idAndUserParams, idParams, pageQuery} from '#core/schemas/common';
import {
  communityEditSchema,
  communitySchema,
  discoverQuery,
  memberChangeSchema,
  membersQuery,
} from '#core/schemas/communities';
import {changeMember, declineRequest} from './administration.js';
import {discoverCommunities, listMembers, listMyCommunities, readCommunity} from './browse.js';
import {createCommunity, editCommunity} from './editing.js';
import {joinCommunity, leaveCommunity} from './membership.js';

export async function communityRoutes(app, {ctx}) {
  app.get(
    '/communities',
    {schema: {summary: 'Discover communities', querystring: discoverQuery}},
    ({user, query}) => discoverCommunities(ctx, user, query),
  );

  app.get(
    '/me/communities',
    {schema: {summary: 'List my communities and requests', querystring: pageQuery}},
    ({user, query}) => listMyCommunities(ctx, user, query),
  );

  app.post(
    '/communities',
    {schema: {summary: 'Create a community', body: communitySchema}},
    async ({user, body}, reply) => reply.code(201).send(await createCommunity(ctx, user, body)),
  );

  app.get(
    '/communities/:id',
    {schema: {summary: 'Read a community', params: idParams}},
    ({user, params}) => readCommunity(ctx, user, params.id),
  );

  app.put(
    '/communities/:id',
    {schema: {summary: 'Edit a community', params: idParams, body: communityEditSchema}},
    ({user, params, body}) => editCommunity(ctx, user, params.id, body),
  );

  app.post(
    '/communities/:id/membership',
    {schema: {summary: 'Join, or ask to join', params: idParams}},
    ({user, params}) => joinCommunity(ctx, user, params.id),
  );

  app.delete(
    '/communities/:id/membership',
    {schema: {summary: 'Leave, or withdraw a request', params: idParams}},
    ({user, params}) => leaveCommunity(ctx, user, params.id),
  );

  app.get(
    '/communities/:id/members',
    {
      schema: {
        summary: 'List members, requests or bans',
        params: idParams,
        querystring: membersQuery,
      },
    },
    ({user, params, query}) => listMembers(ctx, user, params.id, query),
  );

  app.put(
    '/communities/:id/members/:userId',
    {
      schema: {
        summary: "Change a member's status or role",
        params: idAndUserParams,
        body: memberChangeSchema,
      },
    },
    ({user, params, body}) => changeMember(ctx, user, params.id, params.userId, body),
  );

  app.delete(
    '/communities/:id/members/:userId',
    {schema: {summary: 'Decline a request to join', params: idAndUserParams}},
    async ({user, params}, reply) => {
      await declineRequest(ctx, user, params.id, params.userId);
      return reply.code(204).send();
    },
  );
}
