import {createClient} from './client.js';
import {eventually} from './eventually.js';
import {startMailbox} from './mailbox.js';
import {startServer} from './server.js';

export const ANA = 'ana@example.com';
export const PASSWORD = 'tereré con yuyos';
export const OTHER_PASSWORD = 'correct horse battery';
export const PROFILE = {displayName: 'Ana', interests: ['sports'], homeCity: 'Luque'};

/** Request options for a client at its own network address. */
export const from = number => ({remoteAddress: `203.0.113.${number}`});

export const mistyped = ({attemptId, code}) => ({
  attemptId,
  code: code.replace(/^./, digit => (Number(digit) + 1) % 10),
});

/** Waits for parallel calls and counts their outcomes, by refusal code or else by status. */
export async function tally(calls) {
  const counts = {};
  for (const {status, body} of await Promise.all(calls)) {
    counts[body.code ?? status] = (counts[body.code ?? status] ?? 0) + 1;
  }
  return counts;
}

export const times = (count, make) => Array.from({length: count}, (_, index) => make(index));

/** A server with a mailbox, and the steps that a person takes to get in through its real routes. */
export async function startRegistration(t, {env, ...options} = {}) {
  const mailbox = await startMailbox(t);
  const server = await startServer(t, {env: {...mailbox.env, ...env}, ...options});
  const {app, ctx, visitor} = server;

  /** Starts an attempt and reads its email. Gives `{attemptId, code}`. */
  async function begin(path, body, request) {
    const {attemptId} = await visitor.post(path, body, request);
    return {attemptId, code: await mailbox.nextCode(body.email.trim().toLowerCase())};
  }

  const holding = session => ({
    ...session,
    ...createClient(app, () => ({authorization: `Bearer ${session.accessToken}`})),
  });
  const askCode = (email, purpose, request) =>
    begin('/auth/code/request', {email, purpose}, request);
  const startSignUp = (email, password) => begin('/auth/signup', {email, password});
  const verify = async entry => holding(await visitor.post('/auth/code/verify', entry));

  return {
    ...server,
    mailbox,
    holding,
    askCode,
    startSignUp,
    verify,
    register: async (email = ANA) => verify(await startSignUp(email, PASSWORD)),
    signIn: async (email = ANA, password = PASSWORD, request = {}) =>
      holding(await visitor.post('/auth/signin', {email, password}, request)),
    allMailSent: () =>
      eventually(async () => !(await ctx.db.selectFrom('outbox').select('id').execute()).length),
  };
}
