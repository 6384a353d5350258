import {
  languageSchema,
  passwordChangeSchema,
  profileSchema,
  proofSchema,
} from '#core/schemas/accounts';
import {idParams, pageQuery} from '#core/schemas/common';
import {BEFORE_PROFILE} from '../http/guard.js';
import {clientOf} from './client.js';
import {deleteAccount} from './deleteAccount.js';
import {changePassword} from './newPassword.js';
import {readAccount, saveProfile, setLanguage} from './profile.js';
import {withProof} from './proofs.js';
import {endOwnSession, listSessions} from './sessions.js';

const route = (summary, schemas) => ({config: BEFORE_PROFILE, schema: {summary, ...schemas}});

export async function meRoutes(app, {ctx, cookie}) {
  app.get('/me', route('Read my account'), ({user}) => readAccount(ctx, user));

  app.put('/me', route('Save my profile', {body: profileSchema}), ({user, body}) =>
    saveProfile(ctx, user, body),
  );

  app.put('/me/language', route('Change my language', {body: languageSchema}), ({user, body}) =>
    setLanguage(ctx, user, body),
  );

  app.put(
    '/me/password',
    route('Set or change my password', {body: passwordChangeSchema}),
    async (request, reply) => {
      await changePassword(ctx, request.user, clientOf(request), request.body);
      return reply.code(204).send();
    },
  );

  app.delete('/me', route('Delete my account', {body: proofSchema}), async (request, reply) => {
    const {user, body} = request;
    await withProof(ctx, user, clientOf(request), body, tx => deleteAccount(tx, user.id));
    return cookie.clear(reply).code(204).send();
  });

  app.get('/me/sessions', route('List my devices', {querystring: pageQuery}), ({user, query}) =>
    listSessions(ctx, user, query),
  );

  app.delete(
    '/me/sessions/:id',
    route('Sign one of my devices out', {params: idParams}),
    async ({user, params}, reply) => {
      await endOwnSession(ctx, user, params.id);
      return reply.code(204).send();
    },
  );
}
