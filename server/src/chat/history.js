import {messageShownTo} from '../blocks/access.js';
import {ascending, descending, readPage} from '../db/paging.js';
import {findChat} from './access.js';
import {latest, messageOf, selectMessages} from './records.js';

/** `revision` is read before the messages are, so that they reflect every change up to it. */
async function openHistory(ctx, user, planId) {
  await findChat(ctx, user, planId);
  return {
    revision: await latest(ctx, planId, 'revision'),
    messages: selectMessages(ctx.db)
      .where('messages.planId', '=', planId)
      .where(messageShownTo(user.id)),
  };
}

export async function listMessages(ctx, user, planId, page) {
  const {revision, messages} = await openHistory(ctx, user, planId);
  const newestFirst = [descending('messages.seq', 'number')];
  return {...(await readPage(messages, newestFirst, page, messageOf)), revision};
}

/** The messages sent or deleted after a revision, and the revision to ask from next. */
export async function listChanges(ctx, user, planId, {after, limit}) {
  const {revision, messages} = await openHistory(ctx, user, planId);
  const changed = messages.where('messages.revision', '>', after);
  const inOrder = [ascending('messages.revision', 'number')];
  const {items, nextCursor} = await readPage(changed, inOrder, {limit}, messageOf);
  const truncated = nextCursor !== null;
  return {items, truncated, revision: truncated ? items.at(-1).revision : revision};
}
