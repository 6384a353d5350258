import {
  accountChangeSchema,
  attemptSchema,
  codeSchema,
  emailChangeSchema,
  languageSchema,
  passwordChangeSchema,
  profileSchema,
} from '#core/schemas/accounts';
import {idParams, pageQuery} from '#core/schemas/common';
import {BEFORE_PROFILE} from '../http/guard.js';
import {shape} from '../http/replySchemas.js';
import {routesOf} from '../http/routesOf.js';
import {ACCOUNT} from '../users/records.js';
import {ATTEMPT} from './attempts.js';
import {clientOf} from './client.js';
import {finishAddressChange, startAddressChange} from './newAddress.js';
import {acceptPassword, changePassword} from './newPassword.js';
import {readAccount, saveProfile} from './profile.js';
import {endOwnSession, listSessions} from './sessions.js';

const DEVICE = shape.record({
  id: shape.id,
  device: shape.text,
  createdAt: shape.time,
  lastUsedAt: shape.time,
  current: shape.flag,
});

export async function meRoutes(app, {ctx}) {
  const route = (name, options, handle) =>
    routesOf(app)(name, {config: BEFORE_PROFILE, ...options}, handle);
  const save = ({user, body}) => saveProfile(ctx, user, body);
  const fromClient = action => request =>
    action(ctx, request.user, clientOf(request), request.body);

  route('GET /me', {summary: 'Read my account', reply: ACCOUNT}, ({user}) =>
    readAccount(ctx, user),
  );
  route('PUT /me', {summary: 'Save my profile', body: profileSchema, reply: ACCOUNT}, save);
  route(
    'PATCH /me',
    {summary: 'Change parts of my account', body: accountChangeSchema, reply: ACCOUNT},
    save,
  );
  route(
    'PUT /me/language',
    {summary: 'Change my language', body: languageSchema, reply: ACCOUNT},
    save,
  );

  route(
    'PUT /me/password',
    {summary: 'Set or change my password', body: passwordChangeSchema},
    fromClient(changePassword),
  );
  route(
    'POST /me/password/accept',
    {summary: 'Take the password that I signed up with', body: attemptSchema},
    ({user, body}) => acceptPassword(ctx, user, body),
  );

  route(
    'POST /me/email',
    {summary: 'Start to change my address', body: emailChangeSchema, reply: ATTEMPT, status: 202},
    fromClient(startAddressChange),
  );
  route(
    'POST /me/email/verify',
    {summary: 'Finish changing my address', body: codeSchema, reply: ACCOUNT},
    fromClient(finishAddressChange),
  );

  route(
    'GET /me/sessions',
    {summary: 'List my devices', querystring: pageQuery, reply: shape.page(DEVICE)},
    ({user, query}) => listSessions(ctx, user, query),
  );
  route(
    'DELETE /me/sessions/:id',
    {summary: 'Sign one of my devices out', params: idParams},
    ({user, params}) => endOwnSession(ctx, user, params.id),
  );
}
