import {gzip, gzipSync} from 'node:zlib';
import {negotiate} from '@fastify/accept-negotiator';

export const JSON_TYPE = 'application/json; charset=utf-8';

// Replies that hold tokens are shorter than this, so their size gives nothing away.
const SHORTEST = 2048;

// Below this, gzip takes no longer than handing the reply to another thread.
const SHORTEST_HANDED_OVER = 12_000;

// The defaults take a third as long again, to make a map 8% smaller.
const QUICKLY = {level: 3, memLevel: 6};

/**
 * Gzips lists in one piece, the long ones on a worker thread. @fastify/compress either holds up the
 * main thread or streams, and the map is slower both ways.
 */
export function compressReplies(app) {
  app.addHook('onSend', (request, reply, payload, done) => {
    if (reply.getHeader('content-type') !== JSON_TYPE || payload.length < SHORTEST) return done();
    reply.header('vary', 'accept-encoding');
    if (!negotiate(request.headers['accept-encoding'], ['gzip'])) return done();
    reply.header('content-encoding', 'gzip');
    if (payload.length < SHORTEST_HANDED_OVER) return done(null, gzipSync(payload, QUICKLY));
    gzip(payload, QUICKLY, done);
  });
}
