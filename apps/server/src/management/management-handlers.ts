import { signedInApi } from '../api/implementers';
import { toSinglePage } from '../api/paging';
import { previewMenuImport } from '../menu-import/preview-menu-import';
import { deleteVenue } from './delete-venue';
import { deleteEvent, upsertEvent } from './edit-events';
import { deletePhoto, reorderPhotos } from './edit-photos';
import { deleteSpecial, upsertSpecial } from './edit-specials';
import { geocodeAddress } from './geocode-address';
import { getManagedVenue, listManagedVenues } from './get-managed-venue';
import {
  replaceBookingTypes,
  replaceMenu,
  replaceOffers,
  replaceSchedule,
} from './replace-content';
import { setVenueStatus } from './set-venue-status';
import { upsertVenue } from './upsert-venue';

export const venueManagementHandlers = {
  listManaged: signedInApi.venues.listManaged.handler(async ({ context }) =>
    toSinglePage(await listManagedVenues(context.dependencies, context.user)),
  ),
  getManaged: signedInApi.venues.getManaged.handler(({ context, input }) =>
    getManagedVenue(context.dependencies, context.user, input.id),
  ),
  upsert: signedInApi.venues.upsert.handler(({ context, input }) =>
    upsertVenue(context.dependencies, context.user, input),
  ),
  setSchedule: signedInApi.venues.setSchedule.handler(({ context, input }) =>
    replaceSchedule(context.dependencies, context.user, input),
  ),
  setBookingTypes: signedInApi.venues.setBookingTypes.handler(({ context, input }) =>
    replaceBookingTypes(context.dependencies, context.user, input),
  ),
  setStatus: signedInApi.venues.setStatus.handler(({ context, input }) =>
    setVenueStatus(context.dependencies, context.user, input),
  ),
  delete: signedInApi.venues.delete.handler(({ context, input }) =>
    deleteVenue(context.dependencies, context.user, input.id),
  ),
};

export const managementHandlers = {
  addresses: {
    geocode: signedInApi.addresses.geocode.handler(({ context, input }) =>
      geocodeAddress(context.dependencies, { postcode: input.postcode, town: input.town }),
    ),
  },
  photos: {
    reorder: signedInApi.photos.reorder.handler(({ context, input }) =>
      reorderPhotos(context.dependencies, context.user, input),
    ),
    delete: signedInApi.photos.delete.handler(({ context, input }) =>
      deletePhoto(context.dependencies, context.user, input),
    ),
  },
  offers: {
    replace: signedInApi.offers.replace.handler(({ context, input }) =>
      replaceOffers(context.dependencies, context.user, input),
    ),
  },
  menus: {
    replace: signedInApi.menus.replace.handler(({ context, input }) =>
      replaceMenu(context.dependencies, context.user, input),
    ),
    import: signedInApi.menus.import.handler(({ context, input }) =>
      previewMenuImport(context.dependencies, context.user, input),
    ),
  },
  managedSpecials: {
    upsert: signedInApi.managedSpecials.upsert.handler(({ context, input }) =>
      upsertSpecial(context.dependencies, context.user, input),
    ),
    delete: signedInApi.managedSpecials.delete.handler(({ context, input }) =>
      deleteSpecial(context.dependencies, context.user, input),
    ),
  },
  managedEvents: {
    upsert: signedInApi.managedEvents.upsert.handler(({ context, input }) =>
      upsertEvent(context.dependencies, context.user, input),
    ),
    delete: signedInApi.managedEvents.delete.handler(({ context, input }) =>
      deleteEvent(context.dependencies, context.user, input),
    ),
  },
};
