import {lockCommunityRows} from '../communities/locks.js';
import {dropMemberships, setOwner} from '../communities/roster.js';
import {idsOf} from '../db/idsOf.js';
import {withdrawFromPlans} from '../plans/departures.js';
import {lockUser} from '../users/records.js';
import {archiveCommunities} from './archive.js';

export const oldestModerator = eb =>
  eb
    .selectFrom('memberships')
    .select('userId')
    .whereRef('communityId', '=', 'communities.id')
    .where(inner => inner.and({status: 'active', role: 'moderator'}))
    .orderBy('joinedAt')
    .orderBy('userId')
    .limit(1);

async function passOn(tx, communityIds, formerOwnerId) {
  if (!communityIds.length) return;
  const communities = await setOwner(tx, communityIds, oldestModerator);
  const heirless = communities.filter(({ownerId}) => !ownerId);
  await archiveCommunities(tx, idsOf(heirless), formerOwnerId);
}

/**
 * Takes an account that is being deleted or suspended out of every community and plan. Its
 * unfinished plans are cancelled, and each community that it owns goes to the oldest moderator or
 * is archived. Its bans stay.
 */
export async function withdrawEverywhere(tx, userId) {
  await lockUser(tx, {id: userId});
  const joined = tx.db
    .selectFrom('memberships')
    .select('communityId as id')
    .where('userId', '=', userId)
    .where('status', '<>', 'banned');
  const owned = (await lockCommunityRows(tx, joined)).filter(({ownerId}) => ownerId === userId);

  // Read again: a ban may have landed while this waited for a lock.
  await dropMemberships(tx, idsOf(await joined.execute()), userId);
  // Before seats are freed, so that nobody is promoted in a plan that archiving cancels.
  await passOn(tx, idsOf(owned), userId);
  await withdrawFromPlans(tx, userId);
}
