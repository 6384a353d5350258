import {hashPassword} from '../../server/src/accounts/passwords.js';
import {ANA, PASSWORD} from '../../server/testing/registration.js';

/** A member who can sign in with `PASSWORD`. */
export const withPassword = async (world, name = 'Ana', email = ANA) =>
  world.signUp(name, {email, passwordHash: await hashPassword(PASSWORD)});

export const rowsOf = ({ctx}, table) => ctx.db.selectFrom(table).selectAll().execute();
