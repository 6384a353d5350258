// A chat counts as unread for those who are signed up, until they have read its last message.
import {sql} from 'kysely';
import {messageShownTo} from '../blocks/access.js';
import {isAmong} from '../db/isAmong.js';
import {prepare} from '../db/prepare.js';
import {announce, announceTo, rooms} from '../live/createLive.js';
import {findSignedUp, tell} from '../plans/announcements.js';
import {SIGNED_UP} from '../plans/records.js';
import {findChat} from './access.js';
import {latest} from './records.js';

const findUnread = prepare((db, {userId, now}) => {
  const newest = db
    .selectFrom('messages')
    .select('seq')
    .whereRef('messages.planId', '=', 'rsvps.planId')
    .whereRef('seq', '>', 'rsvps.readSeq')
    .where('messages.status', '=', 'visible')
    .where('authorId', 'is distinct from', userId)
    .where(messageShownTo(userId))
    .orderBy('seq', 'desc')
    .limit(sql.lit(1));
  return db
    .selectFrom('rsvps')
    .innerJoin('plans', 'plans.id', 'rsvps.planId')
    .select(['planId', newest.as('seq')])
    .where('userId', '=', userId)
    .where('state', 'in', SIGNED_UP)
    .where('endsAt', '>', now);
});

/** `{planId, seq}` for each unread chat of a plan that has not reached its end. */
export const listUnreadChats = async (ctx, user) =>
  (await findUnread(ctx, {userId: user.id, now: ctx.now()})).filter(({seq}) => seq);

/** Gives the RSVPs of those going who have read all that they were told about, and notes this one. */
const markTold = (tx, {planId, seq}, userIds) =>
  tx.db
    .updateTable('rsvps')
    .set({toldSeq: seq})
    .where(eb => eb.and({planId, state: 'going'}))
    .where(isAmong(tx, 'userId', userIds))
    .whereRef('toldSeq', '<=', 'readSeq')
    .returning(['planId', 'userId'])
    .execute();

/** Tells those signed up of a new message, unless they block its author. */
export async function markUnread(tx, plan, message, blockerIds) {
  const {planId, seq, authorId} = message;
  const readers = (await findSignedUp(tx, [plan]))
    .map(({userId}) => userId)
    .filter(id => id !== authorId && !blockerIds.includes(id));
  announce(tx, {to: readers.map(rooms.user), event: 'chat:unread', payload: {planId, seq}});
  if (authorId === plan.organizerId) {
    await tell(tx, [plan], await markTold(tx, message, readers), {type: 'organizer_wrote'});
  }
}

/** The mark never moves back, nor past the newest message. */
export async function markChatRead(ctx, user, planId, upTo) {
  await findChat(ctx, user, planId);
  const seq = Math.min(upTo, await latest(ctx, planId, 'seq'));
  await ctx.db
    .updateTable('rsvps')
    .set({readSeq: seq})
    .where(eb => eb.and({planId, userId: user.id}))
    .where('readSeq', '<', seq)
    .execute();
  announceTo(ctx, user.id, 'chat:read', {planId, seq});
}
