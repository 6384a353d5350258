import {
  codeRequestSchema,
  codeSchema,
  passwordResetSchema,
  refreshSchema,
  signInSchema,
  signUpSchema,
} from '#core/schemas/accounts';
import {idParams} from '#core/schemas/common';
import {bearerTokenOf, PUBLIC} from '../http/guard.js';
import {IDEMPOTENT} from '../http/replayWrites.js';
import {NO_CONTENT, shape} from '../http/replySchemas.js';
import {routesOf} from '../http/routesOf.js';
import {ACCOUNT} from '../users/records.js';
import {ATTEMPT, readDelivery, requestCode} from './attempts.js';
import {clientOf} from './client.js';
import {resetPassword} from './newPassword.js';
import {refreshSession, signOut} from './sessions.js';
import {signInWithCode, signInWithPassword, signUp} from './signIn.js';

// In a browser the refresh token is a cookie instead.
const OPTIONAL_TOKEN = {refreshToken: shape.text};

const SESSION = shape.record(
  {user: ACCOUNT, accessToken: shape.text, created: shape.flag},
  {...OPTIONAL_TOKEN, passwordOffer: shape.record({attemptId: shape.id})},
);

export async function authRoutes(app, {ctx, cookie}) {
  const route = routesOf(app);
  const open = {config: PUBLIC, onRequest: cookie.checkOrigin};

  const attempt = (name, summary, body, action) =>
    route(name, {...open, summary, body, reply: ATTEMPT, status: 202}, request =>
      action(ctx, clientOf(request), request.body),
    );
  const session = (name, summary, body, action) =>
    route(name, {...open, summary, body, reply: SESSION}, async (request, reply) =>
      cookie.handOverNew(reply, await action(ctx, clientOf(request), request.body)),
    );

  attempt('POST /auth/signup', 'Start a sign-up with a password', signUpSchema, signUp);
  attempt('POST /auth/code/request', 'Email a code', codeRequestSchema, requestCode);
  session('POST /auth/code/verify', 'Sign up or in with a code', codeSchema, signInWithCode);
  session('POST /auth/signin', 'Sign in with a password', signInSchema, signInWithPassword);
  session('POST /auth/password/reset', 'Reset a password', passwordResetSchema, resetPassword);

  route(
    'GET /auth/attempts/:id',
    {
      config: PUBLIC,
      summary: 'Learn whether the mail server has taken a code',
      params: idParams,
      reply: shape.record({delivery: shape.choice('waiting', 'sent', 'failed')}),
    },
    ({params}) => readDelivery(ctx, params.id),
  );

  route(
    'POST /auth/refresh',
    {
      ...open,
      config: {...PUBLIC, ...IDEMPOTENT},
      summary: 'Get the next pair of tokens',
      body: refreshSchema,
      reply: shape.record({userId: shape.id, accessToken: shape.text}, OPTIONAL_TOKEN),
    },
    async (request, reply) =>
      cookie.handOver(reply, await refreshSession(ctx, cookie.presented(request))),
  );

  app.post(
    '/auth/signout',
    {
      config: {...PUBLIC, ...IDEMPOTENT},
      // A token that fails validation belongs to no session, which is what signing out asks for.
      attachValidation: true,
      schema: {summary: 'Sign out', body: refreshSchema, response: NO_CONTENT},
    },
    async (request, reply) => {
      const refreshToken = cookie.presented(request);
      await signOut(ctx, {accessToken: bearerTokenOf(request), refreshToken});
      return cookie.clear(reply).code(204).send();
    },
  );
}
