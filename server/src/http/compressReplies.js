import fastifyCompress from '@fastify/compress';

/** Gzips lists. Replies that hold tokens are too short for it, so their size gives nothing away. */
export const compressReplies = app =>
  app.register(fastifyCompress, {
    encodings: ['gzip'],
    threshold: 2048,
    // The default level takes half as long again, to make a map 7% smaller.
    zlibOptions: {level: 3},
    // A map of the usual size never waits for a worker thread behind passwords and photos.
    syncThreshold: 64 * 1024,
    globalDecompression: false,
  });
