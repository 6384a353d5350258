import {Refusal} from '#core/refusals';
import {validate} from '#core/schemas/validate';
import {createGate} from '../createGate.js';
import {refusalFor} from '../http/errors.js';

const MAX_UNANSWERED = 100;

// One event at a time, so that a sender's messages are stored in the order they were written.
const IN_TURN = {
  atOnce: 1,
  waiting: MAX_UNANSWERED - 1,
  refusal: () => new Refusal('rate_limited', {retryAfter: 1}),
};

async function perform(ctx, socket, {schema, handle}, payload) {
  const user = await socket.data.authenticate();
  const {value, fields} = validate(schema, payload);
  if (fields) throw Refusal.fields(fields);
  return handle(ctx, user, value, socket);
}

/** `serve(socket)` acknowledges each event that it sends. `finish()` waits for those in progress. */
export function createAnswerer(ctx, events) {
  const inProgress = new Set();
  let isFinishing = false;

  async function answer(socket, inTurn, name, payload) {
    try {
      ctx.limits.spend('events', socket.data.user.id);
      if (isFinishing) throw new Refusal('unavailable');
      if (!Object.hasOwn(events, name)) throw new Refusal('not_found');
      return {ok: true, ...(await inTurn(() => perform(ctx, socket, events[name], payload)))};
    } catch (error) {
      return {ok: false, ...refusalFor(error, ctx.log).toJSON()};
    }
  }

  function serve(socket) {
    const inTurn = createGate(IN_TURN);
    socket.onAny((name, ...received) => {
      const acknowledge = typeof received.at(-1) === 'function' ? received.pop() : () => {};
      const answering = answer(socket, inTurn, name, received[0])
        .then(acknowledge)
        .finally(() => inProgress.delete(answering));
      inProgress.add(answering);
    });
  }

  return {
    serve,
    finish() {
      isFinishing = true;
      return Promise.all(inProgress);
    },
  };
}
