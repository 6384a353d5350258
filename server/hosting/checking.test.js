import assert from 'node:assert/strict';
import {once} from 'node:events';
import {readdirSync, readFileSync} from 'node:fs';
import {request} from 'node:http';
import {createServer} from 'node:https';
import {test} from 'node:test';
import {SMTPServer} from 'smtp-server';
import {makeCertificate} from '../testing/certificate.js';
import {freePort} from '../testing/freePort.js';
import {ownCluster} from '../testing/ownCluster.js';
import {runCommand, scratchFolder, startProcess} from '../testing/process.js';
import {withDatabase} from '../testing/withDatabase.js';

const cluster = ownCluster();

const refusal = (responseCode, words) => Object.assign(new Error(words), {responseCode});

/** A mail server with one login, which may send as one sender. */
async function startStrictMail(t) {
  const recipients = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({password}, session, done) =>
      password === 'hunter2' ? done(null, {user: 'plans'}) : done(new Error('Wrong login')),
    onMailFrom: ({address}, session, done) =>
      done(address === 'plans@example.com' ? null : refusal(553, '5.7.1 Not yours')),
    onRcptTo: ({address}, session, done) =>
      done(address.endsWith('.invalid') ? refusal(550, '5.1.1 No such mailbox') : null),
    onData(stream, {envelope}, done) {
      recipients.push(envelope.rcptTo[0].address);
      stream.on('end', done).resume();
    },
  }).on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  return {host: `127.0.0.1:${server.server.address().port}`, recipients};
}

