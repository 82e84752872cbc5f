import type { BookedVenue } from '@restaurant-finder/domain';
import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { VenuePicture } from '@/components/venue/venue-picture';

const PICTURE_SIZE = 76;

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
  return (
    <Row gap="md">
      <VenuePicture venue={venue} size={PICTURE_SIZE} />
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
