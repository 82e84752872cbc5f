import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { radius, spacing } from '@/theme/tokens';

/** A guest's note or an operator's reason. */
export function Quotation({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="filled" style={{ padding: spacing.md, borderRadius: radius.small }}>
      <Text variant="secondary">{t('common.quote', { text })}</Text>
    </Card>
  );
}
