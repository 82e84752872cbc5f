import { publicApi, signedInApi } from '../api/implementers';
import { toSinglePage } from '../api/paging';
import { createBooking } from './create-booking';
import { getBooking } from './get-booking';
import { getInboxSummary } from './get-inbox-summary';
import { listGuestBookings, listInbox } from './list-bookings';
import { listSlots } from './list-slots';
import { setBookingStatus } from './set-booking-status';

const { bookings } = signedInApi;

export const bookingHandlers = {
  create: bookings.create.handler(({ context, input }) =>
    createBooking(context.dependencies, context.user, input),
  ),
  get: bookings.get.handler(({ context, input }) =>
    getBooking(context.dependencies, context.user, input.id),
  ),
  setStatus: bookings.setStatus.handler(({ context, input }) =>
    setBookingStatus(context.dependencies, context.user, input),
  ),
  listForCurrentUser: bookings.listForCurrentUser.handler(({ context, input }) =>
    listGuestBookings(context.dependencies, context.user, input),
  ),
  listInbox: bookings.listInbox.handler(({ context, input }) =>
    listInbox(context.dependencies, context.user, input),
  ),
  getInboxSummary: bookings.getInboxSummary.handler(({ context }) =>
    getInboxSummary(context.dependencies, context.user),
  ),
  listSlots: publicApi.bookings.listSlots.handler(async ({ context, input }) =>
    toSinglePage(await listSlots(context.dependencies, input)),
  ),
};
