import type { NearbyEvent, Page, WhatsOnQuery } from '@restaurant-finder/domain';
import { sql } from 'kysely';

import type { Dependencies } from '../dependencies';
import { EVENT_JSON } from '../venues/content-queries';
import { listInRegion } from './list-in-region';

export function listUpcomingEvents(
  dependencies: Dependencies,
  query: WhatsOnQuery,
): Promise<Page<NearbyEvent>> {
  return listInRegion(dependencies, query, {
    table: 'events',
    sortColumn: 'starts_at',
    filter: sql`ends_at > ${dependencies.clock.now()}`,
    item: EVENT_JSON,
  });
}
