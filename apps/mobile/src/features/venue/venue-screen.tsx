import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useOpenedVenueSummary, useVenue } from '@/api/venues';
import { Header } from '@/components/header';
import { getAvailableData, QueryFallback } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { useIsOffline } from '@/state/use-connection';

import { VenuePage } from './venue-page';
import { VenueSkeleton } from './venue-skeleton';

export function VenueScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVenue(id);
  const summary = useOpenedVenueSummary(id);
  const isOffline = useIsOffline();
  const venue = getAvailableData(query);
  const knownVenue = venue ?? (query.error && !isOffline ? undefined : summary);

  if (knownVenue) {
    return (
      <VenuePage
        summary={knownVenue}
        venue={venue}
        fallback={<QueryFallback query={query} skeleton={<VenueSkeleton />} />}
      />
    );
  }
  return (
    <Screen>
      <Header />
      <QueryFallback query={query} skeleton={<VenueSkeleton hasHeading />} />
    </Screen>
  );
}
