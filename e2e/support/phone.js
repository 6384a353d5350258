import assert from 'node:assert/strict';
import {openSession} from '../../server/src/accounts/sessions.js';
import {PATIENCE} from '../../server/testing/eventually.js';
import {paceClicks} from './paceClicks.js';
import {watchPolicy} from './watchPolicy.js';

const LOCALES = {en: 'en-US', es: 'es-PY'};

/** What a browser holds after `user` has signed in: the cookie, and the user's own record. */
export async function signedInState({ctx, url}, user) {
  const {refreshToken} = user.session ?? (await openSession(ctx, user.id));
  const stored = {session: JSON.stringify({user: await user.get('/me')})};
  return {
    cookies: [
      {
        name: 'local_plans_session',
        value: refreshToken,
        domain: new URL(url).hostname,
        path: '/auth',
        expires: -1,
        httpOnly: true,
        sameSite: 'Strict',
      },
    ],
    origins: [
      {origin: url, localStorage: [{name: 'persist:local-plans', value: JSON.stringify(stored)}]},
    ],
  };
}

/** Lets a test cut the page off from the API and its socket, while the app itself still loads. */
async function wireConnection(context) {
  const sockets = new Set();
  let isCut = false;
  await context.routeWebSocket(/socket\.io/, socket => {
    // A garbled greeting fails the attempt at once, as a network error would.
    if (isCut) return socket.send('?');
    sockets.add(socket).add(socket.connectToServer());
  });
  const failApiCalls = route =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.fallback();

  return {
    async cutOff() {
      isCut = true;
      await context.route('**', failApiCalls);
      await Promise.all([...sockets].map(socket => socket.close()));
      sockets.clear();
    },
    async reconnect() {
      isCut = false;
      await context.unroute('**', failApiCalls);
    },
  };
}

/**
 * A page at phone size in Asunción, open at `path` and signed in as `user` if there is one. Other
 * options go to Playwright's context. The test fails on an uncaught error in the page, a breach of
 * its content security policy, or a request to another host. Unless it `crashes` on purpose, it also
 * fails on an error that the app caught and reported.
 *
 * The page gains `button(name)`, `field(label)` and `text(words)`, which find what is visible;
 * `see(words)` and `gone(words)`, which wait; and `cutOff()` and `reconnect()`.
 */
export async function openPhone(t, browser, server, options = {}) {
  const {user, path = '/', language = 'en', width = 390, crashes, ...rest} = options;
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: {width, height: 844},
    locale: LOCALES[language],
    // A worker would take requests out of a test's reach.
    serviceWorkers: 'block',
    timezoneId: 'America/Asuncion',
    storageState: user && (await signedInState(server, user)),
    ...rest,
  });
  await context.clock.setSystemTime(server.clock.now());

  const errors = [];
  context.on('weberror', webError => errors.push(webError.error()));
  context.on('request', request => {
    if (!crashes && request.url().endsWith('/crashes')) errors.push(request.postData());
  });
  const breaches = await watchPolicy(context, server);
  t.after(async () => {
    await context.close();
    assert.deepEqual([...errors, ...breaches], []);
  });

  const connection = await wireConnection(context);
  const page = await context.newPage();
  page.setDefaultTimeout(PATIENCE);
  paceClicks(page);
  const shown = locator => locator.filter({visible: true});
  const text = words => shown(page.getByText(words, {exact: true}));
  await page.goto(path);

  return Object.assign(page, connection, {
    text,
    button: name => shown(page.getByRole('button', {name, exact: true})),
    field: label =>
      shown(page.getByLabel(label, {exact: true})).and(page.locator('input, textarea')),
    tab: name => page.getByRole('tab', {name, exact: true}),
    see: words => text(words).first().waitFor(),
    gone: words => text(words).first().waitFor({state: 'detached'}),
  });
}
