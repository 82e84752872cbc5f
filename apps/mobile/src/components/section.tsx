import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from './stack';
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
      <Row gap="md" justify="space-between">
        <Text role="heading" variant={variant === 'field' ? 'button' : 'section'}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
