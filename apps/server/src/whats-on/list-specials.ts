import {
  getBerlinDate,
  getEndOfDay,
  type NearbySpecial,
  type Page,
  type WhatsOnQuery,
} from '@restaurant-finder/domain';
import { sql } from 'kysely';

import type { Dependencies } from '../dependencies';
import { SPECIAL_JSON } from '../venues/content-queries';
import { listInRegion } from './list-in-region';

export function listActiveSpecials(
  dependencies: Dependencies,
  query: WhatsOnQuery,
): Promise<Page<NearbySpecial>> {
  const now = dependencies.clock.now();
  return listInRegion(dependencies, query, {
    table: 'specials',
    sortColumn: 'ends_at',
    filter: sql`starts_at <= ${now} and ends_at > ${now}`,
    item: SPECIAL_JSON,
  });
}

export function listLaterSpecials(
  dependencies: Dependencies,
  query: WhatsOnQuery,
): Promise<Page<NearbySpecial>> {
  const now = dependencies.clock.now();
  const midnight = getEndOfDay(getBerlinDate(now));
  return listInRegion(dependencies, query, {
    table: 'specials',
    sortColumn: 'starts_at',
    filter: sql`starts_at > ${now} and starts_at < ${midnight}`,
    item: SPECIAL_JSON,
  });
}
