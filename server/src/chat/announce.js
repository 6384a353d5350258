import {blockersOf} from '../blocks/access.js';
import {rooms} from '../live/createLive.js';

/** Tells the chat about a message, except those who block its author. */
export async function announce(tx, {planId, authorId}, event, payload) {
  const deaf = (await blockersOf(tx, authorId)).map(rooms.user);
  tx.afterCommit(() => tx.live.to(rooms.chat(planId)).except(deaf).emit(event, payload));
}
