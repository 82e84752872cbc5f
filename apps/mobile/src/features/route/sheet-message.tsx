import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/button';
import type { EmptyState } from '@/components/empty-state';
import { IllustratedMessage } from '@/components/illustrated-message';
import { Column } from '@/components/stack';
import { spacing } from '@/theme/tokens';

/** An `EmptyState` that fits into the half-open sheet. */
export function SheetMessage({
  action,
  ...messageProps
}: Omit<ComponentProps<typeof EmptyState>, 'children'>): ReactElement {
  return (
    <Column gap="lg" isInset style={{ paddingTop: spacing.md }}>
      <IllustratedMessage size="large" {...messageProps} />
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}
