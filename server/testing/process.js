// The `local-plans` command as an operator runs it: in a process of its own, over real connections.
import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {createClient} from './client.js';
import {eventually} from './eventually.js';
import {freePort} from './freePort.js';
import {connectSocket} from './socket.js';

const COMMAND = [
  process.execPath,
  fileURLToPath(new URL('../bin/local-plans.js', import.meta.url)),
];

export function scratchFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), 'local-plans-test-'));
  t.after(() => rmSync(folder, {recursive: true, maxRetries: 3}));
  return folder;
}

function launch([program, ...args], options) {
  const child = spawn(program, args, options);
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (printed += text));
  }
  const ended = once(child, 'close').then(([status, signal]) => status ?? signal);
  return {child, ended, output: () => printed};
}

/** Runs to the end, or for a minute. Gives the exit status and the output as `0: text`. */
export async function runCommand(args, env) {
  const {ended, output} = launch([...COMMAND, ...args], {env, timeout: 60_000});
  return `${await ended}: ${output()}`;
}

/** What `createClient` needs of an app, over HTTP. */
const overHttp = origin => ({
  async inject({method, url, payload, headers}) {
    const isJson = payload !== undefined && !(payload instanceof FormData);
    const reply = await fetch(origin + url, {
      method,
      headers: {...headers, ...(isJson && {'content-type': 'application/json'})},
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const body = await reply.text();
    const json = () => JSON.parse(body);
    return {statusCode: reply.status, headers: Object.fromEntries(reply.headers), body, json};
  },
});

/**
 * A server until the test ends. `signUp` registers by an emailed code, from `mailbox` or else the
 * terminal. `as(user)` is a user of another process, on this one. `stop` gives the exit status.
 */
export async function startProcess(t, {env, mailbox, cwd, command = COMMAND, name = 'serve'}) {
  const settings = {PORT: String(await freePort()), RATE_LIMITS: 'off', ...mailbox?.env, ...env};
  const url = `http://127.0.0.1:${settings.PORT}`;
  const {child, ended, output} = launch([...command, name], {env: settings, cwd});
  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  t.after(() => stop('SIGKILL'));

  await eventually(() => output().includes('is running at') || child.exitCode !== null, 120_000);
  if (child.exitCode !== null) throw new Error(`The server did not start:\n${output()}`);

  const visitor = createClient(overHttp(url));
  const as = user => ({
    ...user,
    ...createClient(overHttp(url), () => ({authorization: `Bearer ${user.session.accessToken}`})),
    connect: () => connectSocket(t, url, user.session.accessToken),
  });
  const printedCode = email =>
    eventually(() => new RegExp(`To: ${email}\\nSubject: (\\d{6})`).exec(output())?.[1]);

  async function signUp(displayName) {
    const email = `${randomUUID()}@example.com`;
    const {attemptId} = await visitor.post('/auth/code/request', {email});
    const code = await (mailbox?.nextCode ?? printedCode)(email);
    const session = await visitor.post('/auth/code/verify', {attemptId, code});
    const client = as({id: session.user.id, email, session});
    await client.put('/me', {displayName, interests: ['sports'], homeCity: 'Luque'});
    return client;
  }

  return {url, pid: child.pid, output, stop, visitor, as, signUp};
}
