// A request with `X-Session: cookie` keeps its refresh token where a page's scripts cannot read it.
import {Refusal} from '#core/refusals';
import {SECOND} from '#core/time';
import {SESSION_LIMIT, signOut} from './sessions.js';

const NAME = 'local_plans_session';

/** A request with neither header comes from no browser's page, so no other site can have sent it. */
function isFromOwnPage({headers, host}, publicUrl) {
  const {'sec-fetch-site': site, origin} = headers;
  if (site) return site === 'same-origin' || site === 'none';
  return !origin || [host, new URL(publicUrl).host].includes(URL.parse(origin)?.host);
}

export function sessionCookie(ctx) {
  const {publicUrl} = ctx.settings;
  const secure = publicUrl.startsWith('https:');
  const options = {path: '/auth', httpOnly: true, sameSite: 'strict', secure};

  const isAsked = ({headers}) => headers['x-session'] === 'cookie';
  const isOurPage = request => isFromOwnPage(request, publicUrl);
  const isUsed = request => isAsked(request) && isOurPage(request);

  function handOver(reply, tokens) {
    if (!isUsed(reply.request)) return tokens;
    const {refreshToken, ...rest} = tokens;
    reply.setCookie(NAME, refreshToken, {...options, maxAge: SESSION_LIMIT / SECOND});
    return rest;
  }

  return {
    async checkOrigin(request) {
      if (isAsked(request) && !isOurPage(request)) throw new Refusal('wrong_origin');
    },

    presented: request => (isUsed(request) ? request.cookies[NAME] : request.body?.refreshToken),

    handOver,

    /** Also ends the session whose cookie this one replaces, which nobody could use again. */
    async handOverNew(reply, session) {
      const {request} = reply;
      if (isUsed(request)) await signOut(ctx, {refreshToken: request.cookies[NAME]});
      return handOver(reply, session);
    },

    clear: reply => (isUsed(reply.request) ? reply.clearCookie(NAME, options) : reply),
  };
}
