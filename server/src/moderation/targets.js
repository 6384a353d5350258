// What can be reported. `find` refuses what the user cannot see, and gives its `authorId`,
// `communityId` and `text`, which is empty once it was removed. A block hides nothing here:
// having blocked someone is no reason to lose the right to report them.
import {findMessage} from '../chat/access.js';
import {removeMessages} from '../chat/removing.js';
import {assertCanRead, findCommunity} from '../communities/access.js';
import {assertVisible, findPlan} from '../plans/access.js';
import {removePlanAsModerator} from '../plans/cancelling.js';
import {removePosts} from '../posts/posting.js';
import {findUser} from '../users/records.js';

export const TARGETS = {
  user: {
    async find(ctx, user, id) {
      const person = await findUser(ctx, {id});
      return {
        authorId: id,
        communityId: null,
        text: person?.displayName,
        imageUrls: JSON.stringify(person?.photoUrl ? [person.photoUrl] : []),
      };
    },
  },

  post: {
    async find(ctx, user, id) {
      const post = await ctx.db
        .selectFrom('posts')
        .select(['authorId', 'communityId', 'text', 'imageUrls'])
        .where('id', '=', id)
        .executeTakeFirst();
      if (post) assertCanRead(await findCommunity(ctx, user, post.communityId));
      return post;
    },
    remove: removePosts,
  },

  message: {
    async find(ctx, user, id) {
      const {message, plan} = await findMessage(ctx, user, id);
      return {authorId: message.authorId, communityId: plan.communityId, text: message.text};
    },
    remove: (tx, message) => removeMessages(tx, message, {byModerator: true}),
  },

  plan: {
    async find(ctx, user, id) {
      const plan = await findPlan(ctx, user, id);
      assertVisible(plan);
      const text = [plan.title, plan.placeName, plan.description].filter(Boolean).join('\n');
      return {authorId: plan.organizerId, communityId: plan.communityId, text};
    },
    remove: (tx, {id}) => removePlanAsModerator(tx, id),
  },
};

/**
 * What a person was reported from: their own post or message, or the name of the plan or community
 * whose list they were in. The reporter must be able to see it.
 */
export async function describeSource(ctx, user, {targetId, sourceType, sourceId}) {
  if (sourceType === 'community') return (await findCommunity(ctx, user, sourceId)).name;
  const source = await TARGETS[sourceType].find(ctx, user, sourceId);
  if (sourceType === 'plan') return source.text.split('\n')[0];
  return source?.authorId === targetId ? source.text : null;
}
