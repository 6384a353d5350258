import {Refusal} from '#core/refusals';

/**
 * Gives `pass(work)`, which runs `atOnce` jobs at a time, in the order that they came, and refuses
 * more than `waiting` others.
 */
export function createGate({atOnce, waiting, refusal = () => new Refusal('unavailable')}) {
  const queue = [];
  let running = 0;

  return async function pass(work) {
    if (running < atOnce) running += 1;
    else if (queue.length < waiting) await new Promise(resolve => queue.push(resolve));
    else throw refusal();
    try {
      return await work();
    } finally {
      const next = queue.shift();
      if (next) next();
      else running -= 1;
    }
  };
}
