export function setStatus(user, booking, status, reason?) {
  return user.api.bookings.setStatus({ id: booking.id, status, reason });
}
