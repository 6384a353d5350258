import {randomUUID} from 'node:crypto';
import {Refusal} from '#core/refusals';
import {assertAdmin, assertMember, findCommunity, lockCommunity} from '../communities/access.js';
import {lockCaller} from '../communities/locks.js';
import {announce, rooms} from '../live/createLive.js';
import {attachUploads} from '../uploads/attachUploads.js';
import {postOf, selectPosts} from './records.js';

const announcePosts = (tx, communityId) =>
  announce(tx, {to: rooms.community(communityId), event: 'posts:changed', payload: {communityId}});

const findPost = (ctx, columns) =>
  selectPosts(ctx.db)
    .where(eb => eb.and(columns))
    .executeTakeFirst();

export const createPost = (ctx, user, communityId, {text, imageUrls = [], clientId}) =>
  ctx.transact(async tx => {
    await lockCaller(tx, user);
    assertMember(await lockCommunity(tx, user, communityId));
    const origin = {authorId: user.id, communityId, clientId};
    const first = clientId && (await findPost(tx, origin));
    if (first) return postOf(first);

    await attachUploads(tx, user, {imageUrls});
    const id = randomUUID();
    const content = {text, imageUrls: JSON.stringify(imageUrls), status: 'visible'};
    await tx.db
      .insertInto('posts')
      .values({id, ...origin, ...content, createdAt: tx.now()})
      .execute();
    announcePosts(tx, communityId);
    return postOf(await findPost(tx, {'posts.id': id}));
  });

/** Leaves "Removed by moderator" in place of the posts that match. The caller decides who may. */
export async function removePosts(tx, {id, authorId, communityId}) {
  const posts = await tx.db
    .updateTable('posts')
    .set({status: 'removed', text: '', imageUrls: '[]'})
    .where(eb => eb.and({id, authorId, communityId}))
    .returning('communityId')
    .execute();
  for (const changed of new Set(posts.map(post => post.communityId))) announcePosts(tx, changed);
}

/** Its author deletes a post for good, even after leaving. An admin removes anyone else's. */
export const deletePost = (ctx, user, postId) =>
  ctx.transact(async tx => {
    const post = await findPost(tx, {'posts.id': postId});
    if (!post) throw new Refusal('not_found');
    if (post.authorId === user.id) {
      await tx.db.deleteFrom('posts').where('id', '=', postId).execute();
      announcePosts(tx, post.communityId);
    } else {
      assertAdmin(await findCommunity(tx, user, post.communityId));
      await removePosts(tx, post);
    }
  });
