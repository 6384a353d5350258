import assert from 'node:assert/strict';
import {once} from 'node:events';
import {existsSync, readFileSync} from 'node:fs';
import {connect} from 'node:net';
import {Readable} from 'node:stream';
import {test} from 'node:test';
import {eventually} from '../testing/eventually.js';
import {formWith, plainImage, uploadImage} from '../testing/images.js';
import {scratchFolder, startProcess} from '../testing/process.js';

const MEGABYTE = 1024 * 1024;
const SENT_MEGABYTES = 400;
const ALLOWED_MEGABYTES = 150;
const FORM = 'multipart/form-data; boundary=x';
const FILE_PART = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

const peakMegabytes = pid =>
  /VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1] / 1024;

/** Posts a body of undeclared length that stops only when refused. Gives the reply's status. */
async function flood({url}, {session: {accessToken}}, path, type, opening) {
  const chunk = text => `${text.length.toString(16)}\r\n${text}\r\n`;
  function* pieces() {
    yield `POST ${path} HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer ${accessToken}\r\n`;
    yield `Content-Type: ${type}\r\nTransfer-Encoding: chunked\r\n\r\n${chunk(opening)}`;
    const filler = chunk('a'.repeat(MEGABYTE / 16));
    for (let count = 0; count < SENT_MEGABYTES * 16; count += 1) yield filler;
  }
  const connection = connect(new URL(url).port, '127.0.0.1');
  Readable.from(pieces()).pipe(connection, {end: false});
  // A server that hangs up on a sender in full flow can reset the connection before it is read.
  const [reply] = await once(connection, 'data').catch(() => ['HTTP/1.1 413']);
  connection.destroy();
  return Number(String(reply).split(' ')[1]);
}

test('oversized bodies, images and events are refused without being held in memory', async t => {
  const env = {DATA_DIR: scratchFolder(t), NODE_OPTIONS: '--max-old-space-size=128'};
  const server = await startProcess(t, {env});
  const ana = await server.signUp('Ana');
  await uploadImage(ana);
  const canMeasure = existsSync(`/proc/${server.pid}/status`);
  const before = canMeasure && peakMegabytes(server.pid);

  await ana.refused('too_large', 'POST', '/plans', {title: 'a'.repeat(70_000)});
  assert.equal((await fetch(`${server.url}/plans?q=${'a'.repeat(20_000)}`)).status, 431);
  const floods = [1, 2, 3, 4].flatMap(() => [
    flood(server, ana, '/plans', 'application/json', '{"title": "'),
    flood(server, ana, '/uploads', FORM, FILE_PART),
    flood(server, ana, '/uploads', FORM, FILE_PART.replace('; filename="a.jpg"', '')),
    flood(server, ana, '/uploads', FORM, 'no part ever begins'),
  ]);
  for (const status of await Promise.all(floods)) assert.ok([400, 413].includes(status), status);

  const jpegOf = (width, height) =>
    plainImage(width, height).jpeg({optimiseCoding: false}).toBuffer();
  const bomb = await jpegOf(15_000, 14_100);
  const refuseFile = (code, bytes) => ana.refused(code, 'POST', '/uploads', formWith(bytes));
  await refuseFile('image_too_large', bomb);
  await refuseFile('image_too_large', Buffer.alloc(11 * MEGABYTE));
  await refuseFile('not_an_image', Buffer.alloc(9 * MEGABYTE, 'text'));

  const socket = await ana.connect();
  socket.emit('message:send', {text: 'a'.repeat(MEGABYTE)});
  await eventually(() => socket.disconnected);

  await uploadImage(ana, await jpegOf(9248, 6936));
  assert.doesNotMatch(server.output(), /"level"/);
  if (canMeasure) {
    const growth = peakMegabytes(server.pid) - before;
    assert.ok(growth < ALLOWED_MEGABYTES, `Memory grew by ${growth} MB`);
  }
});
