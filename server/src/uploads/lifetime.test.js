import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY, HOUR} from '#core/time';
import {uploadImage} from '../../testing/images.js';
import {queueOf, report, stageCommunity} from '../../testing/safety.js';
import {startServer} from '../../testing/server.js';
import {purgeUnusedUploads} from './lifetime.js';

async function stage(t) {
  const scene = await stageCommunity(await startServer(t));
  const {beto, community, visitor} = scene;
  return {
    ...scene,
    postWith: url =>
      beto.post(`/communities/${community.id}/posts`, {text: 'Foto', imageUrls: [url]}),
    isServed: async url => (await visitor.call('GET', url)).status === 200,
  };
}

test('an image stops being served when the last record lets go of it', async t => {
  const {owner, beto, community, postWith, isServed} = await stage(t);
  const url = await uploadImage(beto);
  const [deleted, removed] = [await postWith(url), await postWith(url)];
  await beto.patch('/me', {photoUrl: url});

  await beto.patch('/me', {photoUrl: await uploadImage(beto)});
  await beto.delete(`/posts/${deleted.id}`);
  assert.ok(await isServed(url));
  await owner.delete(`/posts/${removed.id}`);
  assert.ok(!(await isServed(url)));

  const coverUrl = await uploadImage(owner);
  await owner.put(`/communities/${community.id}`, {coverUrl});
  assert.ok(await isServed(coverUrl));
  await owner.put(`/communities/${community.id}`, {coverUrl: null});
  assert.ok(!(await isServed(coverUrl)));
});

test('a reported photo outlives its post, for the moderators alone', async t => {
  const {ctx, clock, owner, ana, beto, community, postWith, isServed} = await stage(t);
  const url = await uploadImage(beto);
  const post = await postWith(url);
  await report(ana, 'post', post);
  await beto.delete(`/posts/${post.id}`);
  clock.advance(2 * DAY);
  await purgeUnusedUploads(ctx);

  const [forModerators] = (await queueOf(owner, community))[0].imageUrls;
  assert.deepEqual([await isServed(url), await isServed(forModerators)], [false, true]);
  clock.advance(2 * HOUR);
  assert.ok(!(await isServed(forModerators)));
});
