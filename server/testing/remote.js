// The test server in a process of its own, for tests that cannot load it: the app's, under Jest.
// Each message from the parent is `{id, name, args}` and names one of `commands`.
import {randomUUID} from 'node:crypto';
import {openSession} from '../src/accounts/sessions.js';
import {sendMessage} from '../src/chat/sending.js';
import {listUnreadChats} from '../src/chat/unread.js';
import {makeCommunity, makePlan} from './fixtures.js';
import {startRegistration} from './registration.js';

let world;
const cleanUps = [];
const clients = new Map();
const clientOf = ({id}) => clients.get(id);

const commands = {
  async start(env) {
    for (const cleanUp of cleanUps.splice(0)) await cleanUp();
    world = await startRegistration({after: cleanUp => cleanUps.push(cleanUp)}, {env, time: null});
    return world.url;
  },
  async signUp(displayName, fields) {
    const client = await world.signUp(displayName, fields);
    clients.set(client.id, client);
    return client.get('/me');
  },
  openSession: user => openSession(world.ctx, user.id),
  call: (user, method, ...request) => (user ? clientOf(user) : world.visitor)[method](...request),
  makeCommunity: (owner, members = [], fields) =>
    makeCommunity(clientOf(owner), members.map(clientOf), fields),
  makePlan: (organizer, community, fields, guests = []) =>
    makePlan(clientOf(organizer), community, fields, guests.map(clientOf)),
  say: (user, plan, text) =>
    sendMessage(world.ctx, user, {planId: plan.id, clientId: randomUUID(), text}),
  unreadChats: user => listUnreadChats(world.ctx, user),
  nextCode: address => world.mailbox.nextCode(address),
  advance: duration => world.clock.advance(duration),
};

process.on('message', async ({id, name, args}) => {
  try {
    process.send({id, result: await commands[name](...args)});
  } catch (error) {
    process.send({id, failure: error.stack});
  }
});
process.on('disconnect', () => process.exit());
