import {withdrawEverywhere} from '../communities/withdrawEverywhere.js';
import {removeUploadsOf} from '../uploads/store.js';
import {endSessions} from './sessions.js';
import {lockUser} from './users.js';

/** Foreign keys do the rest: they delete what was only the user's, and unname what stays. */
export async function deleteAccount(tx, userId) {
  const {email} = await lockUser(tx, {id: userId});
  await withdrawEverywhere(tx, userId);
  await endSessions(tx, userId);
  await removeUploadsOf(tx, userId);
  await tx.db.deleteFrom('attempts').where('email', '=', email).execute();
  await tx.db.deleteFrom('outbox').where('recipient', '=', email).execute();
  await tx.db.deleteFrom('users').where('id', '=', userId).execute();
}
