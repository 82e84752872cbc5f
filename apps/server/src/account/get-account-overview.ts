import type { AccountOverview } from '@restaurant-finder/domain';

import type { Session } from '../auth/sessions';
import { getInboxSummary } from '../bookings/get-inbox-summary';
import { listGuestBookings } from '../bookings/list-bookings';
import type { Dependencies } from '../dependencies';
import { listFavourites } from '../favourites/favourite-operations';
import { countUnread } from '../notifications/notification-operations';
import { listPreferredTowns } from '../preferred-towns/preferred-town-operations';

export async function getAccountOverview(
  dependencies: Dependencies,
  { user, sessionId }: Session,
): Promise<AccountOverview> {
  const { database } = dependencies;
  const [device, unreadCount, inboxSummary, favourites, preferredTowns, upcomingBookings] =
    await Promise.all([
      database
        .selectFrom('pushTokens')
        .select('token')
        .where('sessionId', '=', sessionId)
        .executeTakeFirst(),
      countUnread(database, user.id),
      getInboxSummary(dependencies, user),
      listFavourites(dependencies, user),
      listPreferredTowns(dependencies, user),
      listGuestBookings(dependencies, user, { period: 'upcoming' }),
    ]);
  return {
    user,
    pushToken: device?.token ?? null,
    unreadCount,
    openRequestCount: inboxSummary.openCount,
    favourites,
    preferredTowns,
    upcomingBookings,
  };
}
