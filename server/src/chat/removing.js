import {sql} from 'kysely';
import {blockersOf} from '../blocks/access.js';
import {announce, rooms} from '../live/createLive.js';
import {assertCanDelete, findMessage} from './access.js';
import {lockChats} from './records.js';

const NEXT_REVISION = sql`row_number() over (partition by "planId" order by seq) + (
  select max(revision) from messages as earlier where earlier."planId" = messages."planId"
)`;

/**
 * Erases the text of one author's messages: the one with `id`, those in a `communityId`, or with
 * neither all of them. The caller decides who may.
 */
export const removeMessages = (ctx, {authorId, id, communityId}, {byModerator}) =>
  ctx.transact(async tx => {
    const {db} = tx;
    const chosen = db
      .selectFrom('messages')
      .where(eb => eb.and({authorId, id, status: 'visible'}))
      .$if(Boolean(communityId), query =>
        query.where(
          'planId',
          'in',
          db.selectFrom('plans').select('id').where('communityId', '=', communityId),
        ),
      );
    await lockChats(tx, chosen.select('planId'));
    const removed = await db
      .updateTable('messages')
      .from(chosen.select(['id as messageId', NEXT_REVISION.as('next')]).as('chosen'))
      .set({
        status: 'deleted',
        text: '',
        removedByModerator: Number(byModerator),
        revision: sql`chosen.next`,
      })
      .whereRef('id', '=', 'messageId')
      .returning(['id', 'planId', 'status', 'revision'])
      .execute();

    const except = (await blockersOf(tx, authorId)).map(rooms.user);
    announce(
      tx,
      removed.map(message => ({
        to: rooms.chat(message.planId),
        except,
        event: 'message:deleted',
        payload: {...message, removedByModerator: byModerator},
      })),
    );
  });

export async function deleteMessage(ctx, user, messageId) {
  const {message, plan} = await findMessage(ctx, user, messageId);
  assertCanDelete(plan, user, message);
  await removeMessages(ctx, message, {byModerator: message.authorId !== user.id});
}
