import { addMinutes } from '@restaurant-finder/domain';

import type { Database } from '../../apps/server/src/database/connection';
import { DEMO_ACCOUNTS } from './accounts';
import { getDemoId, getDemoVenueId } from './demo-id';
import { getUserId, type UserIds } from './seed-accounts';

const { guest, secondGuest, thirdGuest, operator, applicant, rejectedApplicant } = DEMO_ACCOUNTS;

async function seedModerationQueue(
  transaction: Database,
  userIds: UserIds,
  now: Date,
): Promise<void> {
  await transaction
    .insertInto('operatorRequests')
    .values([
      {
        userId: getUserId(userIds, applicant.id),
        companyName: 'Kichererbse GbR',
        proofNote:
          'Das Gewerbe ist seit März angemeldet. Sie erreichen uns vormittags unter der Nummer des Lokals.',
        createdAt: addMinutes(now, -1500),
      },
      {
        userId: getUserId(userIds, thirdGuest.id),
        venueId: getDemoVenueId('Wurstwagen am Ufer'),
        companyName: 'Wurstwagen am Ufer',
        proofNote: 'Der Wagen gehört mir. Die Standgenehmigung kann ich per E-Mail schicken.',
        createdAt: addMinutes(now, -200),
      },
      {
        userId: getUserId(userIds, rejectedApplicant.id),
        companyName: 'Suppenküche Löffelstiel',
        proofNote: 'Wir eröffnen demnächst.',
        status: 'rejected',
        reason: 'Bitte nennen Sie die Gewerbeanmeldung oder eine Telefonnummer des Betriebs.',
        createdAt: addMinutes(now, -4000),
      },
    ])
    .execute();
  await transaction
    .insertInto('reports')
    .values([
      {
        venueId: getDemoVenueId('Currybude 69'),
        targetType: 'venue',
        targetId: getDemoVenueId('Currybude 69'),
        reason: 'closed',
        note: 'Der Stand ist seit zwei Wochen abgebaut.',
        createdAt: addMinutes(now, -600),
      },
      {
        venueId: getDemoVenueId('Grillwerk'),
        targetType: 'photo',
        targetId: getDemoId('photo', 'Grillwerk', 1),
        reason: 'rights',
        note: 'Das Bild stammt von der Website eines anderen Lokals.',
        createdAt: addMinutes(now, -130),
      },
    ])
    .execute();
  await transaction
    .insertInto('feedback')
    .values([
      {
        userId: getUserId(userIds, guest.id),
        text: 'Die Suche nach Gerichten ist praktisch. Könnte man auch nach Biergärten mit Spielplatz filtern?',
        appVersion: '1.0.0',
        createdAt: addMinutes(now, -300),
      },
      {
        userId: getUserId(userIds, secondGuest.id),
        text: 'In Eberbach sind noch keine Lokale eingetragen.',
        appVersion: '1.0.0',
        createdAt: addMinutes(now, -2900),
      },
    ])
    .execute();
}

/** Needs the demo venues and bookings. */
export async function seedActivity(
  transaction: Database,
  userIds: UserIds,
  now: Date,
): Promise<void> {
  await seedModerationQueue(transaction, userIds, now);
  await transaction
    .insertInto('favourites')
    .values(
      ['Weinstube am Tor', 'Café Neckarblick', 'Zur Alten Kelter'].map((venueName) => ({
        userId: getUserId(userIds, guest.id),
        venueId: getDemoVenueId(venueName),
        createdAt: now,
      })),
    )
    .execute();
  await transaction
    .insertInto('notifications')
    .values([
      {
        userId: getUserId(userIds, guest.id),
        kind: 'booking_declined',
        bookingId: getDemoId('booking', 'declinedEventRoom'),
        isRead: true,
        createdAt: addMinutes(now, -55),
      },
      {
        userId: getUserId(userIds, guest.id),
        kind: 'booking_confirmed',
        bookingId: getDemoId('booking', 'confirmedTable'),
        createdAt: addMinutes(now, -55),
      },
      {
        userId: getUserId(userIds, operator.id),
        kind: 'booking_requested',
        bookingId: getDemoId('booking', 'pendingTable'),
        createdAt: addMinutes(now, -95),
      },
    ])
    .execute();
}
