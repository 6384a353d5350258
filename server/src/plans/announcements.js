import {SECOND} from '#core/time';
import {idsOf} from '../db/idsOf.js';
import {isAmong} from '../db/isAmong.js';
import {queueMail} from '../mail/outbox.js';
import {notify} from '../notices/notify.js';
import {SIGNED_UP} from './records.js';

// Time for someone who tapped by mistake to leave again, and so get no email at all.
const SEAT_EMAIL_DELAY = 20 * SECOND;

/** Has the user's calendar entry for each plan brought up to date by email, with no notice. */
export const emailCalendarEntries = (tx, plans, userId, reason) =>
  queueMail(
    tx,
    plans.map(({id}) => ({
      userId,
      kind: 'plan',
      topic: id,
      reasons: [reason],
      delay: SEAT_EMAIL_DELAY,
    })),
  );

/**
 * Tells the user of each `{planId, userId}` about that one of `plans`. `news` is the notice's
 * `type`, and its `changes` if it has any.
 */
export function tell(tx, plans, rsvps, news) {
  const about = new Map(
    plans.map(({id, communityId, title}) => [id, {planId: id, communityId, title}]),
  );
  return notify(
    tx,
    rsvps.map(({planId, userId}) => ({...news, ...about.get(planId), userId})),
  );
}

/** Gives `{planId, userId}` for everyone who is going to or waiting for these plans. */
export const findSignedUp = (tx, plans) =>
  tx.db
    .selectFrom('rsvps')
    .select(['planId', 'userId'])
    .where(isAmong(tx, 'planId', idsOf(plans)))
    .where('state', 'in', SIGNED_UP)
    .execute();

/** Tells everyone who is going or waiting, except whoever caused the news: only their calendar follows. */
export async function tellSignedUp(tx, plans, news, causedById) {
  const rsvps = await findSignedUp(tx, plans);
  const others = rsvps.filter(({userId}) => userId !== causedById);
  await tell(tx, plans, others, news);
  const own = rsvps.filter(({userId}) => userId === causedById).map(({planId}) => ({id: planId}));
  await emailCalendarEntries(tx, own, causedById, 'own_change');
}
