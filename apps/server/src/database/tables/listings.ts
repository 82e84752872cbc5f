import type {
  Allergen,
  Area,
  Diet,
  MatchedDish,
  Property,
  VenueSummary,
} from '@restaurant-finder/domain';
import type { JSONColumnType } from 'kysely';

/** The read model of the published venues. Only `refreshListings` writes it. */
export interface ListingTables {
  venueListings: {
    id: string;
    lat: number;
    lng: number;
    /** Earth-centred Cartesian coordinates in metres. */
    location: string;
    areas: Area[];
    properties: Property[];
    /** Minutes since Monday 00:00. */
    weeklyOpenMinutes: string;
    /** The local minutes in which `irregularOpenMinutes` replaces `weeklyOpenMinutes`. */
    irregularMinutes: string;
    irregularOpenMinutes: string;
    /** When the passing of time requires the next refresh; null if it never does. */
    refreshDueAt: Date | null;
    /** The words of all the venue's search entries. */
    searchText: string;
    summary: JSONColumnType<VenueSummary>;
  };
  /** A narrow copy of the listings, which clusters scan a third faster. */
  venuePositions: { id: string; lat: number; lng: number; areas: Area[] };
  searchEntries: {
    venueId: string;
    kind: MatchedDish['kind'] | 'venue';
    name: string;
    searchText: string;
    priceCents: number | null;
    diet: Diet | null;
    allergens: Allergen[] | null;
    startsAt: Date | null;
    endsAt: Date | null;
  };
}
