// Sends `plan:changed`. Each server collects which plans changed, and every half second at most reads
// them once and tells its own sockets how they now stand.
import {setTimeout} from 'node:timers/promises';
import {isAmong} from '../db/isAmong.js';
import {rooms, socketsIn} from '../live/createLive.js';
import {personOf} from '../users/records.js';
import {cardColumn} from './card.js';
import {AVATARS, detailsOf, selectDetails} from './detail.js';
import {POSITION} from './records.js';

// Long enough for the reply to whoever made the change to go first.
const FIRST_WAIT = 30;
const MERGE_WINDOW = 500;

/**
 * `isEdited` is for a change to more than the seats. `userIds` are those whose own seat changed, and
 * `isLineMoved` says that someone left or was promoted, which moves the others up.
 */
export function announceChange(tx, {id: planId}, change) {
  tx.afterCommit(() => tx.live.everywhere('plan', {planId, ...change}));
}

/** The RSVPs that an event can need: the first few going, those waiting, and these users' own. */
function findRsvps(ctx, planIds, userIds) {
  const numbered = ctx.db
    .selectFrom('rsvps')
    .select(['planId', 'userId', 'state', POSITION])
    .where(isAmong(ctx, 'planId', planIds));
  return ctx.db
    .selectFrom(numbered.as('numbered'))
    .innerJoin('users', 'users.id', 'userId')
    .select(['planId', 'userId', 'state', 'position', 'displayName', 'photoUrl'])
    .where(eb =>
      eb.or([
        eb('position', '<=', AVATARS),
        eb('state', '=', 'waitlisted'),
        isAmong(ctx, 'userId', userIds),
      ]),
    )
    .orderBy('position')
    .execute();
}

function send(ctx, row, rsvps, {isEdited, isLineMoved, userIds}) {
  const {io} = ctx.live;
  const {id: planId, communityId, version, myRsvp, community, ...details} = detailsOf(ctx, row);
  const members = rooms.community(communityId);
  const eventOf = plan => ({planId, communityId, version, plan});

  const firstGoing = rsvps.filter(({state, position}) => state === 'going' && position <= AVATARS);
  const attendees = firstGoing.map(rsvp => personOf(rsvp.userId, rsvp));
  const whole = {...details, attendees};
  const hasNewFaces = isLineMoved || attendees.some(({id}) => userIds.has(id));
  const seats = {
    goingCount: row.goingCount,
    waitingCount: row.waitingCount,
    ...(hasNewFaces && {attendees}),
  };
  const shared = isEdited ? whole : seats;

  const moved = rsvps.filter(
    ({userId, state}) => userIds.has(userId) || (isLineMoved && state === 'waitlisted'),
  );
  io.local
    .to(members)
    .except(moved.map(({userId}) => rooms.user(userId)))
    .emit('plan:changed', eventOf(shared));

  for (const {userId, state, position} of moved) {
    // Their other devices may not have the plan at all.
    const plan = userIds.has(userId) ? whole : shared;
    const own =
      state === 'left' ? null : {state, position: state === 'waitlisted' ? position : null};
    for (const socket of socketsIn(io, rooms.user(userId))) {
      if (socket.rooms.has(members)) socket.emit('plan:changed', eventOf({...plan, myRsvp: own}));
    }
  }
}

async function sendAll(ctx, changes) {
  const planIds = [...changes.keys()];
  const userIds = [...changes.values()].flatMap(change => [...change.userIds]);
  // The plans first, so that nothing in an event is older than its version.
  const rows = await selectDetails(ctx.db, null)
    .select(cardColumn(ctx, ctx.now()))
    .where(isAmong(ctx, 'plans.id', planIds))
    .execute();
  const rsvpsOf = Object.fromEntries(planIds.map(id => [id, []]));
  for (const rsvp of await findRsvps(ctx, planIds, userIds)) rsvpsOf[rsvp.planId].push(rsvp);
  for (const row of rows) send(ctx, row, rsvpsOf[row.id], changes.get(row.id));
}

/** Gives `stop()`. */
export function sendPlanChanges(ctx) {
  const {io} = ctx.live;
  const stopping = new AbortController();
  let waiting = new Map();
  let sending = null;

  async function sendUntilQuiet() {
    await setTimeout(FIRST_WAIT, null, stopping);
    while (waiting.size) {
      const changes = waiting;
      waiting = new Map();
      await sendAll(ctx, changes).catch(error => {
        ctx.log.warn(`Changes to plans will be sent late: ${error.message}`);
        for (const [planId, change] of changes) collect({planId, ...change});
      });
      await setTimeout(MERGE_WINDOW, null, stopping);
    }
    sending = null;
  }

  function collect({planId, isEdited, isLineMoved, userIds = []}) {
    if (!io.sockets.sockets.size) return;
    const change = waiting.get(planId) ?? {userIds: new Set()};
    change.isEdited ||= isEdited;
    change.isLineMoved ||= isLineMoved;
    for (const userId of userIds) change.userIds.add(userId);
    waiting.set(planId, change);
    // It fails only by being stopped.
    sending ??= sendUntilQuiet().catch(() => {});
  }

  ctx.live.define('plan', collect);
  return function stop() {
    stopping.abort();
    return sending;
  };
}
