import type { BookedVenue } from '@restaurant-finder/domain';
import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { VenuePicture } from '@/components/venue/venue-picture';
import { isLargeText } from '@/theme/large-text';

import { useIsCompact } from './use-is-compact';

export const VENUE_PICTURE_SIZE = 76;
const COMPACT_PICTURE_SIZE = 52;

interface BookedVenueHeaderProps {
  venue: BookedVenue;
  description: string;
  children?: ReactNode;
}

/** A venue's thumbnail beside its name, one line of description and a status or hint. */
export function BookedVenueHeader({
  venue,
  description,
  children,
}: BookedVenueHeaderProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Row gap="md" align={isCompact ? 'flex-start' : 'center'}>
      {!isLargeText() && (
        <VenuePicture venue={venue} size={isCompact ? COMPACT_PICTURE_SIZE : VENUE_PICTURE_SIZE} />
      )}
      <Column gap="xs" isFlexible>
        <Column>
          <Text variant="cardTitle" numberOfLines={2}>
            {venue.name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        </Column>
        {children}
      </Column>
    </Row>
  );
}
