// A request with `X-Session: cookie` keeps its refresh token where a page's scripts cannot read it.
import {Refusal} from '#core/refusals';
import {SECOND} from '#core/time';
import {SESSION_LIMIT, signOut} from './sessions.js';

const NAME = 'local_plans_session';

const oneLoopback = origin => origin.replace(/\/\/(localhost|\[::1\])(?=:|$)/, '//127.0.0.1');

export function sessionCookie(ctx) {
  const {publicUrl} = ctx.settings;
  const secure = publicUrl.startsWith('https:');
  const options = {path: '/auth', httpOnly: true, sameSite: 'strict', secure};

  const isAsked = ({headers}) => headers['x-session'] === 'cookie';
  const isOurPage = ({headers}) => oneLoopback(headers.origin ?? '') === oneLoopback(publicUrl);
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
