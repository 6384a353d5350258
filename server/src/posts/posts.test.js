import assert from 'node:assert/strict';
import {test} from 'node:test';
import {SECOND, toIso} from '#core/time';
import {makeCommunity, makeUsers} from '../../testing/fixtures.js';
import {uploadImage} from '../../testing/images.js';
import {startServer} from '../../testing/server.js';
import {deleteAccount} from '../members/deleteAccount.js';

/** Ana owns the community, Beto and Cami are members, and Dani is an outsider. */
async function start(t, fields) {
  const server = await startServer(t);
  const [ana, beto, cami, dani] = await makeUsers(server, 'Ana', 'Beto', 'Cami', 'Dani');
  const {id} = await makeCommunity(ana, [beto, cami], fields);
  return {...server, ana, beto, cami, dani, id, feed: `/communities/${id}/posts`};
}

const textsAt = async (user, url) => (await user.get(url)).items.map(({text}) => text);

test('a post keeps its lines and the order of its images, and names only its author', async t => {
  const {ana, beto, clock, id, feed} = await start(t);
  const imageUrls = [await uploadImage(beto), await uploadImage(beto)];
  const post = await beto.post(feed, {text: ' ¡Mba’éichapa!\n<b>⚽</b> ', imageUrls});
  assert.deepEqual(post, {
    id: post.id,
    communityId: id,
    authorId: beto.id,
    author: {id: beto.id, displayName: 'Beto', photoUrl: null},
    text: '¡Mba’éichapa!\n<b>⚽</b>',
    imageUrls,
    status: 'visible',
    removedByModerator: false,
    createdAt: toIso(clock.now()),
  });
  assert.deepEqual((await ana.get(feed)).items, [post]);
});

test('the feed is newest first, and a new post shifts none of its later pages', async t => {
  const {ana, clock, feed} = await start(t);
  for (const text of ['1', '2', '3']) {
    await ana.post(feed, {text});
    clock.advance(SECOND);
  }
  const {items, nextCursor} = await ana.get(`${feed}?limit=2`);
  await ana.post(feed, {text: '4'});
  const later = await textsAt(ana, `${feed}?cursor=${nextCursor}`);
  assert.deepEqual([...items.map(({text}) => text), ...later], ['3', '2', '1']);
});

test("a repeated clientId gives the first post, and never another author's", async t => {
  const {ana, beto, feed} = await start(t);
  const body = {text: 'Hola', clientId: 'once'};
  const [first, second] = await Promise.all([ana.post(feed, body), ana.post(feed, body)]);
  assert.deepEqual(second, first);
  assert.equal((await beto.post(feed, body)).authorId, beto.id);
  assert.equal((await ana.get(feed)).items.length, 2);
});

test('a post needs text, and up to four images that its author uploaded', async t => {
  const {ana, beto, feed} = await start(t);
  const url = await uploadImage(ana);
  for (const [body, fields] of [
    [{text: ' '}, {text: 'required'}],
    [{text: 'ñ'.repeat(2001)}, {text: 'too_long'}],
    [{text: 'Hola', imageUrls: Array(5).fill(url)}, {imageUrls: 'too_many'}],
    [{text: 'Hola', imageUrls: [url]}, {imageUrls: 'unknown_upload'}],
  ]) {
    assert.deepEqual((await beto.refused('invalid_input', 'POST', feed, body)).fields, fields);
  }
  assert.deepEqual(await textsAt(ana, feed), []);
});

test('outsiders read a public feed only, and only active members write', async t => {
  const {ana, cami, dani, id, feed} = await start(t);
  await ana.post(feed, {text: 'Hola'});
  assert.deepEqual(await textsAt(dani, feed), ['Hola']);
  await dani.refused('members_only', 'POST', feed, {text: 'Hola'});

  await ana.put(`/communities/${id}/members/${cami.id}`, {status: 'banned'});
  await cami.refused('banned', 'GET', feed);
  await cami.refused('banned', 'POST', feed, {text: 'Hola'});

  await ana.put(`/communities/${id}`, {visibility: 'approval'});
  await dani.post(`/communities/${id}/membership`);
  await dani.refused('members_only', 'GET', feed);
  await dani.refused('members_only', 'POST', feed, {text: 'Hola'});
});

test('an author deletes for good, even after leaving, and other members cannot', async t => {
  const {ana, beto, cami, id, feed} = await start(t);
  const post = await beto.post(feed, {text: 'Hola'});
  await cami.refused('admins_only', 'DELETE', `/posts/${post.id}`);
  await beto.delete(`/communities/${id}/membership`);
  await beto.delete(`/posts/${post.id}`);
  assert.deepEqual(await textsAt(ana, feed), []);
  await beto.refused('not_found', 'DELETE', `/posts/${post.id}`);
});

test('a removed post is never sent again, not even to a retry by its author', async t => {
  const {ana, beto, feed} = await start(t);
  const body = {text: 'Vendo', imageUrls: [await uploadImage(beto)], clientId: 'once'};
  const post = await beto.post(feed, body);
  await ana.delete(`/posts/${post.id}`);
  const removed = {...post, text: '', imageUrls: [], status: 'removed', removedByModerator: true};
  assert.deepEqual((await ana.get(feed)).items, [removed]);
  assert.deepEqual(await beto.post(feed, body), removed);
});

test("a block hides the author's posts from the blocker alone", async t => {
  const {ana, beto, cami, ctx, feed} = await start(t);
  await beto.post(feed, {text: 'Hola'});
  const block = {blockerId: ana.id, blockedId: beto.id, createdAt: ctx.now()};
  await ctx.db.insertInto('blocks').values(block).execute();
  assert.deepEqual(await textsAt(ana, feed), []);
  assert.deepEqual(await textsAt(cami, feed), ['Hola']);
});

test('posts go with a deleted account', async t => {
  const {ana, beto, ctx, feed} = await start(t);
  await beto.post(feed, {text: 'Hola', imageUrls: [await uploadImage(beto)]});
  await ctx.transact(tx => deleteAccount(tx, beto.id));
  assert.deepEqual(await textsAt(ana, feed), []);
});
