import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isTransientFailure } from '@/api/errors';
import { Card } from '@/components/card';
import { ErrorNotice } from '@/components/error-notice';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useIsOffline } from '@/state/use-connection';
import { useColors } from '@/theme/use-theme';

/** "Sign-in unavailable" while the server or its mail is down, or else the server's refusal. */
export function SignInError({ error }: { error: Error | null }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isUnavailable = useIsOffline() || (error !== null && isTransientFailure(error));
  if (!isUnavailable) return <ErrorNotice error={error} />;
  return (
    <Card
      accessible
      role="alert"
      variant="filled"
      style={{ backgroundColor: colors.warningSurface }}
    >
      <Row gap="md">
        <Icon icon={CloudOff} size={24} color="warning" />
        <Column isFlexible>
          <Text variant="button" color="warning">
            {t('signIn.unavailableTitle')}
          </Text>
          <Text variant="secondary" color="warning">
            {t('signIn.unavailableMessage')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
