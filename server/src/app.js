import {crc32} from 'node:zlib';
import fastifyCookie from '@fastify/cookie';
import fastifyEtag from '@fastify/etag';
import Fastify from 'fastify';
import {Refusal} from '#core/refusals';
import {MINUTE} from '#core/time';
import {authenticate, readAccessToken, sessionEvents} from './accounts/accessTokens.js';
import {readAccount} from './accounts/profile.js';
import {accountRoutes} from './accounts/routes.js';
import {blockRoutes} from './blocks/routes.js';
import {chatEvents} from './chat/events.js';
import {chatRoutes} from './chat/routes.js';
import {listUnreadChats} from './chat/unread.js';
import {communityRoutes} from './communities/routes.js';
import {limitWaits} from './db/outages.js';
import {browserBuild} from './http/browserBuild.js';
import {compressReplies} from './http/compressReplies.js';
import {drainOnClose} from './http/drainOnClose.js';
import {sendRefusal} from './http/errors.js';
import {bearerTokenOf, guardRoutes} from './http/guard.js';
import {limitRoutes} from './http/limitRoutes.js';
import {describeRoutes} from './http/openApi.js';
import {protectPages} from './http/protectPages.js';
import {replayWrites} from './http/replayWrites.js';
import {validateWithCore} from './http/validation.js';
import {linkRoutes, previewRoutes} from './links/routes.js';
import {joinOtherServers} from './live/joinOtherServers.js';
import {serveSockets} from './live/sockets.js';
import {memberRoutes} from './members/routes.js';
import {moderationRoutes} from './moderation/routes.js';
import {readNoticeCounter} from './notices/listNotices.js';
import {noticeRoutes} from './notices/routes.js';
import {pageRoutes} from './pages/routes.js';
import {unsubscribeRoutes} from './pages/unsubscribeRoutes.js';
import {placeRoutes} from './places/routes.js';
import {planRoutes} from './plans/routes.js';
import {postRoutes} from './posts/routes.js';
import {serviceRoutes} from './service/routes.js';
import {uploadRoutes} from './uploads/routes.js';

const ROUTES = [
  serviceRoutes,
  accountRoutes,
  uploadRoutes,
  placeRoutes,
  communityRoutes,
  postRoutes,
  planRoutes,
  previewRoutes,
  noticeRoutes,
  chatRoutes,
  blockRoutes,
  memberRoutes,
  moderationRoutes,
];

export const SOCKET_EVENTS = {...sessionEvents, ...chatEvents};

/** What an app would otherwise ask for at each connection. */
async function greet(ctx, user) {
  const [account, notices, chats] = await Promise.all([
    readAccount(ctx, user),
    readNoticeCounter(ctx, user),
    listUnreadChats(ctx, user),
  ]);
  return {account, notices, chats};
}

const API_HEADERS = {'cache-control': 'no-store', 'x-content-type-options': 'nosniff'};

// An ETag only has to tell a reply from its next version. The default, SHA-1, slows the map by a tenth.
const checksumOf = payload => `${payload.length}-${crc32(payload).toString(36)}`;

async function api(app, {ctx}) {
  app.addHook('onRequest', async (request, reply) => {
    // The app sets its clock by this one, which decides what is in the future and what has ended.
    reply.header('date', new Date(ctx.now()).toUTCString()).headers(API_HEADERS);
  });
  // In this order, a stored reply holds its cookie, and a reply is tagged before it is compressed.
  await app.register(fastifyCookie);
  replayWrites(app, ctx, request => readAccessToken(ctx, bearerTokenOf(request))?.sessionId);
  guardRoutes(app, token => authenticate(ctx, token));
  await app.register(fastifyEtag, {weak: true, hashFn: checksumOf});
  compressReplies(app);
  await describeRoutes(app, ctx.settings);
  for (const routes of ROUTES) await app.register(routes, {ctx});
}

async function pages(app, {ctx}) {
  await protectPages(app, ctx.settings);
  await app.register(linkRoutes, {ctx});
  await app.register(unsubscribeRoutes, {ctx});
  await app.register(pageRoutes, {ctx});
  await app.register(browserBuild);
}

/** The whole server, not yet listening. Closing it closes `ctx`. */
export async function buildApp(ctx) {
  const {trustedProxies} = ctx.settings;
  const app = Fastify({
    loggerInstance: ctx.log,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: 64 * 1024,
    // Long enough for a photo on a slow link.
    requestTimeout: 5 * MINUTE,
    // A request that arrives while the server drains is answered, and its connection then closed.
    return503OnClosing: false,
    frameworkErrors: sendRefusal,
  });
  app.addHook('onReady', async () => ctx.courier.start());
  app.addHook('onClose', () => ctx.close());
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  validateWithCore(app);
  limitRoutes(app, ctx);
  drainOnClose(app);

  if (ctx.pool) {
    limitWaits(ctx.pool);
    const leave = await joinOtherServers(ctx);
    app.addHook('onClose', () => leave());
  }

  await app.register(api, {ctx});
  await app.register(pages, {ctx});
  serveSockets(app, ctx, {
    events: SOCKET_EVENTS,
    authenticate: token => authenticate(ctx, token),
    greet,
  });
  return app;
}
