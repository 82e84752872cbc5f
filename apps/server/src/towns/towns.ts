import { readFileSync } from 'node:fs';
import type { FederalState, Town } from '@restaurant-finder/domain';

import { expandUmlauts, splitWords } from '../text/words';
import { FEDERAL_STATES_BY_NAME } from './federal-states';

interface TownFileRecord {
  name: string;
  aliases: string[];
  lat: number;
  lon: number;
  bbox: Town['bbox'];
  state: keyof typeof FEDERAL_STATES_BY_NAME;
  district: string | null;
  population: number | null;
  postcodes: string[];
}

export interface TownRecord extends Town {
  stateCode: FederalState;
  aliases: string[];
  population: number;
  postcodes: string[];
}

function toTownRecord({ lon, population, ...record }: TownFileRecord): TownRecord {
  const qualifiedName = `${record.name} ${record.district ?? record.state}`;
  return {
    ...record,
    id: splitWords(qualifiedName).map(expandUmlauts).join('-'),
    lng: lon,
    stateCode: FEDERAL_STATES_BY_NAME[record.state],
    population: population ?? 0,
  };
}

const townFileUrl = new URL('../../data/towns.json', import.meta.url);
const townFileRecords = JSON.parse(readFileSync(townFileUrl, 'utf8')) as TownFileRecord[];

/** Every town of the bundled file, by descending population. */
export const allTowns: readonly TownRecord[] = townFileRecords
  .map(toTownRecord)
  .sort((first, second) => second.population - first.population);

const townsByPostcode = new Map<string, TownRecord[]>();
for (const town of allTowns) {
  for (const postcode of town.postcodes) {
    townsByPostcode.set(postcode, [...(townsByPostcode.get(postcode) ?? []), town]);
  }
}

export function listTownsWithPostcode(postcode: string): TownRecord[] {
  return townsByPostcode.get(postcode) ?? [];
}

/** Omits the fields that only the server uses. */
export function toTown({ id, name, state, district, lat, lng, bbox }: TownRecord): Town {
  return { id, name, state, district, lat, lng, bbox };
}
