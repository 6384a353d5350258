import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {makePlan} from '../../testing/fixtures.js';
import {complaint, queueOf, report, say, stageCommunity, WITH_STAFF} from '../../testing/safety.js';
import {startServer} from '../../testing/server.js';

async function stage(t, fields) {
  const world = await stageCommunity(await startServer(t, WITH_STAFF), fields);
  const {beto, community, plan, write} = world;
  const content = {
    post: await write(beto, 'A post'),
    message: await say(beto, plan, 'A message'),
    plan: await makePlan(beto, community, {description: 'Bring cash'}),
  };
  return {...world, content};
}

const refuse = (user, code, ...about) =>
  user.refused(code, 'POST', '/reports', complaint(...about));

test('a report reaches the queue with a copy of its text, and without its reporter', async t => {
  const {ana, beto, moderator, community, content} = await stage(t);
  for (const [type, target] of Object.entries(content)) {
    await report(ana, type, target, {reason: 'other', note: '  Look at this '});
  }
  await beto.put(`/plans/${content.plan.id}`, {title: 'All innocent', description: ''});

  const queue = await queueOf(moderator, community);
  assert.deepEqual(Object.fromEntries(queue.map(item => [item.targetType, item.text])), {
    post: 'A post',
    message: 'A message',
    plan: 'Fútbol 5\nParque Ñu Guasu\nBring cash',
  });
  for (const {author, reason, note, status, actions, targetGone} of queue) {
    assert.deepEqual([author.id, reason, note, status], [beto.id, 'other', 'Look at this', 'open']);
    assert.deepEqual([actions, targetGone], [['dismiss', 'remove', 'ban'], false]);
  }
  assert.doesNotMatch(JSON.stringify(queue), new RegExp(`${ana.id}|"Ana"`));
});

test('a target is reported once by each person: at the same moment, or after a dismissal', async t => {
  const {ana, owner, moderator, content} = await stage(t);
  const send = () => ana.call('POST', '/reports', complaint('post', content.post));
  const replies = await Promise.all([send(), send()]);
  assert.deepEqual(replies.map(({status}) => status).sort(), [201, 409]);

  const {id} = replies.find(({status}) => status === 201).body;
  await owner.post(`/reports/${id}/resolve`, {action: 'dismiss'});
  await refuse(ana, 'already_reported', 'post', content.post);
  await report(moderator, 'post', content.post);
});

test('nobody reports themselves, their own content, or what does not exist', async t => {
  const {beto, content} = await stage(t);
  for (const [type, target] of Object.entries({...content, user: beto})) {
    await refuse(beto, 'forbidden', type, target);
    await refuse(beto, type === 'plan' ? 'plan_not_found' : 'not_found', type, {id: randomUUID()});
  }
  await refuse(beto, 'not_found', 'message', content.post);
});

test('what was removed cannot be reported', async t => {
  const {ana, owner, moderator, content} = await stage(t);
  for (const [type, target] of Object.entries(content)) {
    const {id} = await report(moderator, type, target);
    await owner.post(`/reports/${id}/resolve`, {action: 'remove'});
    await refuse(ana, 'not_found', type, target);
  }
});

test('having blocked someone does not stop a report about them', async t => {
  const {ana, beto, content} = await stage(t);
  await ana.put(`/me/blocks/${beto.id}`);
  assert.equal((await report(ana, 'message', content.message)).status, 'open');
});

test('a note holds 500 characters, and a reason is one of the four', async t => {
  const {ana, beto} = await stage(t);
  const wrong = {reason: 'boring', note: '🙂'.repeat(501)};
  const {fields} = await refuse(ana, 'invalid_input', 'user', beto, wrong);
  assert.deepEqual(fields, {reason: 'invalid', note: 'too_long'});

  const note = '🙂'.repeat(500);
  assert.equal((await report(ana, 'user', beto, {note})).note, note);
});
