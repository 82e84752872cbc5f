import type { Database } from '../../apps/server/src/database/connection';
import { DEMO_ACCOUNTS } from './accounts';

/**
 * Maps the id of each demo account to the id of the user with its address. They differ where the
 * address had an account before the first seeding, and a deleted account has no entry.
 */
export type UserIds = Map<string, string>;

const accounts = Object.values(DEMO_ACCOUNTS);

/** An existing account keeps its id and profile, and its role unless that is `guest`. */
export async function seedAccounts(transaction: Database, now: Date): Promise<void> {
  await transaction
    .insertInto('users')
    .values(accounts.map((account) => ({ ...account, createdAt: now })))
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet((user) => ({ role: user.ref('excluded.role') }))
        .where('users.role', '=', 'guest'),
    )
    .execute();
}

export async function loadUserIds(transaction: Database): Promise<UserIds> {
  const userIds: UserIds = new Map();
  for (const { id, email } of accounts) {
    const user = await transaction
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirst();
    if (user) userIds.set(id, user.id);
  }
  return userIds;
}

export function getUserId(userIds: UserIds, accountId: string): string {
  const userId = userIds.get(accountId);
  if (!userId) throw new Error(`The demo account ${accountId} has no user`);
  return userId;
}
