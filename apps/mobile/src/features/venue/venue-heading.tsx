import { CUISINES, type VenueSummary } from '@restaurant-finder/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { OpeningStatusLine } from '@/components/venue/opening-status-line';
import { useOpeningLabel } from '@/components/venue/use-opening-label';
import { useDistanceLabel } from '@/components/venue/use-venue-labels';
import { joinParts } from '@/i18n/format-dates';
import { usePosition } from '@/state/use-location';

interface VenueHeadingProps {
  venue: VenueSummary;
  onShowHours: () => void;
}

export function VenueHeading({ venue, onShowHours }: VenueHeadingProps): ReactElement {
  const { t } = useTranslation();
  const distance = useDistanceLabel(venue, usePosition());
  const openingLabel = useOpeningLabel(venue.hours);
  const areas = venue.areas.map((area) => t(`areas.${area}`));
  const cuisines = CUISINES.filter((cuisine) => venue.properties.includes(cuisine)).map((cuisine) =>
    t(`properties.${cuisine}`),
  );
  return (
    <Column gap="xs">
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
        {venue.name}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {joinParts(...areas, ...cuisines, distance ?? venue.town)}
      </Text>
      {openingLabel && (
        <Touchable
          accessibilityHint={t('venue.hours')}
          hitSlop={{ top: 12, bottom: 12 }}
          onPress={onShowHours}
        >
          <Row gap="xs">
            <OpeningStatusLine hours={venue.hours} suffix={openingLabel.reopening} />
            <Icon icon={ChevronDown} size={16} color="textSecondary" />
          </Row>
        </Touchable>
      )}
    </Column>
  );
}
