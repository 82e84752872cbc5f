import type { VenueDetail } from '@restaurant-finder/domain';

import { formatAddress } from '@/i18n/format-address';

/** The `scheme` of app.json. */
const APP_SCHEME = 'einkehr';

/** The address and website serve a recipient who does not have the app. */
export function getShareText(venue: VenueDetail): string {
  return [venue.name, formatAddress(venue), venue.website, `${APP_SCHEME}://venues/${venue.id}`]
    .filter(Boolean)
    .join('\n');
}
