import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveSpecials, useLaterSpecials, useUpcomingEvents } from '@/api/whats-on';
import { EmptyState } from '@/components/empty-state';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { RowsSkeleton } from '@/components/skeleton';
import { Column } from '@/components/stack';
import { VENUE_ROW_HEIGHT } from '@/components/venue/venue-row';
import { useLocationState, useSearchOrigin } from '@/state/use-location';
import { spacing } from '@/theme/tokens';

import { EventRow } from './event-row';
import { FeaturedSpecial, SpecialsSkeleton } from './featured-special';
import { type Segment, SEGMENTS } from './segments';
import { SpecialRow } from './special-row';
import { WhatsOnEmptyState } from './whats-on-empty-state';
import { WhatsOnHeader } from './whats-on-header';

export function WhatsOnScreen(): ReactElement {
  const { t } = useTranslation();
  const origin = useSearchOrigin();
  const isLocating = useLocationState().status === 'locating';
  const [segment, setSegment] = useState<Segment>('now');
  const [radiusKm, setRadiusKm] = useState<number>();
  // All three load together, so that switching the segment shows its list at once.
  const region = { origin, radiusKm };
  const queries = {
    now: useActiveSpecials(region),
    later: useLaterSpecials(region),
    events: useUpcomingEvents(region),
  };

  const listProps = {
    estimatedItemSize: VENUE_ROW_HEIGHT,
    gap: spacing.lg,
    skeleton: segment === 'now' ? <SpecialsSkeleton /> : <RowsSkeleton />,
    empty: (
      <WhatsOnEmptyState
        segment={segment}
        radiusKm={radiusKm}
        onWiden={setRadiusKm}
        onShowLater={
          queries.later.data?.pages[0]?.items.length ? () => setSegment('later') : undefined
        }
      />
    ),
  };

  function renderList(): ReactElement {
    if (!origin && !isLocating) {
      return (
        <EmptyState
          illustration="town"
          title={t('discover.noOrigin.title')}
          message={t('towns.prompt')}
          action={{ label: t('discover.chooseTown'), onPress: () => router.push('/towns') }}
        />
      );
    }
    switch (segment) {
      case 'now':
        return (
          <PagedList
            key={segment}
            {...listProps}
            query={queries.now}
            renderItem={(special, previous) =>
              previous ? <SpecialRow special={special} /> : <FeaturedSpecial special={special} />
            }
          />
        );
      case 'later':
        return (
          <PagedList
            key={segment}
            {...listProps}
            query={queries.later}
            renderItem={(special) => <SpecialRow special={special} />}
          />
        );
      case 'events':
        return (
          <PagedList
            key={segment}
            {...listProps}
            query={queries.events}
            renderItem={(event, previous) => <EventRow event={event} previousEvent={previous} />}
          />
        );
    }
  }

  return (
    <Screen>
      <WhatsOnHeader
        region={region}
        loadedAt={queries[segment].data?.pages[0]?.loadedAt}
        onRadiusChange={setRadiusKm}
      />
      <Column isInset style={{ paddingTop: spacing.xs, paddingBottom: spacing.md }}>
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`whatsOn.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </Column>
      {renderList()}
    </Screen>
  );
}
