import { oc } from '@orpc/contract';
import { type } from 'arktype';

import { ManagedVenue, ManagedVenueSummary } from '../schemas/managed-venue';
import { MAX_MENU_FILE_BYTES, MenuImportPreview } from '../schemas/menu-import';
import { OpeningSchedule } from '../schemas/opening-hours';
import { Coordinates, Id, IdInput, pageOf } from '../schemas/primitives';
import {
  EventInput,
  MAX_OFFERS,
  MAX_VENUE_PHOTOS,
  MenuInput,
  OfferInput,
  Retryable,
  SpecialInput,
  VenueProfile,
  Version,
} from '../schemas/venue-input';

/**
 * Identifies the copy of a venue from which an edit was made. An edit that repeats the
 * `idempotencyKey` of the venue's latest edit is a retry, and its outdated `version` is accepted.
 */
export const VenueEdit = Retryable.merge({ venueId: Id, version: Version });
export type VenueEdit = typeof VenueEdit.infer;

/** Without `id`, an upsert creates its subject. With `id`, the venue's `version` is required. */
export const UpsertTarget = Retryable.merge({ 'id?': Id, 'version?': Version });
export type UpsertTarget = typeof UpsertTarget.infer;

export const VenueUpsert = UpsertTarget.merge(VenueProfile);
export type VenueUpsert = typeof VenueUpsert.infer;

export const SpecialUpsert = UpsertTarget.merge(SpecialInput).merge({ venueId: Id });
export type SpecialUpsert = typeof SpecialUpsert.infer;

export const EventUpsert = UpsertTarget.merge(EventInput).merge({ venueId: Id });
export type EventUpsert = typeof EventUpsert.infer;

export const ContentId = type({ venueId: Id, id: Id });
export type ContentId = typeof ContentId.infer;

/** A `gallery` photo is appended to the venue's photos; an `event` photo awaits its event. */
export const PhotoUsage = type("'gallery' | 'event'");
export type PhotoUsage = typeof PhotoUsage.infer;

/**
 * The upload is a multipart POST with the field `file` and the optional query parameter
 * `idempotencyKey`. It responds with a `Photo`.
 */
export function getPhotoUploadPath(venueId: string, usage: PhotoUsage): string {
  return `/api/venues/${venueId}/photos/${usage}`;
}

export const venueManagementContract = {
  listManaged: oc
    .route({ method: 'GET', path: '/managed-venues', summary: "List the current user's venues" })
    .output(pageOf(ManagedVenueSummary)),
  getManaged: oc
    .route({ method: 'GET', path: '/managed-venues/{id}' })
    .input(IdInput)
    .output(ManagedVenue),
  upsert: oc.route({ method: 'POST', path: '/venues' }).input(VenueUpsert).output(ManagedVenue),
  setSchedule: oc
    .route({ method: 'PUT', path: '/venues/{venueId}/schedule' })
    .input(VenueEdit.merge({ schedule: OpeningSchedule }))
    .output(ManagedVenue),
  setBookingTypes: oc
    .route({ method: 'PUT', path: '/venues/{venueId}/booking-types' })
    .input(VenueEdit.merge(VenueProfile.pick('bookingTypes')))
    .output(ManagedVenue),
  setStatus: oc
    .route({ method: 'PUT', path: '/venues/{id}/status' })
    .input(IdInput.merge({ status: "'draft' | 'published'" }))
    .output(ManagedVenue),
  delete: oc.route({ method: 'DELETE', path: '/venues/{id}' }).input(IdInput),
};

export const managementContract = {
  addresses: {
    geocode: oc
      .route({ method: 'GET', path: '/addresses', summary: 'Find the centre of a town' })
      .input(type({ postcode: 'string <= 10', town: 'string <= 120' }))
      .output(Coordinates.merge({ town: 'string' })),
  },
  photos: {
    reorder: oc
      .route({ method: 'PUT', path: '/venues/{venueId}/photo-order' })
      .input(VenueEdit.merge({ photoIds: Id.array().atMostLength(MAX_VENUE_PHOTOS) }))
      .output(ManagedVenue),
    delete: oc
      .route({ method: 'DELETE', path: '/venues/{venueId}/photos/{id}' })
      .input(ContentId)
      .output(ManagedVenue),
  },
  offers: {
    replace: oc
      .route({ method: 'PUT', path: '/venues/{venueId}/offers' })
      .input(VenueEdit.merge({ offers: OfferInput.array().atMostLength(MAX_OFFERS) }))
      .output(ManagedVenue),
  },
  menus: {
    replace: oc
      .route({ method: 'PUT', path: '/venues/{venueId}/menu' })
      .input(VenueEdit.merge({ sections: MenuInput }))
      .output(ManagedVenue),
    import: oc
      .route({
        method: 'POST',
        path: '/menu-imports',
        summary: 'Parse pasted text or a CSV file into sections, without saving them',
      })
      .input(
        type({
          content: type.string.atMostLength(Math.ceil(MAX_MENU_FILE_BYTES / 3) * 4),
          encoding: "'text' | 'base64'",
        }),
      )
      .output(MenuImportPreview),
  },
  managedSpecials: {
    upsert: oc
      .route({ method: 'POST', path: '/venues/{venueId}/specials' })
      .input(SpecialUpsert)
      .output(ManagedVenue),
    delete: oc
      .route({ method: 'DELETE', path: '/venues/{venueId}/specials/{id}' })
      .input(ContentId)
      .output(ManagedVenue),
  },
  managedEvents: {
    upsert: oc
      .route({ method: 'POST', path: '/venues/{venueId}/events' })
      .input(EventUpsert)
      .output(ManagedVenue),
    delete: oc
      .route({ method: 'DELETE', path: '/venues/{venueId}/events/{id}' })
      .input(ContentId)
      .output(ManagedVenue),
  },
};
