import type { Router } from '@orpc/server';
import type { contract } from '@restaurant-finder/domain';

import { accountHandlers, feedbackHandlers, legalHandlers } from '../account/account-handlers';
import { authHandlers } from '../auth/auth-handlers';
import { bookingSettingHandlers } from '../booking-settings/booking-setting-handlers';
import { bookingHandlers } from '../bookings/booking-handlers';
import { favouriteHandlers } from '../favourites/favourite-handlers';
import { managementHandlers, venueManagementHandlers } from '../management/management-handlers';
import { mapHandlers } from '../map/map-handlers';
import { moderationHandlers } from '../moderation/moderation-handlers';
import { notificationHandlers } from '../notifications/notification-handlers';
import { preferredTownHandlers } from '../preferred-towns/preferred-town-handlers';
import { recurringSpecialHandlers } from '../recurring-specials/recurring-special-handlers';
import { corridorHandlers, routingHandlers } from '../routing/routing-handlers';
import { townHandlers } from '../towns/town-handlers';
import { venueHandlers } from '../venues/venue-handlers';
import { whatsOnHandlers } from '../whats-on/whats-on-handlers';
import type { RequestContext } from './implementers';

/** The implementation of the contract, with the same structure. */
export const handlers = {
  account: accountHandlers,
  auth: authHandlers,
  bookings: bookingHandlers,
  bookingSettings: bookingSettingHandlers,
  favourites: favouriteHandlers,
  feedback: feedbackHandlers,
  legal: legalHandlers,
  notifications: notificationHandlers,
  preferredTowns: preferredTownHandlers,
  recurringSpecials: recurringSpecialHandlers,
  towns: townHandlers,
  venues: { ...venueHandlers, ...venueManagementHandlers, ...mapHandlers, ...corridorHandlers },
  ...managementHandlers,
  ...moderationHandlers,
  ...routingHandlers,
  ...whatsOnHandlers,
} satisfies Router<typeof contract, RequestContext>;
