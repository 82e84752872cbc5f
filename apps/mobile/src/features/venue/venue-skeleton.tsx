import type { ReactElement } from 'react';

import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Column, Row } from '@/components/stack';

/** `hasHeading` adds the picture and the name, for a venue that no list has shown yet. */
export function VenueSkeleton({ hasHeading = false }: { hasHeading?: boolean }): ReactElement {
  return (
    <Skeleton isInset={hasHeading}>
      {hasHeading && (
        <>
          <SkeletonBlock height={200} />
          <SkeletonBlock width="70%" height={28} />
        </>
      )}
      <Row gap="sm">
        {[0, 1, 2, 3].map((index) => (
          <SkeletonBlock key={index} flex={1} height={62} />
        ))}
      </Row>
      <Column gap="md">
        <SkeletonBlock width="35%" height={20} />
        <SkeletonBlock height={14} />
        <SkeletonBlock height={14} />
        <SkeletonBlock width="60%" height={14} />
      </Column>
    </Skeleton>
  );
}

export function MenuSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={38} />
      <SkeletonBlock width="40%" height={22} />
      {[0, 1, 2, 3, 4].map((index) => (
        <Column key={index} gap="md">
          <Row justify="space-between">
            <SkeletonBlock width="50%" height={16} />
            <SkeletonBlock width={56} height={16} />
          </Row>
          <SkeletonBlock width="75%" height={12} />
          <SkeletonBlock width="35%" height={12} />
        </Column>
      ))}
    </Skeleton>
  );
}
