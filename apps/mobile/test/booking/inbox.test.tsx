import { screen } from '@testing-library/react-native';

import { buildBookingRequest, server } from '../support';
import {
  enterText,
  pressButton,
  pressControl,
  renderEnglishApp,
  waitForToast,
} from '../support/interactions';

test('acceptance 8: a decline needs a reason, which the guest then sees', async () => {
  const { guest, operator, booking } = await server.createPendingBooking();
  const { device } = await renderEnglishApp({ user: operator, path: '/inbox' });

  await pressButton('Decline');
  await pressButton('Decline request');
  expect(await screen.findByText('Please give a reason.')).toBeOnTheScreen();
  expect(await guest.api.bookings.get({ id: booking.id })).toMatchObject({ status: 'pending' });

  await enterText('Reason', 'Kitchen closed');
  await pressButton('Decline request');
  await waitForToast(device, 'Request declined');
  await screen.unmountAsync();
  await renderEnglishApp({ user: guest, path: '/bookings' });
  expect(await screen.findByRole('link', { name: /Declined/ })).toHaveTextContent(/Kitchen closed/);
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
  const { operator, booking } = await server.createConfirmedBooking();
  await renderEnglishApp({ user: operator, path: `/bookings/${booking.id}` });

  await pressButton('Cancel booking');
  await enterText('Reason', 'Burst pipe');
  await pressButton('Send cancellation');

  expect(await screen.findByText('Cancelled by the venue')).toBeOnTheScreen();
});

test('the Bookings tab counts a new request', async () => {
  const { guest, operator, venue } = await server.createBookingParties();
  await renderEnglishApp({ user: operator });
  await screen.findByText('Zur Alten Kelter');

  await guest.api.bookings.create(buildBookingRequest(venue.id));

  expect(await screen.findByLabelText('Bookings, 1 open request')).toBeOnTheScreen();
});

test('a link with a malformed date opens the unfiltered inbox', async () => {
  const { operator } = await server.createPendingBooking();

  await renderEnglishApp({ user: operator, path: '/inbox?date=tomorrow' });

  expect(await screen.findByText('19:00 · 4 people')).toBeOnTheScreen();
});
