import { screen, waitFor } from '@testing-library/react-native';

import { buildWeeklyHours, server } from '../support';
import {
  completeSignIn,
  enterText,
  pressButton,
  pressControl,
  renderEnglishApp,
  waitForToast,
} from '../support/interactions';

const PROFILE = { displayName: 'Erika Mustermann', phone: '+49 171 3920012' };

async function openForm(type, venueValues = {}) {
  const operator = await server.createOperator({ locale: 'en' });
  const guest = await server.createUser(PROFILE);
  const venue = await server.createVenue({ ownerId: operator.id, ...venueValues });
  const app = await renderEnglishApp({
    user: guest,
    path: `/venues/${venue.id}/book?type=${type}`,
  });
  return { ...app, operator, guest, venue };
}

async function selectTomorrowAtSeven() {
  await pressControl('radio', /15 January/);
  await pressControl('radio', /^19:00/);
}

async function submitAndListBookings(guest) {
  await pressButton('Send request');
  await screen.findByText('Pending');
  return (await guest.api.bookings.listForCurrentUser({})).items;
}

describe('table', () => {
  test('acceptance 7: a request is pending for the guest and reaches the operator', async () => {
    const { guest, operator, venue } = await server.createBookingParties();
    await guest.api.account.update(PROFILE);
    await operator.api.notifications.registerPushToken({
      token: 'ExponentPushToken[operator]',
      platform: 'ios',
    });
    await renderEnglishApp({ user: { ...guest, ...PROFILE }, path: `/venues/${venue.id}` });

    await pressButton('Request a table');
    await pressButton('Increase People');
    await pressButton('Increase People');
    await selectTomorrowAtSeven();
    await pressButton('Send request');

    expect(await screen.findByRole('link', { name: /Pending/ })).toHaveTextContent(
      /Tomorrow, 19:00 · 4 people/,
    );
    await server.runJobs();
    expect(await server.listPushMessages()).toMatchObject([{ to: 'ExponentPushToken[operator]' }]);
    await screen.unmountAsync();
    await renderEnglishApp({ user: operator, path: '/inbox' });
    expect(await screen.findByText('19:00 · 4 people')).toBeOnTheScreen();
  });

  test('asks for a time when none is selected', async () => {
    await openForm('table');

    await pressButton('Send request');

    expect(await screen.findByText('Please choose a time.')).toBeOnTheScreen();
  });

  test('disables a closing day', async () => {
    await openForm('table', {
      schedule: { weekly: buildWeeklyHours('17:00', '22:00', [1, 2, 3, 4, 5, 6]) },
    });

    expect(await screen.findByRole('radio', { name: /Monday,? 18 January/ })).toBeDisabled();
  });

  test('books a date from the calendar', async () => {
    const { guest } = await openForm('table');

    await pressButton('Calendar');
    await pressButton('Next month');
    await pressButton(/ 20 February/);
    await pressControl('radio', '12:00');

    expect(await submitAndListBookings(guest)).toMatchObject([
      { date: '2027-02-20', time: '12:00' },
    ]);
  });

  test('offers the hours after midnight on the next date', async () => {
    const { guest } = await openForm('table', {
      schedule: { weekly: buildWeeklyHours('22:00', '04:00', [4]) },
    });

    await pressControl('radio', /Saturday,? 16 January/);
    await pressControl('radio', '01:00');

    expect(await submitAndListBookings(guest)).toMatchObject([
      { startsAt: '2027-01-16T00:00:00.000Z' },
    ]);
  });

  test('fills the contact data from the profile', async () => {
    await openForm('table');

    await pressButton(/^Contact/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue(PROFILE.displayName);
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(PROFILE.phone);
  });

  test('confirms an instant time at once', async () => {
    await openForm('table', {
      instantConfirmation: {
        seatCount: 10,
        durationMinutes: 120,
        maxPartySize: 6,
        leadMinutes: 60,
      },
    });
    await selectTomorrowAtSeven();

    await pressButton('Book now');

    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  });

  test('asks for the notification permission after the request', async () => {
    const { device, guest } = await openForm('table');
    await selectTomorrowAtSeven();
    expect(await device.push.getPermission()).toMatchObject({ status: 'undetermined' });

    await submitAndListBookings(guest);

    await waitFor(async () =>
      expect(await server.runSql('select 1 from push_tokens')).toHaveLength(1),
    );
  });
});

describe('failure', () => {
  test('shows the reason and a retry button, and keeps the values', async () => {
    const { device } = await openForm('table');
    await selectTomorrowAtSeven();
    device.network.addFault(/POST \/api\/bookings/, 'network_error');

    await pressButton('Send request');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
    expect(screen.getByText('We can’t reach the server.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '19:00' })).toBeChecked();
  });

  test('a retry after a lost response books once', async () => {
    const { device, guest } = await openForm('table');
    await selectTomorrowAtSeven();
    const removeFault = device.network.addFault(/POST \/api\/bookings/, 'lost_response');
    await pressButton('Send request');
    await screen.findByRole('button', { name: 'Try again' });
    removeFault();

    await pressButton('Try again');

    await waitForToast(device, 'Request sent');
    expect((await guest.api.bookings.listForCurrentUser({})).items).toHaveLength(1);
  });

  test('keeps the values when the session has ended', async () => {
    const { guest } = await openForm('table');
    await selectTomorrowAtSeven();
    await guest.api.auth.signOut();

    await pressButton('Send request');

    await screen.findByText(/Please sign in again|Email address/);
    expect(screen.getByRole('radio', { name: '19:00', includeHiddenElements: true })).toBeChecked();
  });

  test('keeps the form when the guest does not confirm discarding it', async () => {
    const { device } = await openForm('table');
    await selectTomorrowAtSeven();
    device.alert.confirm.mockResolvedValue(false);

    await pressButton('Close');

    await waitFor(() => expect(device.alert.confirm).toHaveBeenCalled());
    expect(screen.getByRole('radio', { name: '19:00' })).toBeChecked();
  });
});

describe('signed out', () => {
  beforeEach(async () => {
    const { venue } = await server.createBookingParties();
    await renderEnglishApp({ path: `/venues/${venue.id}/book?type=table` });
    await selectTomorrowAtSeven();
    await enterText('Name', 'Max Mustermann');
  });

  test('submitting leads through sign-in and back to the filled form', async () => {
    await enterText('Phone number', '0171 / 39 200-12');
    await pressButton('Send request');

    await completeSignIn('new@example.org');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Max Mustermann');
    expect(screen.getByRole('radio', { name: '19:00' })).toBeChecked();
  });

  test('refuses a phone number without an area code', async () => {
    await enterText('Phone number', '12');

    await pressButton('Send request');

    expect(await screen.findByText(/phone number with its area or country code/)).toBeOnTheScreen();
  });
});

describe('other types', () => {
  test('acceptance 9: a check-out on the check-in day shows an error and is not sent', async () => {
    const { device } = await openForm('lodging');

    await pressButton(/ 22 January/);
    await pressButton(/ 22 January/);
    expect(await screen.findByText('Check-out must be after check-in.')).toBeOnTheScreen();
    await pressButton('Send request');

    await waitFor(() => expect(device.haptics.play).toHaveBeenCalledWith('error'));
    expect(device.network.requests).not.toContain('POST /api/bookings');
  });

  test('requests lodging for a range of dates', async () => {
    const { guest } = await openForm('lodging');

    await pressButton(/ 22 January/);
    await pressButton(/ 24 January/);
    await pressButton('Increase Rooms');

    expect(await submitAndListBookings(guest)).toMatchObject([
      { type: 'lodging', date: '2027-01-22', endDate: '2027-01-24', rooms: 2 },
    ]);
  });

  test('asks for the check-out after the check-in', async () => {
    await openForm('lodging');

    await pressButton(/ 22 January/);

    expect(await screen.findByText('Choose check-out')).toBeOnTheScreen();
  });

  test('requests catering with a typed head count and a note', async () => {
    const { guest } = await openForm('catering');

    await pressButton(/ 23 January/);
    await enterText('Guests', '120');
    await enterText('Message', 'Wedding buffet');

    expect(await submitAndListBookings(guest)).toMatchObject([
      { type: 'catering', partySize: 120, note: 'Wedding buffet' },
    ]);
  });

  test('requests an event room until after midnight', async () => {
    const { guest } = await openForm('event_room');

    await pressButton(/ 23 January/);
    await enterText('End', '02:00');

    expect(await submitAndListBookings(guest)).toMatchObject([
      { endsAt: '2027-01-24T01:00:00.000Z' },
    ]);
  });

  test('says that an end time before the start is on the next day', async () => {
    await openForm('event_room');

    await enterText('End', '02:00');

    expect(await screen.findByText('Ends the next day.')).toBeOnTheScreen();
  });
});
