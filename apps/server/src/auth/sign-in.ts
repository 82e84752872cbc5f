import { randomInt, timingSafeEqual } from 'node:crypto';
import { addMinutes, type Locale, SIGN_IN_CODE_LENGTH, type User } from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import { enforceRateLimit } from '../api/rate-limit';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { buildSignInMail } from '../mail/sign-in-mail';
import { publishSocketEvent } from '../socket/socket-events';
import { computeHmac } from './hashing';
import { createSession, type Session, USER_COLUMNS } from './sessions';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;
const CODES_PER_EMAIL = { name: 'auth.requestCode by email', maxRequestsPerHour: 5 };
/** Mobile carriers put many users behind one address. */
const CODES_PER_CLIENT = { name: 'auth.requestCode by client address', maxRequestsPerHour: 60 };

interface CodeRequest {
  email: string;
  locale?: Locale;
}

export function hashEmail(authSecret: string, email: string): Buffer {
  return computeHmac(authSecret, 'email', email);
}

export async function requestCode(
  dependencies: Dependencies,
  { email, locale = 'de' }: CodeRequest,
  clientAddress: string,
): Promise<void> {
  const { database, clock, mailer, authSecret } = dependencies;
  await enforceRateLimit(dependencies, CODES_PER_CLIENT, clientAddress);
  await enforceRateLimit(dependencies, CODES_PER_EMAIL, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const state = {
    codeHash: computeHmac(authSecret, 'code', email, code),
    attemptCount: 0,
    expiresAt: addMinutes(clock.now(), CODE_LIFETIME_MINUTES),
  };
  await database
    .insertInto('signInCodes')
    .values({ emailHash: hashEmail(authSecret, email), ...state })
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(state))
    .execute();

  // Sent directly rather than as a job, so that the code is never stored.
  await mailer
    .send(buildSignInMail(email, code, CODE_LIFETIME_MINUTES, locale))
    .catch((error: Error) => {
      throw new ApiError('SIGN_IN_UNAVAILABLE', error.message);
    });
}

function findOrCreateUser(
  transaction: Database,
  { email, locale }: CodeRequest,
  now: Date,
): Promise<User> {
  return transaction
    .insertInto('users')
    .values({ email, locale, createdAt: now })
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet((user) => ({ locale: locale ?? user.ref('users.locale') })),
    )
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function verifyCode(
  { database, clock, authSecret }: Dependencies,
  request: CodeRequest & { code: string },
): Promise<{ token: string; user: User }> {
  const now = clock.now();
  const emailHash = hashEmail(authSecret, request.email);
  const codeHash = computeHmac(authSecret, 'code', request.email, request.code.replace(/\s/g, ''));

  // Errors are returned, because throwing would roll back the count of the attempt.
  const result = await database.transaction().execute(async (transaction) => {
    const signInCode = await transaction
      .updateTable('signInCodes')
      .set((row) => ({ attemptCount: row('attemptCount', '+', 1) }))
      .where('emailHash', '=', emailHash)
      .where('attemptCount', '<', MAX_ATTEMPTS)
      .where('expiresAt', '>', now)
      .returning(['codeHash', 'attemptCount'])
      .executeTakeFirst();
    if (!signInCode) return new ApiError('CODE_EXPIRED', 'No code is valid for email');
    if (!timingSafeEqual(signInCode.codeHash, codeHash)) {
      return new ApiError('CODE_INCORRECT', 'code is incorrect', {
        remainingAttempts: MAX_ATTEMPTS - signInCode.attemptCount,
      });
    }

    await transaction.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();
    const user = await findOrCreateUser(transaction, request, now);
    return { token: await createSession(transaction, user.id, now), user };
  });
  if (result instanceof Error) throw result;
  return result;
}

export async function signOut(
  { database }: Dependencies,
  { sessionId, user }: Session,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('sessions').where('id', '=', sessionId).execute();
    await publishSocketEvent(transaction, { type: 'session_ended', userId: user.id, sessionId });
  });
}
