import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { type IllustrationName, illustrations } from '@/theme/illustrations';

export function Illustration({
  name,
  size,
}: {
  name: IllustrationName;
  size: number;
}): ReactElement {
  return (
    <Image
      source={illustrations[name]}
      accessible={false}
      alt=""
      style={{ width: size, height: size }}
    />
  );
}
