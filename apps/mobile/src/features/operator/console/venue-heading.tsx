import type { ManagedVenueSummary } from '@restaurant-finder/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { SkeletonBlock } from '@/components/skeleton';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { VenuePicture } from '@/components/venue/venue-picture';
import { isLargeText } from '@/theme/large-text';

const PICTURE_SIZE = 76;

const STATUS_APPEARANCES = {
  draft: { tone: 'warning', icon: PencilLine },
  published: { tone: 'success', icon: CircleCheck },
  hidden: { tone: 'danger', icon: EyeOff },
} as const;

/** The picture, name, address and status of a venue. It fills the width of a row. */
export function VenueHeading({ venue }: { venue: ManagedVenueSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md" isFlexible>
      {!isLargeText() && <VenuePicture venue={venue} size={PICTURE_SIZE} isRestricted />}
      <Column gap="xs" isFlexible>
        <Column>
          <Text variant="cardTitle" numberOfLines={3}>
            {venue.name}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {[venue.street, venue.town].filter(Boolean).join(', ')}
          </Text>
        </Column>
        <Badge {...STATUS_APPEARANCES[venue.status]} label={t(`operator.status.${venue.status}`)} />
      </Column>
    </Row>
  );
}

export function VenueHeadingSkeleton(): ReactElement {
  return (
    <Row gap="md">
      <SkeletonBlock width={PICTURE_SIZE} height={PICTURE_SIZE} />
      <Column gap="sm" isFlexible>
        <SkeletonBlock width="55%" height={16} />
        <SkeletonBlock width="75%" height={12} />
        <SkeletonBlock width={112} height={24} />
      </Column>
    </Row>
  );
}
