import {brotliCompress, brotliCompressSync, constants, gzip, gzipSync} from 'node:zlib';
import {negotiate} from '@fastify/accept-negotiator';

export const JSON_TYPE = 'application/json; charset=utf-8';

// Replies that hold tokens are shorter than this, so their size gives nothing away.
const SHORTEST = 2048;

// Below this, compressing takes no longer than handing the reply to another thread.
const SHORTEST_HANDED_OVER = 12_000;

// A whole map fits in one chunk, and so goes to the other thread and back only once.
const chunkSize = 64 * 1024;

// The default levels take several times as long, for a reply that is barely smaller.
const QUICK_BROTLI = {params: {[constants.BROTLI_PARAM_QUALITY]: 1}};
const QUICK_GZIP = {level: 3};
const ENCODINGS = {
  br: [brotliCompressSync, brotliCompress, QUICK_BROTLI],
  gzip: [gzipSync, gzip, QUICK_GZIP],
};

/**
 * Compresses lists in one piece, the long ones on a worker thread. @fastify/compress either holds up the
 * main thread or streams, and the map is slower both ways.
 */
export function compressReplies(app) {
  app.addHook('onSend', (request, reply, payload, done) => {
    if (reply.getHeader('content-type') !== JSON_TYPE || payload.length < SHORTEST) return done();
    reply.header('vary', 'accept-encoding');
    const accepted = request.headers['accept-encoding'];
    const encoding = Object.keys(ENCODINGS).find(name => negotiate(accepted, [name]));
    if (!encoding) return done();
    reply.header('content-encoding', encoding);
    const [atOnce, onWorker, options] = ENCODINGS[encoding];
    if (payload.length < SHORTEST_HANDED_OVER) return done(null, atOnce(payload, options));
    onWorker(payload, {...options, chunkSize}, done);
  });
}
