import {lockUser} from '../accounts/users.js';
import {releaseAllPlaces} from '../plans/departures.js';
import {archiveCommunity} from './archive.js';
import {lockCommunityRow} from './locks.js';
import {dropMembership, setRole} from './roster.js';

const selectMemberships = (tx, userId) =>
  tx.db
    .selectFrom('memberships')
    .select('communityId')
    .where('userId', '=', userId)
    .where('status', '<>', 'banned')
    .orderBy('communityId');

async function passOn(tx, community) {
  const heir = await tx.db
    .selectFrom('memberships')
    .select('userId')
    .where(eb => eb.and({communityId: community.id, status: 'active', role: 'moderator'}))
    .orderBy('joinedAt')
    .orderBy('userId')
    .limit(1)
    .executeTakeFirst();
  if (heir) await setRole(tx, community.id, heir.userId, 'admin');
  else await archiveCommunity(tx, community);
}

/**
 * Takes an account that is being deleted or suspended out of every community and plan. Its
 * unfinished plans are cancelled, and each community that it owns goes to the oldest moderator or
 * is archived. Its bans stay.
 */
export async function withdrawEverywhere(tx, userId) {
  await lockUser(tx, {id: userId});
  const owned = [];
  for (const {communityId} of await selectMemberships(tx, userId).execute()) {
    const community = await lockCommunityRow(tx, communityId);
    if (community.ownerId === userId) owned.push(community);
  }

  // Read again: a ban may have landed while this waited for a lock.
  for (const {communityId} of await selectMemberships(tx, userId).execute()) {
    await dropMembership(tx, communityId, userId);
  }
  // Before places are freed, so that nobody is promoted in a plan that archiving cancels.
  for (const community of owned) await passOn(tx, community);
  await releaseAllPlaces(tx, userId);
}
