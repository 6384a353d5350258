import {proofSchema} from '#core/schemas/accounts';
import {idAndUserParams, idParams} from '#core/schemas/common';
import {memberChangeSchema} from '#core/schemas/communities';
import {clientOf} from '../accounts/client.js';
import {withProof} from '../accounts/proofs.js';
import {sessionCookie} from '../accounts/sessionCookie.js';
import {COMMUNITY, MEMBER} from '../communities/records.js';
import {BEFORE_PROFILE} from '../http/guard.js';
import {routesOf} from '../http/routesOf.js';
import {changeMember, declineRequest} from './administration.js';
import {deleteAccount} from './deleteAccount.js';
import {leaveCommunity} from './leaveCommunity.js';
import {DEPARTURE, previewDeparture, previewMemberDeparture} from './previewDeparture.js';

export async function memberRoutes(app, {ctx}) {
  const route = routesOf(app);
  const cookie = sessionCookie(ctx);

  route(
    'PUT /communities/:id/members/:userId',
    {
      summary: "Change a member's status or role",
      params: idAndUserParams,
      body: memberChangeSchema,
      reply: MEMBER,
    },
    ({user, params, body}) => changeMember(ctx, user, params.id, params.userId, body),
  );
  route(
    'DELETE /communities/:id/members/:userId',
    {summary: 'Decline a request to join', params: idAndUserParams},
    ({user, params}) => declineRequest(ctx, user, params.id, params.userId),
  );
  route(
    'DELETE /communities/:id/membership',
    {summary: 'Leave, or withdraw a request', params: idParams, reply: COMMUNITY},
    ({user, params}) => leaveCommunity(ctx, user, params.id),
  );
  route(
    'GET /communities/:id/members/:userId/departure',
    {
      summary: 'Count what would follow if a member left or was banned',
      params: idAndUserParams,
      reply: DEPARTURE,
    },
    ({user, params}) => previewMemberDeparture(ctx, user, params.id, params.userId),
  );

  route(
    'GET /me/departure',
    {
      config: BEFORE_PROFILE,
      summary: 'Count what would follow if I deleted my account',
      reply: DEPARTURE,
    },
    ({user}) => previewDeparture(ctx, user.id),
  );
  route(
    'DELETE /me',
    {config: BEFORE_PROFILE, summary: 'Delete my account', body: proofSchema},
    async (request, reply) => {
      const {user, body} = request;
      await withProof(ctx, user, clientOf(request), body, tx => deleteAccount(tx, user.id));
      cookie.clear(reply);
    },
  );
}
