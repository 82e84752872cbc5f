import type { MenuImportError } from '@restaurant-finder/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useColors } from '@/theme/use-theme';

export function ImportErrors({
  errors,
  title,
}: {
  errors: MenuImportError[];
  title?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  if (errors.length === 0) return null;
  return (
    <Card variant="filled" style={{ backgroundColor: colors.dangerSurface }}>
      <Row gap="sm">
        <Icon icon={CircleAlert} size={18} color="danger" />
        <Text role="alert" variant="button" color="danger">
          {title ?? t('operator.import.failed')}
        </Text>
      </Row>
      {errors.map(({ row, code, value }, index) => (
        <Text key={index} variant="secondary">
          {row !== null && (
            <Text variant="secondaryStrong">{t('operator.import.row', { row })}</Text>
          )}
          {t(`operator.import.errors.${code}`, { value })}
        </Text>
      ))}
    </Card>
  );
}
