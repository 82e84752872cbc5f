import type { ReactElement } from 'react';

import { Column } from './stack';
import { Text } from './text';

interface FieldLabelProps {
  label: string;
  description?: string;
}

/** The label that fills a row up to its control. */
export function FieldLabel({ label, description }: FieldLabelProps): ReactElement {
  return (
    <Column isFlexible>
      <Text variant="button">{label}</Text>
      {description !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {description}
        </Text>
      )}
    </Column>
  );
}
