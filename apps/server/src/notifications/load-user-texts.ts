import type { Database } from '../database/connection';
import { NOTIFICATION_TEXTS, type NotificationTexts } from './texts';

/** Returns the texts in the user's language, or in German for a deleted user. */
export async function loadUserTexts(
  database: Database,
  userId: string | null,
): Promise<NotificationTexts> {
  const user = await database
    .selectFrom('users')
    .select('locale')
    .where('id', '=', userId)
    .executeTakeFirst();
  return NOTIFICATION_TEXTS[user?.locale ?? 'de'];
}
