import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Column, Row } from '@/components/stack';
import { TOUCH_TARGET_SIZE } from '@/theme/tokens';

export function QueueSkeleton({ hasActions }: { hasActions: boolean }): ReactElement {
  return (
    <Skeleton>
      <Column gap="md">
        {Array.from({ length: 3 }, (_, index) => (
          <Card key={index}>
            <SkeletonBlock width="50%" height={18} />
            <SkeletonBlock width="70%" height={12} />
            <SkeletonBlock height={12} />
            <SkeletonBlock width="85%" height={12} />
            {hasActions && (
              <Row gap="sm">
                <SkeletonBlock flex={1} height={TOUCH_TARGET_SIZE} />
                <SkeletonBlock flex={1} height={TOUCH_TARGET_SIZE} />
              </Row>
            )}
          </Card>
        ))}
      </Column>
    </Skeleton>
  );
}
