import type { ReactElement } from 'react';

import { CardListSkeleton } from '@/components/card-list-skeleton';
import { RowsSkeleton, Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Column, Row } from '@/components/stack';
import { spacing } from '@/theme/tokens';

/** The venue's row above blocks and tiles, as both a booking and its form have them. */
export function BookingSkeleton(): ReactElement {
  return (
    <Column gap="screen" style={{ paddingTop: spacing.sm }}>
      <RowsSkeleton rowCount={1} />
      <Skeleton>
        <SkeletonBlock height={140} />
        <Row gap="sm">
          {[0, 1, 2, 3].map((index) => (
            <SkeletonBlock key={index} flex={1} height={62} />
          ))}
        </Row>
        <SkeletonBlock width="30%" height={16} />
        <SkeletonBlock height={88} />
      </Skeleton>
    </Column>
  );
}

interface BookingListSkeletonProps {
  pictureSize: number;
  hasButtons?: boolean;
}

export function BookingListSkeleton({
  pictureSize,
  hasButtons,
}: BookingListSkeletonProps): ReactElement {
  return (
    <CardListSkeleton hasButtons={hasButtons}>
      <Row gap="md">
        <SkeletonBlock width={pictureSize} height={pictureSize} />
        <Column gap="sm" isFlexible>
          <SkeletonBlock width="60%" height={16} />
          <SkeletonBlock width="80%" height={12} />
        </Column>
      </Row>
    </CardListSkeleton>
  );
}
