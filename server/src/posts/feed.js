import {notBlockedBy} from '../blocks/access.js';
import {assertCanRead, findCommunity} from '../communities/access.js';
import {descending, readPage} from '../db/paging.js';
import {postOf, selectPosts} from './records.js';

const NEWEST_FIRST = [descending('posts.createdAt', 'number'), descending('posts.id', 'string')];

export async function listPosts(ctx, user, communityId, page) {
  assertCanRead(await findCommunity(ctx, user, communityId));
  const query = selectPosts(ctx.db)
    .where('posts.communityId', '=', communityId)
    .where(notBlockedBy(user.id, 'posts.authorId'));
  return readPage(query, NEWEST_FIRST, page, postOf);
}
