import {joinPlanEvent, sendMessageEvent} from '#core/schemas/chat';
import {blockedBy} from '../blocks/access.js';
import {rooms} from '../live/createLive.js';
import {findChat} from './access.js';
import {latest} from './records.js';
import {sendMessage} from './sending.js';

async function joinChat(ctx, user, {planId}, socket) {
  await findChat(ctx, user, planId);
  socket.join(rooms.chat(planId));
  // A ban since the first check found this socket not yet in the room, and so left it there.
  await findChat(ctx, user, planId).catch(error => {
    socket.leave(rooms.chat(planId));
    throw error;
  });
  return {
    revision: await latest(ctx, planId, 'revision'),
    blockedIds: await blockedBy(ctx, user.id),
  };
}

export const chatEvents = {
  'join:plan': {schema: joinPlanEvent, handle: joinChat},
  'message:send': {
    schema: sendMessageEvent,
    handle: async (ctx, user, draft) => ({message: await sendMessage(ctx, user, draft)}),
  },
};
