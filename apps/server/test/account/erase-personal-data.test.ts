import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { buildBookingRequest, createPendingBooking, createUser, HEIDELBERG } from '../support';
import { dumpDatabase } from '../support/inspection';

const server = await setUpServer();

async function expectErased(user, personalData) {
  const values = [user.id, user.email, ...personalData];
  const dumpBefore = await dumpDatabase(server.database);
  await user.api.account.delete();
  const dumpAfter = await dumpDatabase(server.database);

  expect(values.filter((value) => dumpBefore.includes(value))).toEqual(values);
  expect(values.filter((value) => dumpAfter.includes(value))).toEqual([]);
}

test("leaves none of a guest's personal data in any table", async () => {
  const { guest, operator, venue, booking } = await createPendingBooking(server, {
    note: 'Nussallergie',
  });
  await guest.api.bookings.create(buildBookingRequest(venue.id));
  await operator.api.bookings.setStatus({
    id: booking.id,
    status: 'declined',
    reason: 'Leider voll, Frau Mustermann',
  });
  await guest.api.favourites.add({ venueId: venue.id });
  await guest.api.feedback.create({ text: 'Meine Rückmeldung', appVersion: '1.0.0' });
  await guest.api.notifications.registerPushToken({
    token: 'ExponentPushToken[erika]',
    platform: 'ios',
  });
  await guest.api.preferredTowns.add({
    town: {
      ...HEIDELBERG,
      id: 'wohnort',
      name: 'Wohnort',
      state: 'Hessen',
      district: null,
      bbox: [49, 50, 8, 9],
    },
  });
  await server.api.auth.requestCode({ email: guest.email });

  await expectErased(guest, [
    'Mustermann',
    '3920012',
    'Nussallergie',
    'Meine Rückmeldung',
    '[erika]',
    'Wohnort',
  ]);
});

test("leaves none of an operator's personal data in any table", async () => {
  const { operator, venue, booking } = await createPendingBooking(server);
  await operator.api.account.update({ displayName: 'Wilma Wirtin' });
  await operator.api.bookings.setStatus({
    id: booking.id,
    status: 'declined',
    reason: 'Gruß, Wilma Wirtin',
  });

  await expectErased(operator, ['Wirtin', venue.phone, venue.street]);
});

test("leaves none of a rejected applicant's personal data in any table", async () => {
  const applicant = await createUser(server);
  const moderator = await createUser(server, { role: 'moderator' });
  await applicant.api.operatorRequests.create({
    companyName: 'Wirtin GbR',
    proofNote: 'Register HRB 4711',
  });
  const [{ id }] = (await moderator.api.moderation.listOpenRequests({})).items;
  await moderator.api.moderation.decideRequest({
    id,
    status: 'rejected',
    reason: 'Frau Wirtin steht nicht im Register',
  });

  await expectErased(applicant, ['Wirtin', 'HRB 4711']);
});