/** An HTTPS proxy that also has tiles. Set its `fault` to have it do one thing badly. */
async function startProxy(t, port) {
  const {cert, key} = makeCertificate(scratchFolder(t));
  const proxy = {cert, fault: null};
  function forward({url: path, headers}) {
    const forwarded = proxy.fault !== 'hides visitors' && {'x-forwarded-for': '203.0.113.7'};
    return request({host: '127.0.0.1', port, path, headers: {...headers, ...forwarded}}).end();
  }

  const server = createServer(
    {cert: readFileSync(cert), key: readFileSync(key)},
    (asked, reply) => {
      if (asked.url.startsWith('/tiles/')) {
        reply.writeHead(200, {'content-type': 'image/png'}).end();
      } else if (asked.url.startsWith('/.well-known/') && proxy.fault === 'redirects link files') {
        reply.writeHead(301, {location: `http://127.0.0.1:${port}${asked.url}`}).end();
      } else {
        forward(asked).on('response', got =>
          got.pipe(reply.writeHead(got.statusCode, got.headers)),
        );
      }
    },
  );
  server.on('upgrade', async (asked, socket) => {
    socket.on('error', () => {});
    if (proxy.fault === 'drops sockets') return socket.end('HTTP/1.1 400 Bad Request\r\n\r\n');
    const [, upstream] = await once(forward(asked), 'upgrade');
    upstream.destroy();
    socket.end('HTTP/1.1 101 Switching\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  return Object.assign(proxy, {url: `https://localhost:${server.address().port}`});
}

const fingerprint = pair => Array(32).fill(pair).join(':');

test('check passes a whole installation, and names each setting that is broken', async t => {
  const PORT = String(await freePort());
  const [mail, proxy] = [await startStrictMail(t), await startProxy(t, PORT)];
  const env = {
    ...(await cluster.newSettings()),
    PORT,
    PUBLIC_URL: proxy.url,
    NODE_EXTRA_CA_CERTS: proxy.cert,
    TRUST_PROXY: 'loopback',
    SMTP_URL: `smtp://plans:hunter2@${mail.host}`,
    MAIL_FROM: 'plans@example.com',
    OPERATOR_NAME: 'Club Luque',
    CONTACT_EMAIL: 'hola@example.com',
    ANDROID_CERT_SHA256: fingerprint('AB'),
    APPLE_TEAM_ID: 'ABCDE12345',
    MIN_APP_VERSION: '0.1.0',
    MAP_TILES_URL: `${proxy.url}/tiles/{z}/{x}/{y}.png`,
  };
  const check = (changes, address = 'ana@example.com') =>
    runCommand(['check', address], {...env, ...changes});
  function assertNames(outcome, setting, advice) {
    assert.match(outcome, new RegExp(`^1: .*FAIL +${setting} [^\\n]*${advice}`, 's'));
    assert.ok(outcome.endsWith(`\nTo mend: ${setting}\n`), outcome);
    assert.doesNotMatch(outcome, /hunter/);
  }

  const distrustful = await startProcess(t, {env: {...env, TRUST_PROXY: '10.0.0.0/8'}});
  const {DATABASE_URL, SECRET} = env;
  const printing = await startProcess(t, {env: {DATABASE_URL, SECRET}});
  env.MODERATOR_EMAILS = (await printing.signUp('Mod')).email;
  assertNames(await check(), 'TRUST_PROXY', 'Set it to 127.0.0.1');
  await distrustful.stop();

  const {visitor} = await startProcess(t, {env});
  assert.match(await check({}, 'Beto@Example.com'), /^0: .*\nNothing failed.\n$/s);
  assert.equal(mail.recipients.at(-1), 'beto@example.com');
  const guess = {headers: {'x-local-plans-check': 'health.guess'}};
  assert.deepEqual(await visitor.get('/health', undefined, guess), {ok: true});

  const closed = `127.0.0.1:${await freePort()}`;
  const unused = await cluster.newSettings();
  for (const [setting, value, advice] of [
    ['DATABASE_URL', `postgres://plans:hunter2@${closed}/plans`, 'ECONNREFUSED'],
    ['DATABASE_URL', `${DATABASE_URL}?sslmode=require`, 'does not support SSL'],
    ['DATABASE_URL', unused.DATABASE_URL, 'no data there'],
    ['DATABASE_URL', 'mysql://plans:hunter2@localhost', 'must be like'],
    ['SECRET', 'another secret, just as long as the first', 'another secret'],
    ['SMTP_URL', '', 'no code reaches anyone'],
    ['SMTP_URL', `smtp://plans:hunter3@${mail.host}`, 'login was refused'],
    ['SMTP_URL', `smtps://plans:hunter2@${mail.host}`, 'Check the host and the port'],
    ['SMTP_URL', `smtp://${mail.host}`, 'Add a user'],
    ['MAIL_FROM', 'other@example.com', 'Not yours'],
    ['PUBLIC_URL', `https://${closed}`, 'ECONNREFUSED'],
    ['PUBLIC_URL', proxy.url.replace('localhost', '127.0.0.1'), 'does not match'],
    ['PUBLIC_URL', `http://127.0.0.1:${PORT}`, `links with ${proxy.url}`],
    ['ANDROID_CERT_SHA256', fingerprint('CD'), 'does not name it'],
    ['APPLE_TEAM_ID', 'ZZZZZ12345', 'does not name it'],
    ['MIN_APP_VERSION', '99.0.0', 'or lower'],
    ['MAP_TILES_URL', `${proxy.url}/streets/{z}/{x}/{y}.png`, '404'],
    ['MAP_TILES_URL', `http://${closed}/{z}/{x}/{y}.png`, 'by https'],
    ['OPERATOR_NAME', '', 'Set it'],
    ['CONTACT_EMAIL', '', 'Set it'],
    ['PAGES_DIR', scratchFolder(t), 'no text'],
    ['MODERATOR_EMAILS', '', 'nobody reads'],
    ['MODERATOR_EMAILS', 'typo@example.com', 'typo@example.com'],
  ]) {
    assertNames(await check({[setting]: value}), setting, advice);
  }
  assertNames(await check({}, 'nobody@mail.invalid'), 'ADDRESS', 'No such mailbox');
  assert.deepEqual(await withDatabase(unused, db => db.introspection.getTables()), []);

  for (const [fault, setting, advice] of [
    ['drops sockets', 'PUBLIC_URL', 'No WebSocket'],
    ['hides visitors', 'TRUST_PROXY', 'X-Forwarded-For'],
    ['redirects link files', 'ANDROID_CERT_SHA256', '301'],
  ]) {
    proxy.fault = fault;
    assertNames(await check({APPLE_TEAM_ID: ''}), setting, advice);
  }
});

test('on SQLite, check names every failure at once and creates nothing', async t => {
  const [DATA_DIR, mistyped] = [scratchFolder(t), scratchFolder(t)];
  const {url: PUBLIC_URL} = await startProcess(t, {env: {DATA_DIR}});

  const outcome = await runCommand(['check'], {DATA_DIR, PUBLIC_URL, CONTACT_EMAIL: 'hola'});
  assert.match(outcome, /ok +DATA_DIR.*ok +SECRET/s);
  assert.match(outcome, /To mend: CONTACT_EMAIL, SMTP_URL, OPERATOR_NAME, MODERATOR_EMAILS\n$/);

  assert.match(await runCommand(['check'], {DATA_DIR: mistyped, PUBLIC_URL}), /FAIL +DATA_DIR/);
  assert.deepEqual(readdirSync(mistyped), []);
  assert.match(await runCommand(['check', 'ana'], {PUBLIC_URL}), /^1: ADDRESS must be/);
  assert.match(await runCommand(['check', 'a', 'b'], {PUBLIC_URL}), /^1: Usage: .* \[ADDRESS\]/);
});
