import {Refusal} from '#core/refusals';
import {isOutage} from '../db/outages.js';

/** What a client is told about an error. An unexpected one is logged, and its details withheld. */
export function refusalFor(error, log) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode < 500) return new Refusal('malformed_request');
  if (isOutage(error)) return new Refusal('unavailable');
  // Only the stack: a database error's other properties can quote the row that it refused.
  log.error(error.stack);
  return new Refusal('internal');
}

export function sendRefusal(error, request, reply) {
  const refusal = refusalFor(error, request.log);
  if (refusal.status === 429) reply.header('retry-after', refusal.details.retryAfter);
  return reply.code(refusal.status).send(refusal.toJSON());
}
