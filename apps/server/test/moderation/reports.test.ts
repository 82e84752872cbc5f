import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import {
  createOwnedVenue,
  createPhoto,
  createReport,
  createSpecial,
  createUser,
  createVenue,
  type VenueValues,
} from '../support';

const server = await setUpServer();

async function createReportedVenue(values: VenueValues = {}) {
  const { operator, venue } = await createOwnedVenue(server, values);
  const moderator = await createUser(server, { role: 'moderator' });
  const { id } = await createReport(server, venue.id);
  return { operator, venue, moderator, moderation: moderator.api.moderation, id };
}

test('the report of a signed-out guest reaches the queue with its content', async () => {
  const venue = await createVenue(server);
  const special = await createSpecial(server, venue.id, { details: 'Nur heute' });
  const { api } = await createUser(server, { role: 'moderator' });

  await server.api.reports.create({
    targetType: 'special',
    targetId: special.id,
    reason: 'spam',
    note: 'Werbung',
  });

  const { items } = await api.moderation.listReports({ status: 'open' });
  expect(items).toMatchObject([
    { title: 'Mittagstisch', text: 'Nur heute', note: 'Werbung', venue: { id: venue.id } },
  ]);
});

test('a draft cannot be reported', async () => {
  const venue = await createVenue(server, { status: 'draft' });

  const response = server.api.reports.create({
    targetType: 'venue',
    targetId: venue.id,
    reason: 'spam',
  });

  await expect(response).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('hiding needs a reason', async () => {
  const { moderation, id } = await createReportedVenue();

  await expect(moderation.decideReport({ id, action: 'hide' })).rejects.toMatchObject({
    code: 'REASON_REQUIRED',
  });
});

test('the operator receives the reason for hiding', async () => {
  const { operator, moderation, id } = await createReportedVenue();

  await moderation.decideReport({ id, action: 'hide', reason: 'Adresse falsch' });

  const { items } = await operator.api.notifications.list({});
  expect(items).toMatchObject([
    { kind: 'content_hidden', body: expect.stringContaining('Adresse falsch') },
  ]);
});

test("a hidden photo is named in the operator's language", async () => {
  const { operator, venue, moderation } = await createReportedVenue();
  await operator.api.account.update({ locale: 'en' });
  const photo = await createPhoto(server, venue.id);
  const { id } = await createReport(server, venue.id, { targetType: 'photo', targetId: photo.id });

  await moderation.decideReport({ id, action: 'hide', reason: 'Blurred' });

  const { items } = await operator.api.notifications.list({});
  expect(items[0].body).toContain('Photo of Zur Alten Kelter');
});

test('hiding dismisses the other reports of the same content', async () => {
  const { venue, moderation, id } = await createReportedVenue();
  await createReport(server, venue.id);

  await moderation.decideReport({ id, action: 'hide', reason: 'Spam' });

  expect((await moderation.listReports({ status: 'open' })).items).toEqual([]);
});

test('dismissing leaves the venue published', async () => {
  const { venue, moderation, id } = await createReportedVenue();

  await moderation.decideReport({ id, action: 'dismiss' });

  expect(await server.api.venues.get({ id: venue.id })).toMatchObject({ status: 'published' });
});

test.each(['published', 'draft'] as const)('unhiding restores the status %s', async (status) => {
  const { operator, venue, moderation, id } = await createReportedVenue({ status });
  await moderation.decideReport({ id, action: 'hide', reason: 'Spam' });

  await moderation.decideReport({ id, action: 'unhide' });

  expect(await operator.api.venues.getManaged({ id: venue.id })).toMatchObject({
    status,
    hiddenReason: null,
  });
});

test('each action is recorded with its moderator', async () => {
  const { moderator, moderation, id } = await createReportedVenue();

  await moderation.decideReport({ id, action: 'hide', reason: 'Spam' });
  await moderation.decideReport({ id, action: 'unhide' });

  const actions = await server.database
    .selectFrom('moderationActions')
    .select(['moderatorId', 'action'])
    .orderBy('action')
    .execute();
  expect(actions).toEqual([
    { moderatorId: moderator.id, action: 'hide' },
    { moderatorId: moderator.id, action: 'unhide' },
  ]);
});

test('feedback is listed newest first', async () => {
  const { api } = await createUser(server, { role: 'moderator' });
  await api.feedback.create({ text: 'Erste Nachricht', appVersion: '1.0.0' });
  server.clock.advanceMinutes(1);
  await api.feedback.create({ text: 'Zweite Nachricht', appVersion: '1.0.0' });

  const { items } = await api.moderation.listFeedback({});

  expect(items.map((entry) => entry.text)).toEqual(['Zweite Nachricht', 'Erste Nachricht']);
});
