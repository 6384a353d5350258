import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY, HOUR, SECOND} from '#core/time';
import {makePlan, planBody} from '../../testing/fixtures.js';
import {noticeTypesOf, stageGame} from '../../testing/game.js';
import {sendDueReminders} from './reminders.js';

async function stage(t, fields) {
  const game = await stageGame(t, fields);
  /** Two runs at once stand for two servers. */
  function lookAt(beforeStart) {
    game.clock.set(Date.parse(game.plan.startsAt) - beforeStart);
    return Promise.all([sendDueReminders(game.ctx), sendDueReminders(game.ctx)]);
  }
  return {...game, lookAt};
}

test('those going are reminded once, 3 hours ahead, unless they joined after that', async t => {
  const {clock, beto, cami, dani, plan, join, lookAt, newSubjects} = await stage(t, {capacity: 3});
  await join(beto);
  await newSubjects(beto);
  await lookAt(3 * HOUR + SECOND);
  assert.deepEqual(await noticeTypesOf(beto), []);

  clock.set(Date.parse(plan.startsAt) - 3 * HOUR + SECOND);
  await join(cami);
  await join(dani);
  await lookAt(3 * HOUR - 2 * SECOND);
  await lookAt(HOUR);
  assert.deepEqual(await Promise.all([beto, cami, dani].map(noticeTypesOf)), [
    ['reminder'],
    [],
    [],
  ]);
  assert.deepEqual(await newSubjects(beto), ['Starting soon: Fútbol 5']);
});

test('a plan that moves reminds again, and a cancelled or started one never', async t => {
  const {ana, beto, plan, path, community, join, lookAt} = await stage(t);
  const moveBy = days =>
    ana.put(path, planBody(community, Date.parse(plan.startsAt) + (days - 1) * DAY));
  await join(beto);
  await lookAt(3 * HOUR);
  await moveBy(1);
  await lookAt(3 * HOUR - DAY);
  await makePlan(ana, community, {}, [beto]);
  await moveBy(2);
  await ana.post(`${path}/cancel`);
  await lookAt(HOUR - 2 * DAY);
  assert.deepEqual(await noticeTypesOf(beto), [
    'reminder',
    'changed',
    'reminder',
    'changed',
    'cancelled',
  ]);
});
