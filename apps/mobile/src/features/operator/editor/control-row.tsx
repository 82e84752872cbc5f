import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Column, Row } from '@/components/stack';
import { isLargeText } from '@/theme/large-text';

interface ControlRowProps {
  label: ReactElement;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A label with its control at the end of the row, or below it with large text. */
export function ControlRow({ label, style, children }: ControlRowProps): ReactElement {
  if (isLargeText()) {
    return (
      <Column gap="xs" style={style}>
        <Row>{label}</Row>
        <Row>{children}</Row>
      </Column>
    );
  }
  return (
    <Row gap="md" justify="space-between" style={style}>
      {label}
      {children}
    </Row>
  );
}
