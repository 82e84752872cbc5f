import {
  type InstantConfirmation,
  type OpeningSchedule,
  UNKNOWN_SCHEDULE,
  type VenueProfile,
  type VenueStatus,
} from '@restaurant-finder/domain';

import { parseOpeningHours } from '../../apps/server/src/osm-import/parse-opening-hours';
import { DEMO_ACCOUNTS } from './accounts';
import { CELEBRATION_CONCEPTS } from './concepts/celebrations';
import type { Concept } from './concepts/concept';
import { DAYTIME_CONCEPTS } from './concepts/daytime';
import { EVENING_CONCEPTS } from './concepts/evening';
import { LODGING_CONCEPTS } from './concepts/lodging';
import { RESTAURANT_CONCEPTS } from './concepts/restaurants';
import { getDemoVenueId } from './demo-id';
import { getCyclic } from './get-cyclic';
import { createAddress } from './locations';

export interface DemoVenue {
  concept: Concept;
  /** The position among the venues of the concept. */
  variantIndex: number;
  photoCount: number;
  row: VenueProfile & {
    id: string;
    ownerId: string | null;
    status: VenueStatus;
    state: 'BW';
    schedule: OpeningSchedule;
    instantConfirmation: InstantConfirmation | null;
  };
}

const CONCEPTS = [
  ...RESTAURANT_CONCEPTS,
  ...DAYTIME_CONCEPTS,
  ...EVENING_CONCEPTS,
  ...LODGING_CONCEPTS,
  ...CELEBRATION_CONCEPTS,
];

const INSTANT_CONFIRMATION = {
  seatCount: 24,
  durationMinutes: 120,
  maxPartySize: 6,
  leadMinutes: 60,
};
const HOTEL_ADDRESS = {
  street: 'Terrassenweg 1',
  postcode: '69117',
  town: 'Heidelberg',
  lat: 49.4089,
  lng: 8.7031,
};
const { operator, secondOperator, applicant } = DEMO_ACCOUNTS;

const OVERRIDES_BY_NAME: Record<string, Partial<DemoVenue['row']>> = {
  'Zur Alten Kelter': {
    lat: 49.4102,
    lng: 8.6964,
    ownerId: operator.id,
    areas: ['restaurant', 'guesthouse'],
    bookingTypes: ['table', 'lodging'],
  },
  'Hotel Schlossterrassen': { ownerId: operator.id, ...HOTEL_ADDRESS },
  'Kurpfälzer Stuben': {
    ownerId: operator.id,
    ...HOTEL_ADDRESS,
    instantConfirmation: INSTANT_CONFIRMATION,
  },
  'Alte Druckerei': { ownerId: operator.id },
  Milchschaum: { ownerId: operator.id, status: 'draft', description: '' },
  Kichererbse: { ownerId: applicant.id, status: 'draft' },
  'Café Neckarblick': { postcode: '69117', lat: 49.4116, lng: 8.6952 },
  'Trattoria Lucia': {
    postcode: '69117',
    lat: 49.4087,
    lng: 8.6971,
    instantConfirmation: INSTANT_CONFIRMATION,
  },
  Lotusblatt: { instantConfirmation: INSTANT_CONFIRMATION },
  'Currybude 69': { ownerId: null },
  'Wurstwagen am Ufer': { ownerId: null },
};

function parseSchedule({ hours }: Concept, variantIndex: number): OpeningSchedule {
  if (hours.length === 0) return UNKNOWN_SCHEDULE;
  const text = getCyclic(hours, variantIndex);
  const schedule = parseOpeningHours(text);
  if (!schedule) throw new Error(`Demo hours "${text}" cannot be parsed`);
  return schedule;
}

function createVenue(
  concept: Concept,
  name: string,
  variantIndex: number,
  venueIndex: number,
): DemoVenue {
  const isInHeidelberg = variantIndex < concept.names.length * 0.6;
  const row: DemoVenue['row'] = {
    ...createAddress(name, venueIndex, isInHeidelberg),
    id: getDemoVenueId(name),
    ownerId: secondOperator.id,
    status: 'published',
    state: 'BW',
    name,
    description: getCyclic(concept.descriptions, variantIndex),
    areas: concept.areas,
    properties: concept.properties.filter(
      (_, index) => index < 2 || (index + variantIndex) % 4 !== 1,
    ),
    bookingTypes: concept.bookingTypes,
    // The Bundesnetzagentur reserves 069 90009xxx for fiction.
    phone: `+49 69 90009${String(venueIndex).padStart(3, '0')}`,
    website: venueIndex % 5 === 4 ? null : `https://example.org/betrieb-${venueIndex + 1}`,
    schedule: parseSchedule(concept, variantIndex),
    instantConfirmation: null,
    ...OVERRIDES_BY_NAME[name],
  };
  const hasPhotos = row.ownerId !== null && row.status === 'published' && venueIndex % 9 !== 7;
  return {
    concept,
    variantIndex,
    photoCount: hasPhotos ? getCyclic([5, 2, 3, 1], variantIndex) : 0,
    row,
  };
}

export const DEMO_VENUES: DemoVenue[] = CONCEPTS.flatMap((concept) =>
  concept.names.map((name, variantIndex) => ({ concept, name, variantIndex })),
).map(({ concept, name, variantIndex }, venueIndex) =>
  createVenue(concept, name, variantIndex, venueIndex),
);
