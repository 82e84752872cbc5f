import type { ReactElement, ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { isLargeText } from '@/theme/large-text';

import { Column, Row } from './stack';

interface SplitRowProps extends ViewProps {
  /** A price, a value or an action. */
  trailing: ReactNode;
  align?: 'flex-start' | 'center' | 'flex-end';
}

/** Shows `trailing` at the end of the row, or below `children` at large text sizes. */
export function SplitRow({
  trailing,
  align = 'flex-start',
  children,
  ...props
}: SplitRowProps): ReactElement {
  if (isLargeText()) {
    return (
      <Column {...props}>
        {children}
        <Row>{trailing}</Row>
      </Column>
    );
  }
  return (
    <Row gap="md" align={align} {...props}>
      <Column isFlexible>{children}</Column>
      {trailing}
    </Row>
  );
}
