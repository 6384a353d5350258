import {DAY} from '#core/time';
import {dropAttempts} from '../accounts/attempts.js';
import {endSessions} from '../accounts/sessions.js';
import {keepMessagesHidden} from '../blocks/blocking.js';
import {uncountAttendance} from '../plans/departures.js';
import {passCoversOn} from '../uploads/store.js';
import {lockUser} from '../users/records.js';
import {withdrawEverywhere} from './withdrawEverywhere.js';

const OPEN_REPORTS_KEPT_FOR = 30 * DAY;

/** Messages and plans outlive their author, so open reports on those get some time to be judged. */
async function expireReportsAbout({db, now}, authorId) {
  await db
    .deleteFrom('reports')
    .where('authorId', '=', authorId)
    .where(eb => eb.or([eb('status', '<>', 'open'), eb('targetType', 'in', ['user', 'post'])]))
    .execute();
  await db
    .updateTable('reports')
    .set({expiresAt: now() + OPEN_REPORTS_KEPT_FOR})
    .where('authorId', '=', authorId)
    .execute();
}

/** Foreign keys do the rest: they delete what was only the user's, and unname what stays. */
export async function deleteAccount(tx, userId) {
  const {email} = await lockUser(tx, {id: userId});
  await withdrawEverywhere(tx, userId);
  await endSessions(tx, userId);
  await uncountAttendance(tx, userId);
  await passCoversOn(tx, userId);
  await keepMessagesHidden(tx, userId);
  await expireReportsAbout(tx, userId);
  await dropAttempts(tx, {email});
  await tx.db.deleteFrom('outbox').where('recipient', '=', email).execute();
  await tx.db.deleteFrom('users').where('id', '=', userId).execute();
}
