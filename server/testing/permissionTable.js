// A row is a route or a socket event, what each caller gets, and how to call it in a scene:
// `{params, query, body}`. An outcome is `ok` or a refusal's code; a pair gives it for a public and
// an approval community. Callers who are not named get `rest`.
import {planBody} from './fixtures.js';
import {formWith} from './images.js';
import {PASSWORD, PROFILE} from './registration.js';
import {complaint} from './safety.js';

const anyone = outcome => ({rest: outcome});
const signedIn = (rest, others) => ({visitor: 'unauthenticated', rest, ...others});
const strangers = outcome => ({outsider: outcome, pending: outcome, banned: 'banned'});

const ANYONE = anyone('ok');
const USERS = signedIn('ok');
const READERS = signedIn('ok', strangers(['ok', 'members_only']));
const MEMBERS = signedIn('ok', strangers('members_only'));
const ADMINS = signedIn('admins_only', {moderator: 'ok', owner: 'ok'});
const OWNER = signedIn('admins_only', {moderator: 'owner_only', owner: 'ok'});
const ORGANIZER = signedIn('organizer_only');

const at = (name, more) => scene => ({params: {id: scene[name].id}, ...more});
const on = (name, person, body) => scene => ({
  params: {id: scene[name].id, userId: scene[person].id},
  body,
});
const sending = body => () => ({body});
const reporting =
  (type, name = type) =>
  scene => ({body: complaint(type, scene[name])});
const inCommunity = ({community}) => ({query: {communityId: community.id}});
const onAuthor = ({author}) => ({params: {userId: author.id}});
const aroundNow = ({plan}) => ({query: {from: plan.startsAt, to: plan.endsAt}});
const bySlug = ({plan}) => ({params: {slug: plan.shareSlug}});

const MEMBER = 'PUT /communities/:id/members/:userId';

