import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IllustratedMessage } from '@/components/illustrated-message';
import { useHasSessionExpired } from '@/state/use-session';

export function SignInCard(): ReactElement {
  const { t } = useTranslation();
  const hasExpired = useHasSessionExpired();
  return (
    <Card>
      <IllustratedMessage
        size="small"
        illustration="key"
        title={t(hasExpired ? 'signIn.expiredTitle' : 'account.signedOutTitle')}
        message={t(hasExpired ? 'signIn.expiredMessage' : 'account.signedOutMessage')}
      />
      <Button label={t('signIn.action')} onPress={() => router.navigate('/sign-in')} />
    </Card>
  );
}
