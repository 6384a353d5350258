import {fork} from 'node:child_process';
import path from 'node:path';
import {network} from './network';

const SCRIPT = path.join(__dirname, '../../server/testing/remote.js');

let child;
let lastId = 0;
const waiting = new Map();

afterAll(() => child?.disconnect());

function launch() {
  return fork(SCRIPT, {execArgv: [], serialization: 'advanced'}).on('message', reply => {
    const {resolve, reject} = waiting.get(reply.id);
    if (reply.failure) reject(new Error(reply.failure));
    else resolve(reply.result);
  });
}

const command =
  name =>
  (...args) =>
    new Promise((resolve, reject) => {
      waiting.set(++lastId, {resolve, reject});
      (child ??= launch()).send({id: lastId, name, args});
    });

/** A fresh API server on in-memory SQLite and the real clock, which the app's requests now reach. */
export async function startServer(env) {
  network.routeTo(await command('start')(env));
  return {
    /** `(displayName, fields?)` gives the record of a new user with a profile. */
    signUp: command('signUp'),
    /** `(user)` gives the tokens of a new session. */
    openSession: command('openSession'),
    /** `(user | null, 'get' | 'post' | 'put' | 'delete', url, body?)` gives the reply's body. */
    call: command('call'),
    /** `(owner, members?, fields?)` */
    makeCommunity: command('makeCommunity'),
    /** `(organizer, community, fields?, guests?)` */
    makePlan: command('makePlan'),
    /** `(user, plan, text)` writes in the plan's chat. */
    say: command('say'),
    /** `(user)` gives `{planId, seq}` for each chat that they have not read. */
    unreadChats: command('unreadChats'),
    /** `(address)` waits for the next code emailed to it. */
    nextCode: command('nextCode'),
    /** `(milliseconds)` moves the server's clock on. */
    advance: command('advance'),
  };
}
