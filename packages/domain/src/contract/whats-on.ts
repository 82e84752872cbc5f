import { oc } from '@orpc/contract';

import { Cursor, pageOf } from '../schemas/primitives';
import { NearbyVenue } from '../schemas/venue';
import { Special, VenueEvent } from '../schemas/venue-content';
import { SearchRegion } from '../schemas/venue-filter';

export const WhatsOnQuery = SearchRegion.merge({ 'cursor?': Cursor });
export type WhatsOnQuery = typeof WhatsOnQuery.infer;

export const NearbySpecial = Special.merge({ venue: NearbyVenue });
export type NearbySpecial = typeof NearbySpecial.infer;

export const NearbyEvent = VenueEvent.merge({ venue: NearbyVenue });
export type NearbyEvent = typeof NearbyEvent.infer;

export const whatsOnContract = {
  specials: {
    listActive: oc
      .route({ method: 'GET', path: '/specials', summary: 'List active specials by end time' })
      .input(WhatsOnQuery)
      .output(pageOf(NearbySpecial)),
    listLaterToday: oc
      .route({
        method: 'GET',
        path: '/specials/later-today',
        summary: 'List the specials that start later today, by start time',
      })
      .input(WhatsOnQuery)
      .output(pageOf(NearbySpecial)),
  },
  events: {
    listUpcoming: oc
      .route({ method: 'GET', path: '/events', summary: 'List upcoming events by start time' })
      .input(WhatsOnQuery)
      .output(pageOf(NearbyEvent)),
  },
};
