import { act, screen, waitFor } from '@testing-library/react-native';

import { server } from '../support';
import { pressButton, pressControl, renderEnglishApp } from '../support/interactions';

test('a change made while offline is unread after reconnecting', async () => {
  const { guest, operator, booking } = await server.createPendingBooking();
  const { setOnline } = await renderEnglishApp({ user: guest });
  await screen.findByText('Zur Alten Kelter');
  setOnline(false);
  await operator.api.bookings.setStatus({ id: booking.id, status: 'confirmed' });

  setOnline(true);

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

test('opening a notification shows its booking', async () => {
  const { guest } = await server.createConfirmedBooking();
  await renderEnglishApp({ user: guest, path: '/notifications' });

  await pressControl('link', /Booking confirmed/);

  expect(await screen.findByText('Confirmed by the venue')).toBeOnTheScreen();
});

test('opening a booking marks its notifications as read', async () => {
  const { guest, booking } = await server.createConfirmedBooking();

  await renderEnglishApp({ user: guest, path: `/bookings/${booking.id}` });

  await waitFor(async () =>
    expect(await guest.api.notifications.list({})).toMatchObject({ unreadCount: 0 }),
  );
});

test('marking all as read clears the badge', async () => {
  const { guest } = await server.createConfirmedBooking();
  await renderEnglishApp({ user: guest });
  await pressButton('Notifications, 1 unread');

  await pressButton('Mark all as read');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

test('a refused push permission offers Settings', async () => {
  const { device } = await renderEnglishApp({
    user: await server.createUser(),
    path: '/notifications',
    prepareDevice({ push }) {
      push.getPermission = async () => ({ status: 'denied', canAskAgain: false });
    },
  });

  await pressButton('Turn on');

  expect(device.links.openSettings).toHaveBeenCalled();
});

test('a tapped push message opens its booking', async () => {
  const { guest, booking } = await server.createConfirmedBooking();
  const { device } = await renderEnglishApp({ user: guest });
  await screen.findByText('Zur Alten Kelter');

  act(() => device.push.tapNotification({ bookingId: booking.id }));

  expect(await screen.findByText('Confirmed by the venue')).toBeOnTheScreen();
});

test('a push message that starts the app opens its booking', async () => {
  const { guest, booking } = await server.createConfirmedBooking();

  await renderEnglishApp({
    user: guest,
    prepareDevice: (device) => device.push.tapNotification({ bookingId: booking.id }),
  });

  expect(await screen.findByText('Confirmed by the venue')).toBeOnTheScreen();
});

test("an operator's device registers its push token", async () => {
  await renderEnglishApp({ user: await server.createOperator() });

  await waitFor(async () =>
    expect(await server.runSql('select 1 from push_tokens')).toHaveLength(1),
  );
});
