import { act, screen, waitFor } from '@testing-library/react-native';

import { buildBookingRequest, server, setTime } from '../support';
import {
  enterText,
  pressButton,
  pressControl,
  renderEnglishApp,
  waitForToast,
} from '../support/interactions';

async function createConfirmedBooking() {
  const parties = await server.createPendingBooking();
  await parties.operator.api.bookings.setStatus({ id: parties.booking.id, status: 'confirmed' });
  return parties;
}

describe('operator', () => {
  test('acceptance 8: a decline needs a reason, which the guest then sees', async () => {
    const { guest, operator, booking } = await server.createPendingBooking();
    const { device } = await renderEnglishApp({ user: operator, path: '/inbox' });

    await pressButton('Decline');
    await pressButton('Send decline');
    expect(await screen.findByText('Please give a reason.')).toBeOnTheScreen();
    expect(await guest.api.bookings.get({ id: booking.id })).toMatchObject({ status: 'pending' });

    await enterText('Reason', 'Kitchen closed');
    await pressButton('Send decline');
    await waitForToast(device, 'Request declined');
    await screen.unmountAsync();
    await renderEnglishApp({ user: guest, path: '/bookings' });
    expect(await screen.findByRole('link', { name: /Declined/ })).toHaveTextContent(
      /Kitchen closed/,
    );
  });

  test('a suggested reason fills the field', async () => {
    const { operator } = await server.createPendingBooking();
    await renderEnglishApp({ user: operator, path: '/inbox' });
    await pressButton('Decline');

    await pressControl('radio', 'Fully booked');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue(
      'Sorry, we are fully booked at that time.',
    );
  });

  test('a confirmed request moves to the Confirmed list', async () => {
    const { operator } = await server.createPendingBooking();
    await renderEnglishApp({ user: operator, path: '/inbox' });

    await pressButton('Confirm');
    await screen.findByText('All caught up');
    await pressControl('tab', 'Confirmed');

    expect(await screen.findByText('19:00 · 4 people')).toBeOnTheScreen();
  });

  test('a new request appears in the open inbox', async () => {
    const { guest, operator, venue } = await server.createBookingParties();
    await renderEnglishApp({ user: operator, path: '/inbox' });
    await screen.findByText('All caught up');

    await guest.api.bookings.create(buildBookingRequest(venue.id));

    expect(await screen.findByText('19:00 · 4 people')).toBeOnTheScreen();
  });

  test('the inbox filters by day', async () => {
    const { guest, operator, venue } = await server.createPendingBooking();
    await guest.api.bookings.create(
      buildBookingRequest(venue.id, { date: '2027-01-14', time: '20:00' }),
    );
    await renderEnglishApp({ user: operator, path: '/inbox' });
    await screen.findByText('19:00 · 4 people');

    await pressControl('checkbox', 'Today');

    expect(await screen.findByText('20:00 · 4 people')).toBeOnTheScreen();
    expect(screen.queryByText('19:00 · 4 people')).not.toBeOnTheScreen();
  });

  test('the inbox filters by venue', async () => {
    const { guest, operator } = await server.createPendingBooking();
    const annex = await server.createVenue({ ownerId: operator.id, name: 'Annex' });
    await guest.api.bookings.create(buildBookingRequest(annex.id, { time: '20:00' }));
    await renderEnglishApp({ user: operator, path: '/inbox' });

    await pressButton('All venues');
    await pressControl('radio', 'Annex');

    expect(await screen.findByText('20:00 · 4 people')).toBeOnTheScreen();
    expect(screen.queryByText('19:00 · 4 people')).not.toBeOnTheScreen();
  });

  test('cancels a confirmed booking with a reason', async () => {
    const { operator, booking } = await createConfirmedBooking();
    await renderEnglishApp({ user: operator, path: `/bookings/${booking.id}` });

    await pressButton('Cancel booking');
    await enterText('Reason', 'Burst pipe');
    await pressButton('Send cancellation');

    expect(await screen.findByText('Cancelled by the venue')).toBeOnTheScreen();
  });
});

describe('guest', () => {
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
    const { guest } = await createConfirmedBooking();
    await setTime('2027-01-20T12:00+01:00');
    await renderEnglishApp({ user: guest, path: '/bookings' });
    await screen.findByText('No upcoming bookings');

    await pressControl('tab', 'Past');

    expect(await screen.findByText('Zur Alten Kelter')).toBeOnTheScreen();
  });

  test('adds a confirmed booking to the calendar', async () => {
    const { guest } = await createConfirmedBooking();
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
    const { guest, booking } = await createConfirmedBooking();
    await renderEnglishApp({ user: guest, path: `/bookings/${booking.id}` });

    await pressButton('Book again');

    expect(await screen.findByLabelText('People')).toHaveDisplayValue('4');
  });
});

describe('notifications', () => {
  test('a change made while offline is unread after reconnecting', async () => {
    const { guest, operator, booking } = await server.createPendingBooking();
    const { setOnline } = await renderEnglishApp({ user: guest });
    await screen.findByText('Zur Alten Kelter');
    setOnline(false);
    await operator.api.bookings.setStatus({ id: booking.id, status: 'confirmed' });

    setOnline(true);

    expect(
      await screen.findByRole('button', { name: 'Notifications, 1 unread' }),
    ).toBeOnTheScreen();
  });

  test('opening one shows its booking and marks it as read', async () => {
    const { guest } = await createConfirmedBooking();
    await renderEnglishApp({ user: guest, path: '/notifications' });

    await pressControl('link', /Booking confirmed/);

    expect(await screen.findByText('Confirmed by the venue')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await guest.api.notifications.list({})).toMatchObject({ unreadCount: 0 }),
    );
  });

  test('a tapped push message opens its booking', async () => {
    const { guest, booking } = await createConfirmedBooking();
    const { device } = await renderEnglishApp({ user: guest });
    await screen.findByText('Zur Alten Kelter');

    act(() => device.push.tapNotification({ bookingId: booking.id }));

    expect(await screen.findByText('Confirmed by the venue')).toBeOnTheScreen();
  });

  test('a push message that starts the app opens its booking', async () => {
    const { guest, booking } = await createConfirmedBooking();

    await renderEnglishApp({
      user: guest,
      prepareDevice: (device) => device.push.tapNotification({ bookingId: booking.id }),
    });

    expect(await screen.findByText('Confirmed by the venue')).toBeOnTheScreen();
  });

  test('an operator is asked for the permission, and the device registers its token', async () => {
    await renderEnglishApp({ user: await server.createOperator() });

    await waitFor(async () =>
      expect(await server.runSql('select 1 from push_tokens')).toHaveLength(1),
    );
  });
});
