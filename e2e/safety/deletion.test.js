import assert from 'node:assert/strict';
import {test} from 'node:test';
import {deleteAccount} from '../../server/src/members/deleteAccount.js';
import {makePlan} from '../../server/testing/fixtures.js';
import {say} from '../../server/testing/safety.js';
import {startScene} from './scene.js';

test('a deleted owner leaves unnamed messages, no posts, a free seat and an heir', async t => {
  const {ana, beto, owner, moderator, community, write, ctx, phone} = await startScene(t);
  const plan = await makePlan(ana, community, {capacity: 2}, [owner, beto]);
  await say(owner, plan, 'I bring the ball');
  await write(owner, 'Welcome');
  await ctx.transact(tx => deleteAccount(tx, owner.id));

  const page = await phone({user: beto, path: `/app/plans/${plan.id}/chat`});
  await page.see('I bring the ball');
  await page.see('Deleted user');
  assert.deepEqual((await beto.get(`/communities/${community.id}/posts`)).items, []);
  assert.equal((await beto.get(`/plans/${plan.id}`)).myRsvp.state, 'going');
  assert.equal((await beto.get(`/communities/${community.id}`)).ownerId, moderator.id);
});
