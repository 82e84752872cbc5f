import { randomUUID } from 'node:crypto';
import type { ApiClient, User } from '@restaurant-finder/domain';

import { createSession, USER_COLUMNS } from '../../src/auth/sessions';
import type { NewRow } from '../../src/database/tables';
import { createApiClient } from './api-client';
import type { TestServer } from './test-server';

/** The part of a test server that factories need. */
export type FactoryContext = Pick<TestServer, 'url' | 'database' | 'dependencies'>;

export interface TestUser extends User {
  token: string;
  /** A client that is signed in as this user. */
  api: ApiClient;
}

export async function createUser(
  server: FactoryContext,
  values: Partial<NewRow<'users'>> = {},
): Promise<TestUser> {
  const now = server.dependencies.clock.now();
  const user = await server.database
    .insertInto('users')
    .values({ email: `${randomUUID()}@example.org`, createdAt: now, ...values })
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
  const token = await createSession(server.database, user.id, now);
  return { ...user, token, api: createApiClient(server.url, token) };
}

export function createOperator(
  server: FactoryContext,
  values: Partial<NewRow<'users'>> = {},
): Promise<TestUser> {
  return createUser(server, { role: 'operator', ...values });
}
