import { screen, waitFor } from '@testing-library/react-native';

import { server, setTime } from '../support';
import {
  completeSignIn,
  pressButton,
  pressControl,
  renderEnglishApp,
} from '../support/interactions';

test('sees a confirmation without reloading', async () => {
  const { guest, operator, booking } = await server.createPendingBooking();
  await renderEnglishApp({ user: guest, path: '/bookings' });
  await screen.findByText('Pending');

  await operator.api.bookings.setStatus({ id: booking.id, status: 'confirmed' });

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});

test('cancels from the booking', async () => {
  const { guest } = await server.createPendingBooking();
  await renderEnglishApp({ user: guest, path: '/bookings' });
  await pressControl('link', /Zur Alten Kelter/);

  await pressButton('Cancel booking');

  expect(await screen.findByText('Cancelled by the guest')).toBeOnTheScreen();
});

test('an unanswered request shows as expired from its start', async () => {
  const { guest, booking } = await server.createPendingBooking();
  await renderEnglishApp({ user: guest, path: `/bookings/${booking.id}` });
  await screen.findByText('Pending');

  await setTime('2027-01-15T19:00+01:00');

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel booking' })).not.toBeOnTheScreen();
});

test('finds an ended booking under Past', async () => {
  const { guest } = await server.createConfirmedBooking();
  await setTime('2027-01-20T12:00+01:00');
  await renderEnglishApp({ user: guest, path: '/bookings' });
  await screen.findByText('No upcoming bookings');

  await pressControl('tab', 'Past');

  expect(await screen.findByText('Zur Alten Kelter')).toBeOnTheScreen();
});

test('adds a confirmed booking to the calendar', async () => {
  const { guest } = await server.createConfirmedBooking();
  const { device } = await renderEnglishApp({ user: guest, path: '/bookings' });

  await pressButton('Calendar');

  expect(device.calendar.addEvent).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'Table · Zur Alten Kelter',
      startsAt: new Date('2027-01-15T18:00Z'),
    }),
  );
});

test('"Book again" opens the form with the same party', async () => {
  const { guest, booking } = await server.createConfirmedBooking();
  await renderEnglishApp({ user: guest, path: `/bookings/${booking.id}` });

  await pressButton('Book again');

  expect(await screen.findByLabelText('People')).toHaveDisplayValue('4');
});

test('a link to a booking leads through sign-in to the booking', async () => {
  const { guest, booking } = await server.createConfirmedBooking();
  await renderEnglishApp({ path: `/bookings/${booking.id}` });
  await pressButton('Sign in');

  await completeSignIn(guest.email);

  expect(await screen.findByText('Confirmed by the venue')).toBeOnTheScreen();
});

test('Back leads from a linked booking into the app', async () => {
  const { guest, booking } = await server.createConfirmedBooking();
  await renderEnglishApp({ user: guest, path: `/bookings/${booking.id}` });

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Near me' })).toBeOnTheScreen();
});

test('a refused calendar permission offers Settings', async () => {
  const { guest } = await server.createConfirmedBooking();
  const { device } = await renderEnglishApp({ user: guest, path: '/bookings' });
  device.calendar.addEvent.mockResolvedValue('permission_denied');

  await pressButton('Calendar');

  await waitFor(() => expect(device.links.openSettings).toHaveBeenCalled());
});

test.each(['guest', 'operator'])(
  'the %s sees the dates of a stay across the clock change on a phone in Los Angeles',
  async (party) => {
    const parties = await server.createPendingBooking({
      type: 'lodging',
      date: '2027-03-27',
      endDate: '2027-03-29',
      time: null,
      rooms: 1,
    });
    expect(new Date(parties.booking.startsAt).getTimezoneOffset()).toBe(7 * 60);

    await renderEnglishApp({ user: parties[party], path: `/bookings/${parties.booking.id}` });

    expect(await screen.findByText(/27 March 2027/)).toBeOnTheScreen();
    expect(screen.getByText(/29 March 2027/)).toBeOnTheScreen();
    expect(screen.getByText(/^2 nights/)).toBeOnTheScreen();
  },
);

test('a confirmed booking can be cancelled before its start', async () => {
  const { guest, booking } = await server.createConfirmedBooking();
  await renderEnglishApp({ user: guest, path: `/bookings/${booking.id}` });

  await pressButton('Cancel booking');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});
