import type { ReactElement } from 'react';

import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import type { TextVariant } from '@/theme/typography';

export function Price({
  cents,
  variant = 'bodyStrong',
}: {
  cents: number;
  variant?: TextVariant;
}): ReactElement {
  const { formatPrice } = useFormat();
  return (
    <Text variant={variant} isTabular style={{ flexShrink: 0 }}>
      {formatPrice(cents)}
    </Text>
  );
}
