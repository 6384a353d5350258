import {notBlockedBy} from '../blocks/access.js';
import {assertAdmin, assertCanRead, findCommunity, isAdmin} from '../communities/access.js';
import {countRows} from '../db/countRows.js';
import {descending, readPage} from '../db/paging.js';
import {postOf, selectPosts} from './records.js';

const NEWEST_FIRST = [descending('posts.createdAt', 'number'), descending('posts.id', 'string')];

const countBlocked = ({db}, user, communityId) =>
  countRows(
    db
      .selectFrom('blocks')
      .innerJoin('posts', 'authorId', 'blockedId')
      .where(eb => eb.and({blockerId: user.id, communityId, status: 'visible'})),
  );

/** An admin must be able to moderate everyone, so they learn of blocked posts and may ask for them. */
export async function listPosts(ctx, user, communityId, {withBlocked, ...page}) {
  const community = await findCommunity(ctx, user, communityId);
  assertCanRead(community);
  if (withBlocked) assertAdmin(community);
  const query = selectPosts(ctx.db)
    .where('posts.communityId', '=', communityId)
    .$if(!withBlocked, all => all.where(notBlockedBy(user.id, 'posts.authorId')));
  const posts = await readPage(query, NEWEST_FIRST, page, postOf);
  const blockedCount = isAdmin(community) && (await countBlocked(ctx, user, communityId));
  return {...posts, ...(blockedCount && {blockedCount})};
}
