import {SECOND} from '#core/time';

const LOOK_EVERY = 50;
// Less than the 10 s after which Docker kills a process.
const PATIENCE = 8 * SECOND;

/** On close, requests in progress may finish. A connection that is idle or stalled is not awaited. */
export function drainOnClose(app) {
  const connections = new Set();
  app.server.on('connection', connection => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });

  app.addHook('preClose', async () => {
    const deadline = performance.now() + PATIENCE;
    const timer = setInterval(() => {
      app.server.closeIdleConnections();
      // Node does not count as idle a connection that a browser opened ahead of need.
      const isLate = performance.now() > deadline;
      for (const connection of connections) {
        if (isLate || !connection.bytesRead) connection.destroy();
      }
      if (!connections.size) clearInterval(timer);
    }, LOOK_EVERY).unref();
  });
}
