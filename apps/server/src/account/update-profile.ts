import { normalizePhone, type ProfileUpdate, type User } from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import { USER_COLUMNS } from '../auth/sessions';
import type { Dependencies } from '../dependencies';

function parsePhone(text: string | null): string | null {
  if (!text?.trim()) return null;
  const phone = normalizePhone(text);
  if (!phone) throw new ApiError('PHONE_INVALID', 'phone is not a valid phone number');
  return phone;
}

export async function updateProfile(
  { database }: Dependencies,
  user: User,
  { displayName, phone, locale }: ProfileUpdate,
): Promise<User> {
  if (displayName === undefined && phone === undefined && locale === undefined) return user;
  return database
    .updateTable('users')
    .set({ displayName, locale, phone: phone === undefined ? undefined : parsePhone(phone) })
    .where('id', '=', user.id)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow(() => new ApiError('UNAUTHORIZED', `User ${user.id} was deleted`));
}
