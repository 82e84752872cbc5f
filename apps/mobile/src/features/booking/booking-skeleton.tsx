import type { ReactElement } from 'react';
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
