import {
  addMinutes,
  type CorridorVenue,
  getBerlinDateTime,
  hasKnownHours,
  isOpenAt,
} from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/text';
import { MatchedDishLine } from '@/components/venue/matched-dish-line';
import { VenueRow } from '@/components/venue/venue-row';
import { joinParts } from '@/i18n/format-dates';
import { useFormat } from '@/i18n/use-format';
import { useNow } from '@/state/use-now';

export function CorridorVenueRow({ venue }: { venue: CorridorVenue }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const arrivalTime = addMinutes(useNow(), venue.travelSeconds / 60);
  const isOpen = isOpenAt(venue.hours, arrivalTime);
  return (
    <VenueRow venue={venue}>
      <Text variant="secondary" color="textSecondary">
        {joinParts(
          venue.distanceAlongMeters === 0
            ? t('route.atStart')
            : t('route.along', { distance: formatDistance(venue.distanceAlongMeters) }),
          t('route.off', { distance: formatDistance(venue.distanceOffMeters) }),
        )}
      </Text>
      {hasKnownHours(venue.hours) && (
        <Text variant="secondary" color="textSecondary">
          <Text variant="secondaryStrong" color={isOpen ? 'success' : 'danger'}>
            {t(isOpen ? 'route.openOnArrival' : 'route.closedOnArrival')}
          </Text>
          {` · ${getBerlinDateTime(arrivalTime).time}`}
        </Text>
      )}
      {venue.matchedDish && <MatchedDishLine dish={venue.matchedDish} />}
    </VenueRow>
  );
}
