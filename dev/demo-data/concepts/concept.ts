import type { Area, BookingType, Property } from '@restaurant-finder/domain';

/** A kind of business. Each of its `names` becomes one venue. */
export interface Concept {
  names: string[];
  areas: [Area, ...Area[]];
  /** Every venue has the first two; the others vary. */
  properties: Property[];
  bookingTypes: BookingType[];
  descriptions: string[];
  /** Alternatives in the syntax of OpenStreetMap's `opening_hours`. */
  hours: string[];
  /** The name of a file in `menus/`, without its extension. */
  menu?: string;
  offers: [title: string, priceCents: number, unit?: string][];
  special?: [title: string, details: string, priceCents: number | null];
  events?: [title: string, description: string, priceCents: number | null][];
  /** Monday to Friday. */
  lunches?: [dish: string, priceCents: number][];
  /** Code points of Fluent Emoji, separated by spaces. The first three serve as subjects. */
  illustrations: string;
  hue: number;
}
