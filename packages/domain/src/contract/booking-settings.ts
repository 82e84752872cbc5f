import { oc } from '@orpc/contract';
import { type } from 'arktype';

import { BookingSettings, InstantConfirmation } from '../schemas/booking-settings';
import { ManagedVenue } from '../schemas/managed-venue';
import { CalendarDate, Id } from '../schemas/primitives';
import { VenueEdit } from './management';

export const bookingSettingsContract = {
  get: oc
    .route({ method: 'GET', path: '/venues/{venueId}/booking-settings' })
    .input(type({ venueId: Id }))
    .output(BookingSettings),
  setInstantConfirmation: oc
    .route({ method: 'PUT', path: '/venues/{venueId}/instant-confirmation' })
    .input(VenueEdit.merge({ instantConfirmation: InstantConfirmation.or('null') }))
    .output(ManagedVenue),
  setDateBlocked: oc
    .route({ method: 'PUT', path: '/venues/{venueId}/blocked-dates/{date}' })
    .input(type({ venueId: Id, date: CalendarDate, isBlocked: 'boolean' }))
    .output(BookingSettings),
};
