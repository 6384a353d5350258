import {MINUTE} from '#core/time';
import {eventually} from './eventually.js';
import {makeCommunity, makePlan, makeUsers} from './fixtures.js';
import {startMailbox} from './mailbox.js';
import {startServer} from './server.js';

/** Ana's plan for tomorrow, in a community with Beto, Cami and Dani, on a server with a mailbox. */
export async function stageGame(t, fields) {
  const mailbox = await startMailbox(t);
  const server = await startServer(t, {env: mailbox.env});
  const [ana, beto, cami, dani] = await makeUsers(server, 'Ana', 'Beto', 'Cami', 'Dani');
  const community = await makeCommunity(ana, [beto, cami, dani]);
  const plan = await makePlan(ana, community, fields);
  const {ctx, clock} = server;
  const path = `/plans/${plan.id}`;
  const seen = new Map();

  /** Lets a minute pass and the outbox empty. Gives the user's emails since the last call. */
  async function newEmails({email}) {
    clock.advance(MINUTE);
    ctx.courier.wake();
    await eventually(async () => {
      const unsent = await ctx.db.selectFrom('outbox').select('dueAt').execute();
      // One that has just failed waits for a clock that otherwise stands still.
      if (unsent.some(({dueAt}) => dueAt > clock.now())) clock.advance(MINUTE);
      return !unsent.length;
    });
    const emails = mailbox.received(email);
    const fresh = emails.slice(seen.get(email));
    seen.set(email, emails.length);
    return fresh;
  }

  return {
    ...server,
    ...{mailbox, ana, beto, cami, dani, community, plan, path, newEmails},
    join: (user, body) => user.post(`${path}/rsvp`, body),
    leave: user => user.delete(`${path}/rsvp`),
    newSubjects: async user => (await newEmails(user)).map(({subject}) => subject),
  };
}

export const noticeTypesOf = async user =>
  (await user.get('/me/notices?limit=100')).items.map(({type}) => type);
