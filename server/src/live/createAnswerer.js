import {Refusal} from '#core/refusals';
import {validate} from '#core/schemas/validate';
import {refusalFor} from '../http/errors.js';
import {callerOf} from './callerOf.js';

const MAX_UNANSWERED = 100;

const refusing = (ctx, error) => ({ok: false, ...refusalFor(error, ctx.log).toJSON()});

async function answer(ctx, socket, {schema, handle}, payload) {
  try {
    const user = await callerOf(ctx, socket);
    const {value, fields} = validate(schema, payload);
    if (fields) throw Refusal.fields(fields);
    return {ok: true, ...(await handle(ctx, user, value, socket))};
  } catch (error) {
    return refusing(ctx, error);
  }
}

/** `serve(socket)` acknowledges each event that it sends. `finish()` waits for those in progress. */
export function createAnswerer(ctx, events) {
  const inProgress = new Set();
  let isFinishing = false;

  function admit(socket, name, unanswered) {
    ctx.limits.spend('events', socket.data.user.id);
    if (unanswered >= MAX_UNANSWERED) throw new Refusal('rate_limited', {retryAfter: 1});
    if (isFinishing) throw new Refusal('unavailable');
    if (!Object.hasOwn(events, name)) throw new Refusal('not_found');
  }

  function serve(socket) {
    let last = Promise.resolve();
    let unanswered = 0;

    socket.onAny((name, ...received) => {
      const acknowledge = typeof received.at(-1) === 'function' ? received.pop() : () => {};
      try {
        admit(socket, name, unanswered);
      } catch (error) {
        return acknowledge(refusing(ctx, error));
      }
      // One event at a time, so that a sender's messages are stored in the order they were written.
      const turn = last.then(async () => {
        acknowledge(await answer(ctx, socket, events[name], received[0]));
        unanswered -= 1;
        inProgress.delete(turn);
      });
      unanswered += 1;
      inProgress.add(turn);
      last = turn;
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
