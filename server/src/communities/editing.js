import {randomUUID} from 'node:crypto';
import {Refusal} from '#core/refusals';
import {violatesUnique} from '../db/violatesUnique.js';
import {announce, rooms} from '../live/createLive.js';
import {uniqueNameKey} from '../uniqueNameKey.js';
import {attachUploads} from '../uploads/attachUploads.js';
import {assertAdmin, lockCommunity} from './access.js';
import {readCommunity} from './browse.js';
import {lockCaller} from './locks.js';
import {admit, approve} from './roster.js';
import {indexCommunity, searchableName} from './search.js';

const DEFAULTS = {description: '', rules: '', coverUrl: null, visibility: 'public'};

const keysOf = name => ({nameKey: uniqueNameKey(name), searchKey: searchableName(name)});

function refuseTakenName(error) {
  const isTaken = violatesUnique(error, 'nameKey');
  throw isTaken ? new Refusal('name_taken', {fields: {name: 'name_taken'}}) : error;
}

export async function createCommunity(ctx, user, fields) {
  const id = randomUUID();
  await ctx
    .transact(async tx => {
      await lockCaller(tx, user);
      await attachUploads(tx, user, {coverUrl: fields.coverUrl});
      await tx.db
        .insertInto('communities')
        .values({
          ...DEFAULTS,
          ...fields,
          ...keysOf(fields.name),
          id,
          ownerId: user.id,
          memberCount: 0,
          createdAt: tx.now(),
        })
        .execute();
      await indexCommunity(tx, {...fields, id});
      await admit(tx, id, user.id, 'admin');
    })
    .catch(refuseTakenName);
  return readCommunity(ctx, user, id);
}

export const announceCommunity = (tx, communityId) =>
  announce(tx, {
    to: rooms.community(communityId),
    event: 'community:changed',
    payload: {communityId},
  });

/** A plan's card holds its community's name. */
const raisePlanVersions = (tx, communityId) =>
  tx.db
    .updateTable('plans')
    .set(eb => ({version: eb('version', '+', 1)}))
    .where('communityId', '=', communityId)
    .execute();

export async function editCommunity(ctx, user, communityId, changes) {
  await ctx
    .transact(async tx => {
      const community = await lockCommunity(tx, user, communityId);
      assertAdmin(community);
      await attachUploads(tx, user, {coverUrl: changes.coverUrl}, [community.coverUrl]);
      const {name = community.name} = changes;
      const isRenamed = name !== community.name;
      await tx.db
        .updateTable('communities')
        .set({...changes, name, ...(isRenamed && keysOf(name))})
        .where('id', '=', communityId)
        .execute();

      if (changes.name || changes.category) {
        await indexCommunity(tx, {...community, ...changes}, community);
      }
      if (changes.visibility === 'public') await approve(tx, community);
      if (isRenamed) await raisePlanVersions(tx, communityId);
      announceCommunity(tx, communityId);
    })
    .catch(refuseTakenName);
  return readCommunity(ctx, user, communityId);
}
