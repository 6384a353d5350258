// The real socket.io-client, led to the test's own server. A test file asks for it with
// `jest.mock('socket.io-client', () => require('…/testing/realSocket'))`.
import {network} from './network';

const real = jest.requireActual('socket.io-client');

/** The app's one socket. */
export let realSocket;

export function io(url, options) {
  realSocket = real.io(url, options);
  // The app makes its socket on being imported, before any test has a server.
  Object.defineProperty(realSocket.io, 'uri', {get: network.origin});
  return realSocket;
}
