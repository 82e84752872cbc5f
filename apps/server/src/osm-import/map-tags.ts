import { type Area, CUISINES, type Property } from '@restaurant-finder/domain';

export type Tags = Partial<Record<string, string>>;

const AREAS_BY_TAG: [key: string, values: string[], area: Area][] = [
  ['amenity', ['restaurant'], 'restaurant'],
  ['amenity', ['cafe', 'ice_cream'], 'cafe_brunch'],
  ['amenity', ['fast_food'], 'fast_food'],
  ['amenity', ['pub', 'biergarten'], 'pub'],
  ['amenity', ['bar'], 'bar'],
  ['shop', ['bakery', 'pastry'], 'bakery'],
  ['shop', ['butcher'], 'butcher'],
  ['tourism', ['hotel', 'motel'], 'hotel'],
  ['tourism', ['guest_house', 'hostel'], 'guesthouse'],
  ['tourism', ['apartment', 'chalet'], 'holiday_lodging'],
  ['craft', ['caterer'], 'catering'],
  ['amenity', ['events_venue'], 'event_room'],
];

const SNACK_CUISINES = ['kebab', 'sausage', 'sandwich'];
const AFFIRMATIVE_VALUES = ['yes', 'only'];

const PROPERTIES_BY_TAG: [key: string, values: string[], property: Property][] = [
  ['outdoor_seating', AFFIRMATIVE_VALUES, 'terrace'],
  ['amenity', ['biergarten'], 'terrace'],
  ['wheelchair', ['yes', 'designated'], 'step_free'],
  ['internet_access', ['wlan', 'yes'], 'wifi'],
  ['dog', ['yes', 'leashed'], 'dogs'],
  ['payment:cards', AFFIRMATIVE_VALUES, 'card_payment'],
  ['payment:credit_cards', AFFIRMATIVE_VALUES, 'card_payment'],
  ['payment:debit_cards', AFFIRMATIVE_VALUES, 'card_payment'],
  ['takeaway', AFFIRMATIVE_VALUES, 'takeaway'],
  ['delivery', AFFIRMATIVE_VALUES, 'delivery'],
  ['kids_area', AFFIRMATIVE_VALUES, 'children'],
  ['diet:vegetarian', AFFIRMATIVE_VALUES, 'vegetarian'],
  ['diet:vegan', AFFIRMATIVE_VALUES, 'vegetarian'],
  ['diet:vegan', AFFIRMATIVE_VALUES, 'vegan'],
  ['diet:gluten_free', AFFIRMATIVE_VALUES, 'gluten_free'],
  ['diet:halal', AFFIRMATIVE_VALUES, 'halal'],
  ['organic', AFFIRMATIVE_VALUES, 'organic'],
  ['breakfast', ['yes', 'buffet'], 'breakfast'],
  ['live_music', AFFIRMATIVE_VALUES, 'live_music'],
  ...CUISINES.map((cuisine): [string, string[], Property] => ['cuisine', [cuisine], cuisine]),
  ['cuisine', ['kebab'], 'turkish'],
  ['cuisine', ['arab', 'lebanese', 'oriental', 'persian', 'syrian'], 'middle_eastern'],
  ['cuisine', ['sushi', 'ramen'], 'japanese'],
  ['cuisine', ['tapas'], 'spanish'],
  ['cuisine', ['fish'], 'seafood'],
  ['cuisine', ['chinese', 'japanese', 'korean', 'sushi', 'thai', 'vietnamese'], 'asian'],
];

/** A tag may list several values, as in `cuisine=italian;pizza`. */
function hasTagValue(tags: Tags, key: string, values: string[]): boolean {
  const tagValues = tags[key]?.toLowerCase().split(/[;,]/) ?? [];
  return tagValues.some((value) => values.includes(value.trim()));
}

function listMatches<Value>(tags: Tags, mappings: [string, string[], Value][]): Value[] {
  const matches = mappings.filter(([key, values]) => hasTagValue(tags, key, values));
  return [...new Set(matches.map(([, , value]) => value))];
}

/** Returns no areas for a feature that is not a venue. */
export function mapAreas(tags: Tags): Area[] {
  const areas = listMatches(tags, AREAS_BY_TAG).map((area) =>
    area === 'fast_food' && hasTagValue(tags, 'cuisine', SNACK_CUISINES) ? 'snack' : area,
  );
  if (areas.length > 0 && hasTagValue(tags, 'delivery', AFFIRMATIVE_VALUES)) {
    areas.push(hasTagValue(tags, 'cuisine', ['pizza']) ? 'pizza_delivery' : 'delivery_service');
  }
  return areas;
}

export function mapProperties(tags: Tags): Property[] {
  return listMatches(tags, PROPERTIES_BY_TAG);
}
