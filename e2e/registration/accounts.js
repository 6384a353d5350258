import {hashPassword} from '../../server/src/accounts/passwords.js';
import {ANA, PASSWORD} from '../../server/testing/registration.js';
import {startWorld} from '../support/world.js';

/** A member who can sign in with `PASSWORD`. */
export const withPassword = async (world, name = 'Ana', email = ANA) =>
  world.signUp(name, {email, passwordHash: await hashPassword(PASSWORD)});

export const rowsOf = ({ctx}, table) => ctx.db.selectFrom(table).selectAll().execute();

/** A member who has only ever signed in by code. */
export const codeOnly = world => world.signUp('Ana', {email: ANA});

/** A browser on the Profile tab of the member that `makeUser(world)` gives. */
export async function openProfile(t, makeUser = withPassword, env = {}) {
  const world = await startWorld(t, {env});
  const user = await makeUser(world);
  const page = await world.phone({user, path: '/app/profile'});
  return {world, user, page};
}
