import type { ReactElement, ReactNode } from 'react';

import { SplitRow } from './split-row';
import { Column } from './stack';
import { Text } from './text';

interface SectionProps {
  title: string;
  /** `field` is the smaller heading of one input in a form. */
  variant?: 'section' | 'field';
  /** One `TextButton`. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({
  title,
  variant = 'section',
  action,
  children,
}: SectionProps): ReactElement {
  return (
    <Column gap={action ? 'xs' : 'md'}>
      <SplitRow align="center" trailing={action}>
        <Text role="heading" variant={variant === 'field' ? 'button' : 'section'}>
          {title}
        </Text>
      </SplitRow>
      {children}
    </Column>
  );
}
