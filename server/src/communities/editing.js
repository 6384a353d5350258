import {randomUUID} from 'node:crypto';
import {Refusal} from '#core/refusals';
import {nameKey} from '#core/text';
import {assertOwnUploads} from '../uploads/assertOwnUploads.js';
import {assertAdmin, lockCommunity} from './access.js';
import {readCommunity} from './browse.js';
import {lockCaller} from './locks.js';
import {admit, approve} from './roster.js';
import {indexCommunity, searchableName} from './search.js';

const DEFAULTS = {description: '', rules: '', coverUrl: null, visibility: 'public'};

const keysOf = name => ({nameKey: nameKey(name), searchKey: searchableName(name)});

// Only the unique index can settle two claims to one name, and an update has no ON CONFLICT.
function refuseTakenName(error) {
  const isTaken = /unique constraint.*nameKey/i.test(error.message);
  throw isTaken ? new Refusal('name_taken', {fields: {name: 'name_taken'}}) : error;
}

export async function createCommunity(ctx, user, fields) {
  const id = randomUUID();
  await ctx
    .transact(async tx => {
      await lockCaller(tx, user);
      await assertOwnUploads(tx, user, {coverUrl: fields.coverUrl});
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

export async function editCommunity(ctx, user, communityId, changes) {
  await ctx
    .transact(async tx => {
      const community = await lockCommunity(tx, user, communityId);
      assertAdmin(community);
      await assertOwnUploads(tx, user, {coverUrl: changes.coverUrl}, [community.coverUrl]);
      await tx.db
        .updateTable('communities')
        .set({...changes, ...keysOf(changes.name ?? community.name)})
        .where('id', '=', communityId)
        .execute();

      if (changes.name || changes.category) {
        await indexCommunity(tx, {...community, ...changes}, community);
      }
      if (changes.visibility === 'public') await approve(tx, community);
    })
    .catch(refuseTakenName);
  return readCommunity(ctx, user, communityId);
}
