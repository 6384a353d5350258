// The one email that a person can have waiting about a plan. It is written as it is sent, so however
// much has happened since it was queued, it says how things stand.
import {seatsLeft} from '#core/planRules';
import {isMember} from '../communities/access.js';
import {prepare} from '../db/prepare.js';
import {isOpen} from './access.js';
import {calendarEntry} from './calendarEntry.js';
import {selectDetails} from './detail.js';
import {wordPlanEmail} from './emailWording.js';
import {SIGNED_UP} from './records.js';
import {REMIND_AHEAD} from './reminders.js';

const findState = prepare((db, {userId, planId}) =>
  selectDetails(db, userId).select('rsvps.hasCalendarEntry').where('plans.id', '=', planId),
);

const noteCalendarEntry = prepare((db, {userId, planId, hasCalendarEntry}) =>
  db
    .updateTable('rsvps')
    .set({hasCalendarEntry})
    .where(eb => eb.and({userId, planId})),
);

const ALWAYS_SENT = ['cancelled', 'removed', 'promoted', 'changed'];
const BRINGS_THE_ENTRY = ['seated', 'promoted', 'changed', 'own_change'];

/** The most important news that is still true, and what to do with the calendar entry. */
function chooseNews(plan, reasons, now) {
  const {myState, hasCalendarEntry} = plan;
  const isSignedUp = SIGNED_UP.includes(myState);
  const isOn = isOpen(plan, now);
  const isGoing = isOn && myState === 'going';
  const isStillTrue = {
    cancelled: true,
    removed: !isSignedUp,
    promoted: isGoing,
    changed: isOn && isSignedUp,
    seated: isGoing,
    left: isOn && seatsLeft(plan) > 0,
    reminder: isGoing && plan.startsAt > now && plan.startsAt - now <= REMIND_AHEAD,
    repeated: isOn && !isSignedUp && isMember(plan),
    own_change: isGoing && hasCalendarEntry,
  };
  const news = Object.keys(isStillTrue).filter(
    reason => reasons.has(reason) && isStillTrue[reason],
  );
  const isWithdrawn = hasCalendarEntry && (myState !== 'going' || plan.status === 'cancelled');
  const hasNewEntry = isGoing && news.some(reason => BRINGS_THE_ENTRY.includes(reason));
  return {
    news: news[0] ?? (isWithdrawn && 'withdrawn'),
    method: (isWithdrawn && 'CANCEL') || (hasNewEntry && 'REQUEST'),
  };
}

export async function planEmail(ctx, {userId, topic: planId, reasons, language, recipient}) {
  const now = ctx.now();
  const [row] = await findState(ctx, {userId, planId});
  // A moderator's removal empties the title.
  const plan = {...row, title: row.title || row.communityName};
  const {news, method} = chooseNews(plan, reasons, now);
  if (!news) return null;

  return {
    ...wordPlanEmail(ctx.settings, plan, {news, reasons, language, userId}),
    isOptional: !ALWAYS_SENT.includes(news),
    ...(method && {
      calendarEntry: calendarEntry(ctx.settings, plan, {method, recipient, now}),
      onSent: () =>
        noteCalendarEntry(ctx, {userId, planId, hasCalendarEntry: Number(method === 'REQUEST')}),
    }),
  };
}
