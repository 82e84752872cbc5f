import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { createOwnedVenue, createUser } from '../support';

const server = await setUpServer();

async function createReportedLunch() {
  const { operator, venue } = await createOwnedVenue(server);
  const { moderation } = (await createUser(server, { role: 'moderator' })).api;
  await operator.api.recurringSpecials.create({
    venueId: venue.id,
    title: 'Mittagstisch',
    startTime: '12:00',
    endTime: '14:00',
    days: [{ weekday: 4, dish: 'Forelle', priceCents: 1290 }],
  });
  const listSpecials = async () => (await server.api.venues.get({ id: venue.id })).specials;
  const [occurrence] = await listSpecials();
  await server.api.reports.create({
    targetType: 'special',
    targetId: occurrence!.id,
    reason: 'spam',
  });
  const { id } = (await moderation.listReports({ status: 'open' })).items[0]!;
  return { operator, venueId: venue.id, moderation, id, listSpecials };
}

async function advanceOneWeek() {
  server.clock.advanceMinutes(7 * 24 * 60);
  await server.runJobs();
}

test('a hidden weekly special does not return in the next week', async () => {
  const { moderation, id, listSpecials } = await createReportedLunch();
  await moderation.decideReport({ id, action: 'hide', reason: 'Werbung' });

  await advanceOneWeek();

  expect(await listSpecials()).toEqual([]);
});

test('the report stays in the queue after the reported occurrence has ended', async () => {
  const { moderation } = await createReportedLunch();

  await advanceOneWeek();

  const { items } = await moderation.listReports({ status: 'open' });
  expect(items).toMatchObject([{ title: 'Mittagstisch', text: 'Forelle' }]);
});

test('the operator sees why a weekly special is hidden', async () => {
  const { operator, venueId, moderation, id } = await createReportedLunch();

  await moderation.decideReport({ id, action: 'hide', reason: 'Werbung' });

  const { items } = await operator.api.recurringSpecials.list({ venueId });
  expect(items).toMatchObject([{ hiddenReason: 'Werbung' }]);
});

test('unhiding restores the occurrences', async () => {
  const { moderation, id, listSpecials } = await createReportedLunch();
  await moderation.decideReport({ id, action: 'hide', reason: 'Werbung' });

  await moderation.decideReport({ id, action: 'unhide' });

  expect(await listSpecials()).toMatchObject([{ title: 'Forelle' }]);
});
