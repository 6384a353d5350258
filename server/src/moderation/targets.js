// What can be reported. `find` refuses what the user cannot see, and gives its `authorId`,
// `communityId` and `text`, which is empty once it was removed. A block hides nothing here:
// having blocked someone is no reason to lose the right to report them.
import {findUser} from '../accounts/users.js';
import {findMessage} from '../chat/access.js';
import {removeMessage} from '../chat/removing.js';
import {assertCanRead, findCommunity} from '../communities/access.js';
import {assertVisible, findPlan} from '../plans/access.js';
import {removePlanAsModerator} from '../plans/cancelling.js';
import {removePost} from '../posts/posting.js';

export const TARGETS = {
  user: {
    async find(ctx, user, id) {
      const person = await findUser(ctx, {id});
      return {authorId: id, communityId: null, text: person?.displayName};
    },
  },

  post: {
    async find(ctx, user, id) {
      const post = await ctx.db
        .selectFrom('posts')
        .select(['authorId', 'communityId', 'text'])
        .where('id', '=', id)
        .executeTakeFirst();
      if (post) assertCanRead(await findCommunity(ctx, user, post.communityId));
      return post;
    },
    remove: removePost,
  },

  message: {
    async find(ctx, user, id) {
      const {message, plan} = await findMessage(ctx, user, id);
      return {authorId: message.authorId, communityId: plan.communityId, text: message.text};
    },
    remove: (tx, id) => removeMessage(tx, id, {byModerator: true}),
  },

  plan: {
    async find(ctx, user, id) {
      const plan = await findPlan(ctx, user, id);
      assertVisible(plan);
      const text = [plan.title, plan.placeName, plan.description].filter(Boolean).join('\n');
      return {authorId: plan.organizerId, communityId: plan.communityId, text};
    },
    remove: removePlanAsModerator,
  },
};
