import {randomUUID} from 'node:crypto';
import {lockMyMembership, lockPlan} from '../plans/locks.js';
import {assertCanSend, findChat} from './access.js';
import {announce} from './announce.js';
import {latest, messageOf, selectMessages} from './records.js';

async function findSent(tx, key) {
  const row = await selectMessages(tx.db)
    .where(eb => eb.and(key))
    .executeTakeFirst();
  return row && messageOf(row);
}

/** A repeat of a `clientId` gives the stored message, whatever has become of the chat since. */
export const sendMessage = (ctx, user, {planId, clientId, text}) =>
  ctx.transact(async tx => {
    await lockMyMembership(tx, user, planId);
    await findChat(tx, user, planId);
    const plan = await lockPlan(tx, planId);

    const key = {authorId: user.id, planId, clientId};
    const stored = await findSent(tx, key);
    if (stored) return stored;

    await assertCanSend(tx, user, plan);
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
    await announce(tx, message, 'message:new', message);
    return message;
  });
