import {randomUUID} from 'node:crypto';
import {Refusal} from '#core/refusals';
import {assertAdmin, assertMember, findCommunity, lockCommunity} from '../communities/access.js';
import {lockCaller} from '../communities/locks.js';
import {rooms} from '../live/createLive.js';
import {assertOwnUploads} from '../uploads/assertOwnUploads.js';
import {postOf, selectPosts} from './records.js';

function announce(tx, communityId) {
  tx.afterCommit(() =>
    tx.live.to(rooms.community(communityId)).emit('posts:changed', {communityId}),
  );
}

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

    await assertOwnUploads(tx, user, {imageUrls});
    const id = randomUUID();
    const content = {text, imageUrls: JSON.stringify(imageUrls), status: 'visible'};
    await tx.db
      .insertInto('posts')
      .values({id, ...origin, ...content, createdAt: tx.now()})
      .execute();
    announce(tx, communityId);
    return postOf(await findPost(tx, {'posts.id': id}));
  });

/** Leaves "Removed by moderator" in a post's place. The caller has decided that this is allowed. */
export async function removePost(tx, postId) {
  const post = await tx.db
    .updateTable('posts')
    .set({status: 'removed', text: '', imageUrls: '[]'})
    .where('id', '=', postId)
    .returning('communityId')
    .executeTakeFirst();
  if (post) announce(tx, post.communityId);
}

/** Its author deletes a post for good, even after leaving. An admin removes anyone else's. */
export const deletePost = (ctx, user, postId) =>
  ctx.transact(async tx => {
    const post = await findPost(tx, {'posts.id': postId});
    if (!post) throw new Refusal('not_found');
    if (post.authorId === user.id) {
      await tx.db.deleteFrom('posts').where('id', '=', postId).execute();
      announce(tx, post.communityId);
    } else {
      assertAdmin(await findCommunity(tx, user, post.communityId));
      await removePost(tx, postId);
    }
  });
