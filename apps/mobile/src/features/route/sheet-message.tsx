import type { ComponentProps, ReactElement } from 'react';
import { Button } from '@/components/button';
import type { EmptyState } from '@/components/empty-state';
import { Illustration } from '@/components/illustration';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { spacing } from '@/theme/tokens';

/** An `EmptyState` that fits into the half-open sheet. */
export function SheetMessage({
  illustration,
  title,
  message,
  action,
}: Omit<ComponentProps<typeof EmptyState>, 'children'>): ReactElement {
  return (
    <Column gap="lg" isInset style={{ paddingTop: spacing.md }}>
      <Row gap="lg">
        <Illustration name={illustration} size={68} />
        <Column gap="xs" isFlexible>
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {message}
          </Text>
        </Column>
      </Row>
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}
