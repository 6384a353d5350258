// A history of plans and memberships as the real server tells it to one member, to be played back.
import {once} from 'node:events';
import {DAY, toIso} from '@local-plans/core/time';
import {network} from './network';

const {io} = jest.requireActual('socket.io-client');

/** Gives a function that gives the events that a socket has heard since it was last called. */
async function recordEvents(server, socket, user) {
  const owner = await server.signUp('Marker');
  const marker = await server.makePlan(owner, await server.makeCommunity(owner, [user]));
  const events = [];
  socket.onAny((name, payload) => payload.planId !== marker.id && events.push([name, payload]));
  let count = 0;

  // Changes to plans are sent in batches, so a later one shows that the earlier ones have come.
  return async () => {
    const description = String(++count);
    const isMarked = new Promise(resolve =>
      socket.on('plan:changed', ({plan}) => plan.description === description && resolve()),
    );
    await server.call(owner, 'put', `/plans/${marker.id}`, {description});
    await isMarked;
    await socket.emitWithAck('join:plan', {planId: marker.id});
    return events.splice(0);
  };
}

/**
 * Gives `{user, club, plan, steps}`. A step has the `events` that it caused and the `replies` that
 * each route gave after it. `ownWrite` names the endpoint where the user did it, on `plan`.
 */
export async function recordHistory(server) {
  const [oscar, user, beto, caro] = await Promise.all(
    ['Óscar', 'Ana', 'Beto', 'Caro'].map(name => server.signUp(name)),
  );
  const club = await server.makeCommunity(oscar, [user, beto, caro]);
  const plan = await server.makePlan(oscar, club, {capacity: 2});
  const {accessToken: token} = await server.openSession(user);
  const socket = io(network.origin(), {auth: {token}, transports: ['websocket']});
  await once(socket, 'ready');
  const takeEvents = await recordEvents(server, socket, user);

  const [clubUrl, planUrl] = [`/communities/${club.id}`, `/plans/${plan.id}`];
  const reads = ['/plans', '/me/calendar', `${clubUrl}/plans`, planUrl, '/me/communities'];
  const steps = [];

  async function ask(method, url) {
    const headers = {authorization: `Bearer ${token}`};
    const reply = await fetch(network.origin() + url, {method, headers});
    // Jest does not take the arrays of `reply.json()` for arrays, and would ignore their lengths.
    const body = JSON.parse(await reply.text());
    return [`${method} ${url.split('?')[0]}`, {status: reply.status, body}];
  }
  async function note(ownWrite, ...answers) {
    const events = await takeEvents();
    for (const url of [...reads, '/me', '/me/notices?before=']) answers.push(await ask('GET', url));
    steps.push({ownWrite, events, replies: Object.fromEntries(answers)});
  }
  const call = (...request) => server.call(...request).then(() => note());
  const write = async (endpoint, method) => note(endpoint, await ask(method, `${planUrl}/rsvp`));

  await note();
  await call(beto, 'post', `${planUrl}/rsvp`);
  await call(caro, 'post', `${planUrl}/rsvp`);
  await write('joinPlan', 'POST');
  await call(oscar, 'put', planUrl, {pricePyg: 90_000, title: 'Fútbol 7'});
  await call(beto, 'delete', `${planUrl}/rsvp`);
  const other = await server.makePlan(oscar, club, {startsAt: toIso(Date.now() + 90 * DAY)});
  await note();
  await call(oscar, 'put', planUrl, {capacity: 5});
  await call(user, 'post', `/plans/${other.id}/rsvp`);
  await write('leavePlan', 'DELETE');
  await call(beto, 'post', `/plans/${other.id}/rsvp`);
  await call(oscar, 'put', planUrl, {
    startsAt: toIso(Date.now() + 100 * DAY),
    endsAt: toIso(Date.now() + 101 * DAY),
  });
  await call(oscar, 'post', `/plans/${other.id}/cancel`);
  await call(beto, 'post', `${planUrl}/rsvp`);
  await call(oscar, 'put', clubUrl, {name: 'Fútbol Jueves', category: 'sports'});
  await write('joinPlan', 'POST');
  await call(user, 'delete', `${clubUrl}/membership`);
  await call(oscar, 'put', planUrl, {pricePyg: 0});
  await call(user, 'post', `${clubUrl}/membership`);
  await write('joinPlan', 'POST');
  await call(oscar, 'put', `${clubUrl}/members/${user.id}`, {status: 'banned'});

  socket.close();
  return {user, club, plan, steps};
}
