import {lockPlan} from '../plans/locks.js';
import {assertCanDelete, findMessage} from './access.js';
import {announce} from './announce.js';
import {latest} from './records.js';

/** Erases a message's text, alone or as part of a transaction. The caller decides who may. */
export const removeMessage = (ctx, messageId, {byModerator}) =>
  ctx.transact(async tx => {
    const message = await tx.db
      .selectFrom('messages')
      .select(['planId', 'authorId'])
      .where('id', '=', messageId)
      .executeTakeFirstOrThrow();
    const {planId} = message;
    await lockPlan(tx, planId);

    const change = {status: 'deleted', revision: (await latest(tx, planId, 'revision')) + 1};
    const {numUpdatedRows} = await tx.db
      .updateTable('messages')
      .set({...change, text: '', removedByModerator: Number(byModerator)})
      .where(eb => eb.and({id: messageId, status: 'visible'}))
      .executeTakeFirst();
    if (!numUpdatedRows) return;

    const news = {id: messageId, planId, ...change, removedByModerator: byModerator};
    await announce(tx, message, 'message:deleted', news);
  });

export async function deleteMessage(ctx, user, messageId) {
  const {message, plan} = await findMessage(ctx, user, messageId);
  assertCanDelete(plan, user, message);
  await removeMessage(ctx, messageId, {byModerator: message.authorId !== user.id});
}
