import type { ReactElement } from 'react';

import type { IllustrationName } from '@/theme/illustrations';

import { Illustration } from './illustration';
import { Column, Row } from './stack';
import { Text } from './text';

const SIZES = {
  small: { illustrationSize: 44, titleVariant: 'cardTitle', gap: 'md' },
  large: { illustrationSize: 68, titleVariant: 'section', gap: 'lg' },
} as const;

export interface IllustratedMessageProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** An illustration beside a heading and one sentence. */
export function IllustratedMessage({
  illustration,
  title,
  message,
  size,
}: IllustratedMessageProps & { size: keyof typeof SIZES }): ReactElement {
  const { illustrationSize, titleVariant, gap } = SIZES[size];
  return (
    <Row gap={gap} align="flex-start">
      <Illustration name={illustration} size={illustrationSize} />
      <Column gap="xs" isFlexible>
        <Text role="heading" variant={titleVariant}>
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {message}
        </Text>
      </Column>
    </Row>
  );
}
