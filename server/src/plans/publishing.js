import {randomUUID} from 'node:crypto';
import {changedTerms, planTimeProblems} from '#core/planRules';
import {Refusal} from '#core/refusals';
import {assertMember, lockCommunity} from '../communities/access.js';
import {tellSignedUp} from './announcements.js';
import {asOrganizer} from './asOrganizer.js';
import {readPlan} from './detail.js';
import {announceChange} from './liveChanges.js';
import {REMIND_AHEAD} from './reminders.js';
import {tellOfRepeat} from './repeats.js';
import {fillFreeSeats, seat} from './seating.js';
import {newSlug} from './slug.js';

const DEFAULTS = {description: '', capacity: null, pricePyg: 0};

function checkedTimes({startsAt, endsAt}, now, saved = {}) {
  const times = {
    startsAt: startsAt ? Date.parse(startsAt) : saved.startsAt,
    endsAt: endsAt ? Date.parse(endsAt) : saved.endsAt,
  };
  const problems = planTimeProblems(times, now, saved.startsAt);
  if (problems) throw Refusal.fields(problems);
  return {
    ...times,
    ...(times.startsAt !== saved.startsAt && {remindAt: times.startsAt - REMIND_AHEAD}),
  };
}

const findByClientId = (tx, organizerId, clientId) =>
  tx.db
    .selectFrom('plans')
    .select('id')
    .where(eb => eb.and({organizerId, clientId}))
    .executeTakeFirst();

async function publish(tx, user, {repeatOf, ...fields}) {
  const community = await lockCommunity(tx, user, fields.communityId);
  assertMember(community);
  // Before the times are judged: a retry may arrive after the plan has started.
  const first = fields.clientId && (await findByClientId(tx, user.id, fields.clientId));
  if (first) return first;

  const plan = await tx.db
    .insertInto('plans')
    .values({
      ...DEFAULTS,
      category: community.category,
      ...fields,
      ...checkedTimes(fields, tx.now()),
      id: randomUUID(),
      organizerId: user.id,
      status: 'published',
      shareSlug: newSlug(),
      goingCount: 0,
      createdAt: tx.now(),
    })
    .onConflict(conflict => conflict.columns(['organizerId', 'clientId']).doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!plan) return findByClientId(tx, user.id, fields.clientId);
  await seat(tx, plan, user.id);
  if (repeatOf) await tellOfRepeat(tx, plan, repeatOf);
  announceChange(tx, plan, {isEdited: true});
  return plan;
}

export async function createPlan(ctx, user, fields) {
  const {id} = await ctx.transact(tx => publish(tx, user, fields));
  return readPlan(ctx, user, id);
}

export const editPlan = (ctx, user, planId, fields) =>
  asOrganizer(ctx, user, planId, async (tx, saved) => {
    const edits = {...fields, ...checkedTimes(fields, tx.now(), saved)};
    const plan = {...saved, ...edits};
    if (plan.capacity !== null && plan.capacity < plan.goingCount) {
      throw Refusal.fields({capacity: 'below_going'});
    }
    await tx.db.updateTable('plans').set(edits).where('id', '=', planId).execute();

    const changes = changedTerms(saved, plan);
    if (changes.length) await tellSignedUp(tx, [plan], {type: 'changed', changes}, user.id);
    await fillFreeSeats(tx, [plan]);
    announceChange(tx, plan, {isEdited: true});
  });
