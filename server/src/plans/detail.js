import {sql} from 'kysely';
import {cleanSlug} from '#core/text';
import {assertNotBanned, canRead, isMember} from '../communities/access.js';
import {MY_MEMBERSHIP, myMembershipOf, withMyMembership} from '../communities/records.js';
import {prepare} from '../db/prepare.js';
import {personOf} from '../users/records.js';
import {assertFound, assertVisible} from './access.js';
import {cardColumn, cardOf} from './card.js';
import {PLAN_COLUMNS, selectPlans, shareUrlOf} from './records.js';
import {HEADING} from './replies.js';
import {timeZoneAt, utcOffsetMinutes} from './timeZones.js';

export const AVATARS = 7;

const WAITING_COUNT = sql`(
  select count(*) from rsvps as line where line."planId" = plans.id and line.state = 'waitlisted'
)`.as('waitingCount');

export const selectDetails = (db, userId) =>
  selectPlans(db, userId)
    .select(PLAN_COLUMNS.map(column => `plans.${column}`))
    .select(['communities.name as communityName', 'rsvps.state as myState'])
    .$call(withMyMembership(userId))
    .leftJoin('users', 'users.id', 'plans.organizerId')
    .select(['plans.description', 'plans.shareSlug', 'plans.removedByModerator', WAITING_COUNT])
    .select(['communities.visibility', 'communities.archivedAt', ...MY_MEMBERSHIP])
    .select(['users.displayName', 'users.photoUrl']);

const findDetailBy = column =>
  prepare((db, {userId, value, now}, engine) =>
    selectDetails(db, userId).select(cardColumn(engine, now)).where(column, '=', value),
  );

const findById = findDetailBy('plans.id');
const findBySlug = findDetailBy('plans.shareSlug');

const findFirstGoing = prepare((db, {planId}) =>
  db
    .selectFrom('rsvps')
    .innerJoin('users', 'users.id', 'rsvps.userId')
    .select(['userId', 'displayName', 'photoUrl'])
    .where(eb => eb.and({planId, state: 'going'}))
    .orderBy('ticket')
    .limit(sql.lit(AVATARS)),
);

const firstGoing = async (ctx, planId) =>
  (await findFirstGoing(ctx, {planId})).map(person => personOf(person.userId, person));

/** What the full view and the reduced one both add to their part of the card. */
const linkFieldsOf = (ctx, row) => ({
  shareSlug: row.shareSlug,
  shareUrl: shareUrlOf(ctx.settings, row),
  removedByModerator: Boolean(row.removedByModerator),
  community: {
    id: row.communityId,
    name: row.communityName,
    visibility: row.visibility,
    myMembership: myMembershipOf(row),
  },
});

/** The whole plan, apart from who is going. */
export function detailsOf(ctx, row) {
  const timeZone = timeZoneAt(row);
  return {
    ...cardOf(row),
    ...linkFieldsOf(ctx, row),
    description: row.description,
    timeZone,
    utcOffsetMinutes: utcOffsetMinutes(timeZone, row.startsAt),
    organizer: personOf(row.organizerId, row),
    waitingCount: row.waitingCount,
  };
}

const fullView = async (ctx, row) => ({
  ...detailsOf(ctx, row),
  attendees: isMember(row) ? await firstGoing(ctx, row.id) : [],
});

function reducedView(ctx, row) {
  const card = cardOf(row);
  const heading = Object.fromEntries(Object.keys(HEADING).map(name => [name, card[name]]));
  return {...heading, ...linkFieldsOf(ctx, row), myRsvp: null, restricted: true};
}

export async function readPlan(ctx, user, planId) {
  const [row] = await findById(ctx, {userId: user.id, now: ctx.now(), value: planId});
  assertVisible(row);
  return fullView(ctx, row);
}

/** Holding the link earns an outsider of an approval community the reduced view. */
export async function readSharedPlan(ctx, user, slug) {
  const [row] = await findBySlug(ctx, {userId: user.id, now: ctx.now(), value: cleanSlug(slug)});
  assertFound(row);
  assertNotBanned(row);
  return canRead(row) ? fullView(ctx, row) : reducedView(ctx, row);
}
