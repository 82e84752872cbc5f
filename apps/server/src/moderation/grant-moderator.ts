import { EmailAddress } from '@restaurant-finder/domain';
import { type } from 'arktype';

import type { Database } from '../database/connection';

/** Creates the account if the address has never signed in. Returns the normalized address. */
export async function grantModerator(
  database: Database,
  address: string,
  now: Date,
): Promise<string> {
  const email = EmailAddress(address);
  if (email instanceof type.errors) throw new Error(`"${address}" is not an email address`);
  await database
    .insertInto('users')
    .values({ email, role: 'moderator', createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ role: 'moderator' }))
    .execute();
  return email;
}
