import type { BookingRequest, BookingStatus } from '@restaurant-finder/domain';

import { DEMO_ACCOUNTS, type DemoAccount } from './accounts';

export interface DemoBooking extends Omit<
  BookingRequest,
  'date' | 'endDate' | 'contactName' | 'contactPhone'
> {
  guest: DemoAccount;
  venueName: string;
  status: BookingStatus;
  /** Days from today. A table moves on to the next day on which the venue is open. */
  dayOffset: number;
  nightCount?: number;
  reason?: string;
}

const { guest, secondGuest, thirdGuest } = DEMO_ACCOUNTS;
const TABLE = { venueName: 'Zur Alten Kelter', type: 'table' } as const;
const ROOM = { venueName: 'Hotel Schlossterrassen', type: 'lodging', rooms: 1 } as const;

/** The keys name the bookings for `getDemoId('booking', key)`. */
export const DEMO_BOOKINGS = {
  pendingTable: {
    ...TABLE,
    guest,
    status: 'pending',
    dayOffset: 2,
    time: '19:00',
    partySize: 4,
    note: 'Bitte mit Kinderstuhl, gern am Fenster.',
  },
  confirmedTable: {
    ...TABLE,
    guest,
    status: 'confirmed',
    dayOffset: 1,
    time: '19:00',
    partySize: 2,
  },
  pendingLodging: { ...ROOM, guest, status: 'pending', dayOffset: 8, nightCount: 2, partySize: 2 },
  confirmedCatering: {
    venueName: 'Alte Druckerei',
    type: 'catering',
    guest,
    status: 'confirmed',
    dayOffset: 30,
    partySize: 40,
    note: 'Buffet zum Geburtstag, etwa ein Drittel vegetarisch.',
  },
  declinedEventRoom: {
    venueName: 'Alte Druckerei',
    type: 'event_room',
    guest,
    status: 'declined',
    dayOffset: 23,
    time: '18:00',
    endTime: '02:00',
    partySize: 60,
    reason: 'Der Saal ist an dem Abend vergeben. Eine Woche später wäre er frei.',
  },
  cancelledTable: {
    ...TABLE,
    guest,
    status: 'cancelled',
    dayOffset: -9,
    time: '20:00',
    partySize: 6,
  },
  expiredTable: {
    ...TABLE,
    venueName: 'Trattoria Lucia',
    guest,
    status: 'expired',
    dayOffset: -16,
    time: '12:30',
    partySize: 8,
  },
  pastLodging: { ...ROOM, guest, status: 'confirmed', dayOffset: -40, nightCount: 3, partySize: 2 },
  secondPendingTable: {
    ...TABLE,
    guest: secondGuest,
    status: 'pending',
    dayOffset: 1,
    time: '20:00',
    partySize: 2,
  },
  thirdPendingLodging: {
    ...ROOM,
    venueName: 'Zur Alten Kelter',
    guest: thirdGuest,
    status: 'pending',
    dayOffset: 9,
    nightCount: 2,
    partySize: 2,
    note: 'Wir reisen mit dem Rad an.',
  },
  secondTableToday: {
    ...TABLE,
    guest: secondGuest,
    status: 'confirmed',
    dayOffset: 0,
    time: '18:30',
    partySize: 8,
  },
  thirdTableToday: {
    ...TABLE,
    guest: thirdGuest,
    status: 'confirmed',
    dayOffset: 0,
    time: '20:00',
    partySize: 18,
    note: 'Vereinsessen, gern an einer langen Tafel.',
  },
} satisfies Record<string, DemoBooking>;
