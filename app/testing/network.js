// Carries the app's requests to the test's own server, and nowhere else.
const realFetch = global.fetch;

let origin;
let interceptor;

export const network = {
  /** Every request since the test began, as `{route: 'GET /me', token}`. */
  log: [],

  origin: () => origin,

  routeTo(url) {
    origin = url;
  },

  /** `handle(route, forward)` gives the Response or throws. Without one, requests pass again. */
  intercept(handle) {
    interceptor = handle;
  },

  cutOff: () => network.intercept(() => Promise.reject(new TypeError('Network request failed'))),

  reset() {
    origin = interceptor = undefined;
    network.log = [];
  },
};

global.fetch = async (...args) => {
  const request = new Request(...args);
  const {method, headers, signal} = request;
  const {pathname, search} = new URL(request.url);
  const route = `${method} ${pathname}`;
  network.log.push({route, token: headers.get('authorization')?.replace('Bearer ', '')});

  const body = request.body && (await request.arrayBuffer());
  const forward = () => realFetch(origin + pathname + search, {method, headers, body, signal});
  return interceptor ? interceptor(route, forward) : forward();
};
