import {
  codeRequestSchema,
  codeSchema,
  passwordResetSchema,
  refreshSchema,
  signInSchema,
  signUpSchema,
} from '#core/schemas/accounts';
import {bearerTokenOf, PUBLIC} from '../http/guard.js';
import {requestCode} from './attempts.js';
import {clientOf} from './client.js';
import {resetPassword} from './newPassword.js';
import {refreshSession, signOut} from './sessions.js';
import {signInWithCode, signInWithPassword, signUp} from './signIn.js';

export async function authRoutes(app, {ctx, cookie}) {
  const post = (path, summary, body, handler) =>
    app.post(
      path,
      {config: PUBLIC, onRequest: cookie.checkOrigin, schema: {summary, body}},
      handler,
    );

  const attempt = action => async (request, reply) =>
    reply.code(202).send(await action(ctx, clientOf(request), request.body));
  const session = action => async (request, reply) =>
    cookie.handOverNew(reply, await action(ctx, clientOf(request), request.body));

  post('/auth/signup', 'Start a sign-up with a password', signUpSchema, attempt(signUp));
  post('/auth/code/request', 'Email a code', codeRequestSchema, attempt(requestCode));
  post('/auth/code/verify', 'Sign up or in with a code', codeSchema, session(signInWithCode));
  post('/auth/signin', 'Sign in with a password', signInSchema, session(signInWithPassword));
  post('/auth/password/reset', 'Reset a password', passwordResetSchema, session(resetPassword));

  post('/auth/refresh', 'Get the next pair of tokens', refreshSchema, async (request, reply) =>
    cookie.handOver(reply, await refreshSession(ctx, cookie.presented(request))),
  );

  app.post(
    '/auth/signout',
    // A token that fails validation belongs to no session, which is what signing out asks for.
    {config: PUBLIC, attachValidation: true, schema: {summary: 'Sign out', body: refreshSchema}},
    async (request, reply) => {
      const refreshToken = cookie.presented(request);
      await signOut(ctx, {accessToken: bearerTokenOf(request), refreshToken});
      return cookie.clear(reply).code(204).send();
    },
  );
}
