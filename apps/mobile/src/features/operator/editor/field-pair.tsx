import type { ReactElement } from 'react';

import { Column, Row } from '@/components/stack';
import { isLargeText } from '@/theme/large-text';

interface FieldPairProps {
  /** The relative widths of the two fields. */
  widths: [number, number];
  children: [ReactElement, ReactElement];
}

/** Two fields side by side, or one below the other with large text. */
export function FieldPair({ widths, children: [first, second] }: FieldPairProps): ReactElement {
  if (isLargeText())
    return (
      <Column gap="sm">
        {first}
        {second}
      </Column>
    );
  return (
    <Row gap="sm" align="flex-start">
      <Column style={{ flex: widths[0] }}>{first}</Column>
      <Column style={{ flex: widths[1] }}>{second}</Column>
    </Row>
  );
}
