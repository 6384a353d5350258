import {sql} from 'kysely';
import {personOf} from '../accounts/person.js';
import {assertNotBanned, canRead, isMember} from '../communities/access.js';
import {MY_STANDING, myMembershipOf, withMyMembership} from '../communities/records.js';
import {prepare} from '../db/prepare.js';
import {assertFound, assertVisible} from './access.js';
import {cardOf, selectCards, shareUrlOf} from './records.js';

const AVATARS = 7;

const WAITING_COUNT = sql`(
  select count(*) from rsvps as line where line."planId" = plans.id and line.state = 'waitlisted'
)`.as('waitingCount');

/** Gives a query for the plan whose `column` holds `value`. */
const findDetailBy = column =>
  prepare((db, {userId, value}) =>
    selectCards(db, userId)
      .$call(withMyMembership(userId))
      .leftJoin('users', 'users.id', 'plans.organizerId')
      .select(['plans.description', 'plans.shareSlug', 'plans.removedByModerator', WAITING_COUNT])
      .select(['communities.visibility', 'communities.archivedAt', ...MY_STANDING])
      .select(['users.displayName', 'users.photoUrl'])
      .where(column, '=', value),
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

const fullView = async (ctx, row) => ({
  ...cardOf(row, ctx.now()),
  ...linkFieldsOf(ctx, row),
  description: row.description,
  organizer: personOf(row.organizerId, row),
  waitingCount: row.waitingCount,
  attendees: isMember(row) ? await firstGoing(ctx, row.id) : [],
});

function reducedView(ctx, row) {
  const {id, communityId, communityName, title, category, startsAt, endsAt, status} = cardOf(
    row,
    ctx.now(),
  );
  const shown = {id, communityId, communityName, title, category, startsAt, endsAt, status};
  return {...shown, ...linkFieldsOf(ctx, row), myRsvp: null, restricted: true};
}

export async function readPlan(ctx, user, planId) {
  const [row] = await findById(ctx, {userId: user.id, value: planId});
  assertVisible(row);
  return fullView(ctx, row);
}

/** Holding the link earns an outsider of an approval community the reduced view. */
export async function readSharedPlan(ctx, user, slug) {
  const [row] = await findBySlug(ctx, {userId: user.id, value: slug.toLowerCase()});
  assertFound(row);
  assertNotBanned(row);
  return canRead(row) ? fullView(ctx, row) : reducedView(ctx, row);
}
