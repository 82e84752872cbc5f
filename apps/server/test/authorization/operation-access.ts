import { type Town, UNKNOWN_SCHEDULE } from '@restaurant-finder/domain';

import { encodePolyline } from '../../src/routing/polyline';
import { buildBookingRequest, buildVenueProfile, HEIDELBERG } from '../support';

export interface Fixture {
  venueId: string;
  bookingId: string;
  photoId: string;
  specialId: string;
  eventId: string;
  recurringSpecialId: string;
  requestId: string;
  reportId: string;
}

export type Access = 'public' | 'signedIn' | 'owner' | 'moderator';

export const WEEKLY_LUNCH = {
  title: 'Mittagstisch',
  startTime: '12:00',
  endTime: '14:00',
  days: [{ weekday: 0, dish: 'Linsen', priceCents: 900 }],
};

const TOWN: Town = {
  ...HEIDELBERG,
  id: 'heidelberg',
  name: 'Heidelberg',
  state: 'Baden-Württemberg',
  district: null,
  bbox: [49.3, 49.5, 8.5, 8.8],
};
const ROUTE = [HEIDELBERG, { lat: 49.42, lng: 8.7 }];
const DATED_ENTRY = {
  title: 'Weinprobe',
  priceCents: null,
  startsAt: '2027-01-15T17:00:00Z',
  endsAt: '2027-01-15T19:00:00Z',
};

/** Returns a valid input for each operation of the contract, grouped by who may call it. */
export function buildInputsByAccess(fixture: Fixture): Record<Access, Record<string, unknown>> {
  const { venueId } = fixture;
  const edit = { venueId, version: 1 };
  return {
    public: {
      'auth.requestCode': { email: 'gast@example.org' },
      'auth.verifyCode': { email: 'gast@example.org', code: '000000' },
      'bookings.listSlots': { venueId, date: '2027-01-15', partySize: 2 },
      'events.listUpcoming': HEIDELBERG,
      'legal.getLinks': undefined,
      'reports.create': { targetType: 'venue', targetId: venueId, reason: 'spam' },
      'routes.plan': { waypoints: ROUTE, mode: 'walk' },
      'specials.listActive': HEIDELBERG,
      'specials.listLaterToday': HEIDELBERG,
      'towns.findNearestWithVenues': HEIDELBERG,
      'towns.search': { query: 'Heidelberg' },
      'venues.get': { id: venueId },
      'venues.listAlongRoute': { polyline: encodePolyline(ROUTE), durationSeconds: 600 },
      'venues.listByIds': { ids: [venueId] },
      'venues.listInBounds': { bbox: TOWN.bbox, zoom: 14 },
      'venues.listNearby': HEIDELBERG,
    },
    signedIn: {
      'account.delete': undefined,
      'account.export': undefined,
      'account.get': undefined,
      'account.getOverview': undefined,
      'account.update': { displayName: 'Demo' },
      'addresses.geocode': { postcode: '69117', town: 'Heidelberg' },
      'auth.signOut': undefined,
      'bookings.create': buildBookingRequest(venueId),
      'bookings.getInboxSummary': undefined,
      'bookings.listForCurrentUser': {},
      'bookings.listInbox': {},
      'favourites.add': { venueId },
      'favourites.list': undefined,
      'favourites.merge': { venueIds: [venueId] },
      'favourites.remove': { venueId },
      'feedback.create': { text: 'Sehr praktische App', appVersion: '1.0.0' },
      'menus.import': { content: 'Name;Preis', encoding: 'text' },
      'notifications.list': {},
      'notifications.markRead': {},
      'notifications.registerPushToken': { token: 'ExpoPushToken[test]', platform: 'ios' },
      'operatorRequests.create': { companyName: 'Kelter GmbH', proofNote: 'Gewerbeanmeldung' },
      'operatorRequests.listForCurrentUser': undefined,
      'preferredTowns.add': { town: TOWN },
      'preferredTowns.list': undefined,
      'preferredTowns.merge': { towns: [TOWN], activeTownId: null },
      'preferredTowns.remove': { townId: TOWN.id },
      'preferredTowns.setActive': { townId: null },
      'venues.listManaged': undefined,
    },
    owner: {
      'bookings.get': { id: fixture.bookingId },
      'bookings.setStatus': { id: fixture.bookingId, status: 'confirmed' },
      'bookingSettings.get': { venueId },
      'bookingSettings.setDateBlocked': { venueId, date: '2027-01-20', isBlocked: true },
      'bookingSettings.setInstantConfirmation': { ...edit, instantConfirmation: null },
      'managedEvents.delete': { venueId, id: fixture.eventId },
      'managedEvents.upsert': { ...edit, ...DATED_ENTRY, description: '', photoId: null },
      'managedSpecials.delete': { venueId, id: fixture.specialId },
      'managedSpecials.upsert': { ...edit, ...DATED_ENTRY, details: '' },
      'menus.replace': { ...edit, sections: [] },
      'offers.replace': { ...edit, offers: [] },
      'photos.delete': { venueId, id: fixture.photoId },
      'photos.reorder': { ...edit, photoIds: [fixture.photoId] },
      'recurringSpecials.create': { venueId, ...WEEKLY_LUNCH },
      'recurringSpecials.delete': { id: fixture.recurringSpecialId },
      'recurringSpecials.list': { venueId },
      'recurringSpecials.update': { id: fixture.recurringSpecialId, version: 1, ...WEEKLY_LUNCH },
      'venues.delete': { id: venueId },
      'venues.getManaged': { id: venueId },
      'venues.setBookingTypes': { ...edit, bookingTypes: [] },
      'venues.setSchedule': { ...edit, schedule: UNKNOWN_SCHEDULE },
      'venues.setStatus': { id: venueId, status: 'draft' },
      'venues.upsert': buildVenueProfile({ id: venueId, version: 1 }),
    },
    moderator: {
      'moderation.decideReport': { id: fixture.reportId, action: 'dismiss' },
      'moderation.decideRequest': { id: fixture.requestId, status: 'approved' },
      'moderation.listFeedback': {},
      'moderation.listOpenRequests': {},
      'moderation.listReports': { status: 'open' },
    },
  };
}
