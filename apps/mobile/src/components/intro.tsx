import type { ReactElement } from 'react';

import type { IllustrationName } from '@/theme/illustrations';

import { Illustration } from './illustration';
import { Column } from './stack';
import { Text } from './text';

interface IntroProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
}

/** The illustration, title and sentence that open a short form. */
export function Intro({ illustration, title, message }: IntroProps): ReactElement {
  return (
    <Column gap="sm">
      <Illustration name={illustration} size={72} />
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
    </Column>
  );
}
