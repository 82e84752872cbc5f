import type { ContractRouterClient } from '@orpc/contract';

import { accountContract, feedbackContract, legalContract } from './account';
import { authContract } from './auth';
import { bookingSettingsContract } from './booking-settings';
import { bookingsContract } from './bookings';
import { favouritesContract } from './favourites';
import { managementContract, venueManagementContract } from './management';
import { mapContract } from './map';
import { moderationContract } from './moderation';
import { notificationsContract } from './notifications';
import { preferredTownsContract } from './preferred-towns';
import { recurringSpecialsContract } from './recurring-specials';
import { corridorContract, routingContract } from './routing';
import { townsContract } from './towns';
import { venuesContract } from './venues';
import { whatsOnContract } from './whats-on';

/** The routes of all operations are relative to this path. */
export const API_PREFIX = '/api';

export const contract = {
  account: accountContract,
  auth: authContract,
  bookings: bookingsContract,
  bookingSettings: bookingSettingsContract,
  favourites: favouritesContract,
  feedback: feedbackContract,
  legal: legalContract,
  notifications: notificationsContract,
  preferredTowns: preferredTownsContract,
  recurringSpecials: recurringSpecialsContract,
  towns: townsContract,
  venues: { ...venuesContract, ...venueManagementContract, ...mapContract, ...corridorContract },
  ...managementContract,
  ...moderationContract,
  ...routingContract,
  ...whatsOnContract,
};

export type ApiClient = ContractRouterClient<typeof contract>;
