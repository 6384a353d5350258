import {once} from 'node:events';
import {createServer, request} from 'node:http';
import {connect} from 'node:net';
import {buffer} from 'node:stream/consumers';

/**
 * A proxy on loopback in front of the test's server, until the test ends. A test can replace its
 * `editPath(path)`, `editHeaders(headers)` and `editBody(body, path)`, set `isServerDown`, or
 * `stop()` it.
 */
export async function startProxy(t, {url}) {
  const {hostname, port} = new URL(url);
  const sockets = new Set();
  const proxy = {
    editPath: path => path,
    editHeaders: headers => headers,
    editBody: body => body,
    isServerDown: false,
    stop,
  };

  async function forward(incoming, outgoing) {
    if (proxy.isServerDown) return outgoing.writeHead(502).end('Bad Gateway');
    const {method, url: path} = incoming;
    const headers = {...proxy.editHeaders(incoming.headers), 'accept-encoding': 'identity'};
    const sent = incoming.pipe(
      request({hostname, port, method, headers, path: proxy.editPath(path)}),
    );
    const [reply] = await once(sent, 'response');
    const body = proxy.editBody(await buffer(reply), path);
    const {'content-length': length, etag, 'last-modified': modified, ...rest} = reply.headers;
    outgoing.writeHead(reply.statusCode, rest).end(body);
  }

  function forwardSocket({url: path, headers}, socket) {
    const lines = Object.entries(proxy.editHeaders(headers)).map(pair => pair.join(': '));
    const upstream = connect(port, hostname);
    upstream.write([`GET ${path} HTTP/1.1`, ...lines, '', ''].join('\r\n'));
    upstream.on('error', () => socket.destroy());
    socket.on('error', () => upstream.destroy()).on('close', () => upstream.destroy());
    socket.pipe(upstream).pipe(socket);
  }

  const server = createServer((incoming, outgoing) =>
    forward(incoming, outgoing).catch(() => outgoing.destroy()),
  );
  server.on('upgrade', forwardSocket).on('connection', socket => sockets.add(socket));

  function stop() {
    server.close();
    sockets.forEach(socket => socket.destroy());
  }

  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(stop);
  return Object.assign(proxy, {url: `http://127.0.0.1:${server.address().port}`});
}