export const PERMISSIONS = [
  ['GET /health', ANYONE],
  ['GET /config', ANYONE],
  ['GET /openapi.json', ANYONE],
  ['POST /crashes', anyone('invalid_input')],
  ...['terms', 'privacy', 'safety', 'delete-account'].map(page => [`GET /${page}`, ANYONE]),
  ['GET /.well-known/assetlinks.json', anyone('not_found')],
  ['GET /.well-known/apple-app-site-association', anyone('not_found')],
  ['GET /uploads/:name', anyone('not_found'), () => ({params: {name: 'none.jpg'}})],

  // An empty form shows that the caller got past the guard.
  ...['signup', 'code/request', 'code/verify', 'signin', 'password/reset'].map(path => [
    `POST /auth/${path}`,
    anyone('invalid_input'),
    sending({email: 'not an address'}),
  ]),
  ['POST /auth/refresh', anyone('unauthenticated'), sending({})],
  ['GET /auth/attempts/:id', anyone('code_expired'), at('author')],
  ['POST /auth/signout', ANYONE, sending({})],

  ['GET /me', USERS],
  ['PUT /me', USERS, sending(PROFILE)],
  ['PATCH /me', USERS, sending({planEmails: false})],
  ['POST /me/email', signedIn('invalid_input'), sending({email: 'new@example.org'})],
  [
    'POST /me/email/verify',
    signedIn('code_expired'),
    ({author}) => ({body: {attemptId: author.id, code: '000000'}}),
  ],
  [
    'POST /me/password/accept',
    signedIn('code_expired'),
    ({author}) => ({body: {attemptId: author.id}}),
  ],
  ['GET /me/departure', USERS],
  ['PUT /me/language', USERS, sending({language: 'es'})],
  ['PUT /me/password', signedIn('invalid_input'), sending({newPassword: PASSWORD})],
  ['DELETE /me', signedIn('invalid_input'), sending({})],
  ['GET /me/sessions', USERS],
  ['DELETE /me/sessions/:id', USERS, at('author')],
  ['POST /uploads', signedIn('not_an_image'), () => ({body: formWith('no image')})],
  ['GET /me/notices', USERS],
  ['PUT /me/notices/read', USERS, sending({seq: 1})],
  ['GET /me/calendar', USERS, aroundNow],
  ['GET /me/communities', USERS],
  ['GET /places', USERS, () => ({query: {q: 'parque'}})],

  ['GET /communities', USERS],
  ['POST /communities', USERS, ({author}) => ({body: {name: author.id, category: 'food'}})],
  ['GET /communities/:id', USERS, at('community')],
  ['PUT /communities/:id', ADMINS, at('community', {body: {rules: 'Be kind'}})],
  ['POST /communities/:id/membership', signedIn('ok', {banned: 'banned'}), at('community')],
  [
    'DELETE /communities/:id/membership',
    signedIn('ok', {owner: 'hand_over_first'}),
    at('community'),
  ],
  ['GET /communities/:id/members', MEMBERS, at('community')],
  ['GET /communities/:id/members', ADMINS, at('community', {query: {status: 'pending'}})],
  [MEMBER, ADMINS, on('community', 'applicant', {status: 'active'})],
  [MEMBER, ADMINS, on('community', 'author', {status: 'banned'})],
  [MEMBER, OWNER, on('community', 'moderator', {status: 'banned'})],
  [MEMBER, OWNER, on('community', 'author', {role: 'admin'})],
  [
    MEMBER,
    {...ADMINS, moderator: 'forbidden', owner: 'forbidden'},
    on('community', 'owner', {status: 'banned'}),
  ],
  ['GET /communities/:id/members/:userId/departure', ADMINS, on('community', 'author')],
  ['DELETE /communities/:id/members/:userId', ADMINS, on('community', 'applicant')],

  ['GET /communities/:id/posts', READERS, at('community')],
  [
    'GET /communities/:id/posts',
    {...ADMINS, ...strangers(['admins_only', 'members_only'])},
    at('community', {query: {withBlocked: true}}),
  ],
  ['POST /communities/:id/posts', MEMBERS, at('community', {body: {text: 'Hi'}})],
  ['DELETE /posts/:id', ADMINS, at('post')],

  ['GET /plans', USERS],
  ['GET /communities/:id/plans', READERS, at('community')],
  ['POST /plans', MEMBERS, ({community, now}) => ({body: planBody(community, now)})],
  ['GET /plans/:id', READERS, at('plan')],
  ['GET /plans/:id', READERS, at('removedPlan')],
  ['GET /plans/by-slug/:slug', signedIn('ok', {banned: 'banned'}), bySlug],
  ['GET /links/:slug', ANYONE, bySlug],
  ['PUT /plans/:id', ORGANIZER, at('plan', {body: {title: 'Mine now'}})],
  ['POST /plans/:id/cancel', ORGANIZER, at('plan')],
  ['POST /plans/:id/rsvp', MEMBERS, at('plan')],
  ['DELETE /plans/:id/rsvp', READERS, at('plan')],
  ['GET /plans/:id/attendees', MEMBERS, at('plan')],
  ['DELETE /plans/:id/attendees/:userId', ORGANIZER, on('plan', 'guest')],
  ['POST /plans/:id/attendees/:userId/allow', ORGANIZER, on('plan', 'guest')],

  ['GET /plans/:id/messages', MEMBERS, at('plan')],
  ['GET /plans/:id/messages/changes', MEMBERS, at('plan', {query: {after: 0}})],
  ['PUT /plans/:id/messages/read', MEMBERS, at('plan', {body: {seq: 1}})],
  ['DELETE /messages/:id', {...MEMBERS, member: 'admins_only'}, at('message')],
  ['EVENT token:renew', anyone('unauthenticated'), sending({token: 'forged'})],
  ['EVENT join:plan', MEMBERS, ({plan}) => ({body: {planId: plan.id}})],
  [
    'EVENT message:send',
    MEMBERS,
    ({plan}) => ({body: {planId: plan.id, clientId: 'a', text: 'Hi'}}),
  ],

  ['GET /me/blocks', USERS],
  ['PUT /me/blocks/:userId', USERS, onAuthor],
  ['DELETE /me/blocks/:userId', USERS, onAuthor],
  ['POST /reports', USERS, reporting('user', 'author')],
  ['POST /reports', READERS, reporting('post')],
  ['POST /reports', READERS, reporting('plan')],
  ['POST /reports', MEMBERS, reporting('message')],
  ['GET /reports', signedIn('forbidden')],
  ['GET /reports', ADMINS, inCommunity],
  ['GET /me/safety/:id', USERS, at('author')],
  ['GET /suspensions', signedIn('forbidden')],
  ['DELETE /suspensions/:userId', signedIn('forbidden'), onAuthor],
  ['GET /reports/:id/departure', ADMINS, at('open')],
  ['POST /reports/:id/resolve', ADMINS, at('open', {body: {action: 'ban'}})],
];

/** These send pages and files, the same to everyone, and have tests of their own. */
export const PAGES = [
  'GET /',
  'GET /*',
  'GET /app/*',
  'GET /p/*',
  'GET /unsubscribe/:token',
  'POST /unsubscribe/:token',
];

/** The URL of a row's route. */
export const urlOf = (name, params) =>
  name.split(' ')[1].replace(/:(\w+)/g, (_, param) => params[param]);
