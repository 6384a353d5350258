import {toIso} from '#core/time';
import {personOf} from '../accounts/person.js';

export const selectPosts = db =>
  db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .selectAll('posts')
    .select(['users.displayName', 'users.photoUrl']);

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
