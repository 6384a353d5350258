import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import {createSigner, secretFileIn} from '../secret.js';
import {checkHeaders} from '../service/health.js';
import {isLoopback} from '../settings.js';
import {ask, PATIENCE} from './ask.js';
import {fail, pass} from './verdicts.js';

const opensSocket = publicUrl =>
  new Promise(resolve => {
    const headers = {
      connection: 'Upgrade',
      upgrade: 'websocket',
      'sec-websocket-version': 13,
      'sec-websocket-key': randomBytes(16).toString('base64'),
    };
    const signal = AbortSignal.timeout(PATIENCE);
    function finish({socket, statusCode}) {
      socket.destroy();
      resolve(statusCode === 101);
    }
    (publicUrl.startsWith('https:') ? https : http)
      .get(`${publicUrl}/socket.io/?EIO=4&transport=websocket`, {headers, signal}, finish)
      .on('upgrade', finish)
      .on('error', () => resolve(false));
  });

export async function checkPublicUrl({publicUrl}) {
  const {protocol, hostname} = new URL(publicUrl);
  if (protocol === 'http:' && !isLoopback(hostname)) {
    return fail('Passwords would travel unencrypted. Put an HTTPS proxy in front, and use https.');
  }

  const {json, outcome} = await ask(`${publicUrl}/openapi.json`);
  if (json?.info?.title !== 'Local Plans') {
    return fail(
      `Local Plans is not at ${publicUrl} (${outcome}). ` +
        'Start the server, and check the name, the proxy and its certificate.',
    );
  }
  const [{url}] = json.servers;
  if (url !== publicUrl) {
    return fail(`The server there writes its links with ${url}. Restart it with these settings.`);
  }
  if (!(await opensSocket(publicUrl))) {
    return fail('No WebSocket opens there, so chat cannot work. Let the proxy pass them.');
  }
  return pass(`${publicUrl} answers requests and WebSockets.`);
}

const askHealth = settings =>
  ask(`${settings.publicUrl}/health`, {headers: checkHeaders({sign: createSigner(settings)})});

export async function checkSecret(settings) {
  if (!settings.secret && !existsSync(secretFileIn(settings.dataDir))) {
    return fail('There is none, here or in DATA_DIR. Set the one that the server has.');
  }
  const {ok, json, outcome} = await askHealth(settings);
  if (!ok) {
    const database = settings.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
    return fail(
      `/health fails (${outcome}). See the server's log.`,
      json ? database : 'PUBLIC_URL',
    );
  }
  return json?.proxy
    ? pass('The running server has the same secret.')
    : fail('The running server has another secret. A restart with this one signs everybody out.');
}

export async function checkProxy(settings) {
  const {json, outcome} = await askHealth(settings);
  if (!json?.proxy) return fail(`/health did not answer again (${outcome}).`, 'PUBLIC_URL');

  const {address, isForwarding, isTrusted} = json.proxy;
  if (isTrusted) return pass("The server sees each visitor's own address.");
  const shared = "All visitors share the proxy's rate limits.";
  if (isForwarding) return fail(`${shared} Set it to ${address}, and restart the server.`);
  // The server has no TLS of its own.
  return settings.publicUrl.startsWith('https:')
    ? fail(`${shared} Make the proxy send X-Forwarded-For.`)
    : pass('No proxy was seen.');
}
