import {toIso} from '#core/time';
import {shape} from '../http/replySchemas.js';
import {PERSON, personOf} from '../users/records.js';

export const selectPosts = db =>
  db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .selectAll('posts')
    .select(['users.displayName', 'users.photoUrl']);

export const POST = shape.record({
  id: shape.id,
  communityId: shape.id,
  authorId: shape.id,
  author: PERSON,
  text: shape.text,
  imageUrls: shape.list(shape.text),
  status: shape.choice('visible', 'removed'),
  removedByModerator: shape.flag,
  createdAt: shape.time,
});

export const postOf = row => ({
  id: row.id,
  communityId: row.communityId,
  authorId: row.authorId,
  author: personOf(row.authorId, row),
  text: row.text,
  imageUrls: JSON.parse(row.imageUrls),
  status: row.status,
  removedByModerator: row.status === 'removed',
  createdAt: toIso(row.createdAt),
});
