import type { ReactElement, ReactNode } from 'react';

import { TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { Card } from './card';
import { Skeleton, SkeletonBlock } from './skeleton';
import { Column, Row } from './stack';

const CARD_COUNT = 3;

interface CardListSkeletonProps {
  /** The `SkeletonBlock`s of one card. */
  children: ReactNode;
  hasButtons?: boolean;
}

export function CardListSkeleton({ children, hasButtons }: CardListSkeletonProps): ReactElement {
  return (
    <Skeleton>
      <Column gap="md">
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <Card key={index}>
            {children}
            {hasButtons && (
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
