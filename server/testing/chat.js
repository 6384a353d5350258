import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';

/**
 * A socket of `user`'s that has joined the plan's chat. `send` gives the acknowledgement whatever
 * it is; `say` asserts success and gives the message.
 */
export async function enterChat(user, {id: planId}) {
  const socket = await user.connect();
  assert.ok((await socket.emitWithAck('join:plan', {planId})).ok);

  const send = (text, clientId = randomUUID()) =>
    socket.emitWithAck('message:send', {planId, clientId, text});
  async function say(...draft) {
    const ack = await send(...draft);
    assert.ok(ack.ok, `message:send gave ${JSON.stringify(ack)}`);
    return ack.message;
  }
  return {socket, send, say};
}
