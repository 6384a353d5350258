import assert from 'node:assert/strict';
import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {request} from 'node:http';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {eventually} from '../../testing/eventually.js';
import {uploadImage} from '../../testing/images.js';
import {startServer} from '../../testing/server.js';

const START_OF_FORM = '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nabc';

test('senders that stall hold nobody up, and leave no file behind when they hang up', async t => {
  const folder = await mkdtemp(join(tmpdir(), 'local-plans-test-'));
  process.env.TMPDIR = folder;
  t.after(() => rm(folder, {recursive: true, force: true}));
  const waiting = async () => (await readdir(folder)).length;

  const {app, url, signUp} = await startServer(t);
  const ana = await signUp('Ana');
  const headers = {
    authorization: `Bearer ${await ana.token()}`,
    'content-type': 'multipart/form-data; boundary=b',
  };
  function stall() {
    const sender = request(`${url}/uploads`, {method: 'POST', headers}).on('error', () => {});
    sender.write(START_OF_FORM);
    return sender;
  }

  app.server.once('request', ({socket}) => socket.destroy());
  await new Promise(resolve => stall().on('close', resolve));

  const senders = [stall(), stall(), stall()];
  await eventually(async () => (await waiting()) === senders.length);
  assert.match(await uploadImage(ana), /^\/uploads\/[\w-]{22}\.jpg$/);
  for (const sender of senders) sender.destroy();
  await eventually(async () => (await waiting()) === 0);
});
