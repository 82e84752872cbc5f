import type {
  Allergen,
  Area,
  BookingType,
  Diet,
  FederalState,
  InstantConfirmation,
  MenuVariant,
  OpeningSchedule,
  Property,
  RecurringSpecialDay,
  VenueStatus,
} from '@restaurant-finder/domain';
import type { Generated, JSONColumnType } from 'kysely';

interface VenueContent {
  id: Generated<string>;
  venueId: string;
}

/** After a write to any of these tables, call `refreshListings` in the same transaction. */
export interface VenueTables {
  venues: {
    id: Generated<string>;
    ownerId: string | null;
    /** The OpenStreetMap element of an imported venue, such as "node/42". */
    osmId: string | null;
    status: Generated<VenueStatus>;
    version: Generated<number>;
    /** The idempotency key of the edit that set `version`. */
    lastEditKey: string | null;
    name: string;
    areas: Area[];
    description: Generated<string>;
    street: Generated<string>;
    postcode: Generated<string>;
    town: string;
    state: FederalState;
    lat: number;
    lng: number;
    phone: string | null;
    website: string | null;
    properties: Generated<Property[]>;
    bookingTypes: Generated<BookingType[]>;
    schedule: JSONColumnType<OpeningSchedule, string | undefined>;
    instantConfirmation: JSONColumnType<InstantConfirmation | null, string | null, string | null>;
    createdAt: Date;
    updatedAt: Date;
  };
  photos: VenueContent & {
    thumbhash: string;
    /** Null for the photo of an event, which is not part of the gallery. */
    sortOrder: number | null;
    idempotencyKey: string | null;
    isHidden: Generated<boolean>;
  };
  offers: VenueContent & {
    title: string;
    priceCents: number;
    unit: string | null;
    isActive: Generated<boolean>;
    sortOrder: Generated<number>;
    updatedAt: Date;
  };
  menuItems: VenueContent & {
    section: string;
    name: string;
    description: string | null;
    variants: JSONColumnType<MenuVariant[]>;
    diet: Diet | null;
    allergens: Allergen[] | null;
    /** The position in the whole menu. Sections are ordered by their first item. */
    sortOrder: number;
  };
  recurringSpecials: VenueContent & {
    version: Generated<number>;
    title: string;
    startTime: string;
    endTime: string;
    days: JSONColumnType<RecurringSpecialDay[]>;
    /** A hidden recurring special has no occurrences. */
    isHidden: Generated<boolean>;
  };
  specials: VenueContent & {
    /** Set on an occurrence, which `refreshListings` creates, overwrites and deletes. */
    recurringSpecialId: string | null;
    title: string;
    details: Generated<string>;
    priceCents: number | null;
    startsAt: Date;
    endsAt: Date;
    isHidden: Generated<boolean>;
  };
  events: VenueContent & {
    photoId: string | null;
    title: string;
    description: Generated<string>;
    priceCents: number | null;
    startsAt: Date;
    endsAt: Date | null;
    isHidden: Generated<boolean>;
  };
}
