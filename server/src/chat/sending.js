import {randomUUID} from 'node:crypto';
import {Refusal} from '#core/refusals';
import {blockersOf} from '../blocks/access.js';
import {announce, rooms} from '../live/createLive.js';
import {lockMyMembership} from '../plans/locks.js';
import {assertCanSend, findChat} from './access.js';
import {latest, lockChats, messageOf, selectMessages} from './records.js';
import {markUnread} from './unread.js';

async function findSent(tx, key) {
  const row = await selectMessages(tx.db)
    .where(eb => eb.and(key))
    .executeTakeFirst();
  return row && messageOf(row);
}

/** A repeat of a `clientId` gives the stored message, whatever has become of the chat since. */
export const sendMessage = (ctx, user, {planId, clientId, text, expiresAt}) =>
  ctx.transact(async tx => {
    await lockMyMembership(tx, user, planId);
    await findChat(tx, user, planId);
    const [plan] = await lockChats(tx, [planId]);

    const key = {authorId: user.id, planId, clientId};
    const stored = await findSent(tx, key);
    if (stored) return stored;

    await assertCanSend(tx, user, plan);
    // Its sender has been told by now that it was not sent, and may have discarded it.
    if (Date.parse(expiresAt) < tx.now()) throw new Refusal('message_expired');
    await tx.db
      .insertInto('messages')
      .values({
        ...key,
        id: randomUUID(),
        seq: (await latest(tx, planId, 'seq')) + 1,
        revision: (await latest(tx, planId, 'revision')) + 1,
        text,
        status: 'visible',
        createdAt: tx.now(),
      })
      .execute();
    const message = await findSent(tx, key);
    const blockers = await blockersOf(tx, user.id);
    announce(tx, {
      to: rooms.chat(planId),
      except: blockers.map(rooms.user),
      event: 'message:new',
      payload: message,
    });
    await markUnread(tx, plan, message, blockers);
    return message;
  });
