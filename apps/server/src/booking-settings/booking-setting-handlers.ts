import { signedInApi } from '../api/implementers';
import {
  getBookingSettings,
  setDateBlocked,
  setInstantConfirmation,
} from './booking-setting-operations';

const { bookingSettings } = signedInApi;

export const bookingSettingHandlers = {
  get: bookingSettings.get.handler(({ context, input }) =>
    getBookingSettings(context.dependencies, context.user, input.venueId),
  ),
  setInstantConfirmation: bookingSettings.setInstantConfirmation.handler(({ context, input }) =>
    setInstantConfirmation(context.dependencies, context.user, input),
  ),
  setDateBlocked: bookingSettings.setDateBlocked.handler(({ context, input }) =>
    setDateBlocked(context.dependencies, context.user, input),
  ),
};
