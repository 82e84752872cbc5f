import { randomBytes } from 'node:crypto';
import { addMinutes, MINUTES_PER_DAY, type User } from '@restaurant-finder/domain';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';

import { ApiError } from '../api/api-error';
import type { Database } from '../database/connection';
import { executePrepared } from '../database/prepared-statement';
import type { Dependencies } from '../dependencies';
import { hashSessionToken } from './hashing';

const SESSION_IDLE_DAYS = 90;
/** `last_used_at` is written at most this often, so that most reads need no write. */
const USE_RECORDING_MINUTES = 60;

export const USER_COLUMNS = ['id', 'email', 'displayName', 'phone', 'locale', 'role'] as const;

export interface Session {
  sessionId: string;
  user: User;
}

/** A session that was last used at or before the returned time has ended. */
export function getSessionCutoff(now: Date): Date {
  return addMinutes(now, -SESSION_IDLE_DAYS * MINUTES_PER_DAY);
}

export function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

/** Returns the token of the new session. */
export async function createSession(
  database: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database
    .insertInto('sessions')
    .values({ userId, tokenHash: hashSessionToken(token), createdAt: now, lastUsedAt: now })
    .execute();
  return token;
}

export async function findSession(
  dependencies: Dependencies,
  token: string | undefined,
): Promise<Session | undefined> {
  if (token === undefined) return undefined;
  const now = dependencies.clock.now();
  const [row] = await executePrepared(
    dependencies,
    sql<User & { sessionId: string; lastUsedAt: Date }>`
      select sessions.id as "sessionId", last_used_at as "lastUsedAt",
        users.id, email, display_name as "displayName", phone, locale, role
      from sessions join users on users.id = user_id
      where token_hash = ${hashSessionToken(token)} and last_used_at > ${getSessionCutoff(now)}`,
  );
  if (!row) return undefined;

  const { sessionId, lastUsedAt, ...user } = row;
  if (addMinutes(lastUsedAt, USE_RECORDING_MINUTES) <= now) {
    await dependencies.database
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('id', '=', sessionId)
      .execute();
  }
  return { sessionId, user };
}

export async function requireSession(
  dependencies: Dependencies,
  token: string | undefined,
): Promise<Session> {
  const session = await findSession(dependencies, token);
  if (!session)
    throw new ApiError('UNAUTHORIZED', 'The session token is missing, invalid or expired');
  return session;
}
