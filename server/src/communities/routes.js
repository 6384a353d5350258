import {idParams, pageQuery} from '#core/schemas/common';
import {
  communityEditSchema,
  communitySchema,
  discoverQuery,
  membersQuery,
} from '#core/schemas/communities';
import {shape} from '../http/replySchemas.js';
import {routesOf} from '../http/routesOf.js';
import {discoverCommunities, listMembers, listMyCommunities, readCommunity} from './browse.js';
import {createCommunity, editCommunity} from './editing.js';
import {joinCommunity} from './membership.js';
import {COMMUNITY, MEMBER} from './records.js';

const COMMUNITIES = shape.page(COMMUNITY);

export async function communityRoutes(app, {ctx}) {
  const route = routesOf(app);
  const onCommunity = {params: idParams, reply: COMMUNITY};

  route(
    'GET /communities',
    {summary: 'Discover communities', querystring: discoverQuery, reply: COMMUNITIES},
    ({user, query}) => discoverCommunities(ctx, user, query),
  );
  route(
    'GET /me/communities',
    {summary: 'List my communities and requests', querystring: pageQuery, reply: COMMUNITIES},
    ({user, query}) => listMyCommunities(ctx, user, query),
  );
  route(
    'POST /communities',
    {summary: 'Create a community', body: communitySchema, reply: COMMUNITY, status: 201},
    ({user, body}) => createCommunity(ctx, user, body),
  );
  route('GET /communities/:id', {summary: 'Read a community', ...onCommunity}, ({user, params}) =>
    readCommunity(ctx, user, params.id),
  );
  route(
    'PUT /communities/:id',
    {summary: 'Edit a community', ...onCommunity, body: communityEditSchema},
    ({user, params, body}) => editCommunity(ctx, user, params.id, body),
  );
  route(
    'POST /communities/:id/membership',
    {summary: 'Join, or ask to join', ...onCommunity},
    ({user, params}) => joinCommunity(ctx, user, params.id),
  );
  route(
    'GET /communities/:id/members',
    {
      summary: 'List members, requests or bans',
      params: idParams,
      querystring: membersQuery,
      reply: shape.page(MEMBER),
    },
    ({user, params, query}) => listMembers(ctx, user, params.id, query),
  );
}
