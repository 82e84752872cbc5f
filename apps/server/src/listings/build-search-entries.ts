import { getLowestPriceCents } from '@restaurant-finder/domain';

import type { Row } from '../database/tables';
import type { ListingSource } from './listing-sources';
import { SEARCH_KEYWORDS } from './search-keywords';
import { toSearchText } from './search-text';

type SearchEntry = Row<'searchEntries'>;

/** The section "Pizza" says what "Margherita" is; "Schnitzel und Steaks" fits only some items. */
function describeMenuItem({ name, section }: { name: string; section: string }): string {
  return /^[\p{L}-]+$/u.test(section) ? `${name} ${section}` : name;
}

export function buildSearchEntries(venue: ListingSource): SearchEntry[] {
  const defaults = {
    venueId: venue.id,
    priceCents: null,
    diet: null,
    allergens: null,
    startsAt: null,
    endsAt: null,
  };
  const keywords = [...venue.areas, ...venue.properties].map((code) => SEARCH_KEYWORDS[code] ?? '');
  return [
    {
      ...defaults,
      kind: 'venue',
      name: venue.name,
      searchText: toSearchText([venue.name, ...keywords].join(' ')),
    },
    ...venue.menuItems.map((item): SearchEntry => ({
      ...defaults,
      kind: 'menu_item',
      name: item.name,
      searchText: toSearchText(describeMenuItem(item)),
      priceCents: getLowestPriceCents(item),
      diet: item.diet,
      allergens: item.allergens,
    })),
    ...venue.offers.map((offer): SearchEntry => ({
      ...defaults,
      kind: 'offer',
      name: offer.title,
      searchText: toSearchText(offer.title),
      priceCents: offer.priceCents,
    })),
    ...venue.specials.map((special): SearchEntry => ({
      ...defaults,
      kind: 'special',
      name: special.title,
      searchText: toSearchText(`${special.title} ${special.details}`),
      priceCents: special.priceCents,
      startsAt: new Date(special.startsAt),
      endsAt: new Date(special.endsAt),
    })),
  ];
}
