import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasSessionExpired, useUser } from '@/state/use-session';
import type { IllustrationName } from '@/theme/illustrations';

import { EmptyState } from './empty-state';

interface SignInGateProps {
  illustration?: IllustrationName;
  title?: string;
  message?: string;
  children: ReactNode;
}

/** Renders `children` for a signed-in user, and otherwise the signed-out or expired state. */
export function SignInGate({
  illustration = 'key',
  title,
  message,
  children,
}: SignInGateProps): ReactNode {
  const { t } = useTranslation();
  const hasExpired = useHasSessionExpired();
  if (useUser()) return children;
  const action = { label: t('signIn.action'), onPress: () => router.navigate('/sign-in') };
  return hasExpired ? (
    <EmptyState
      illustration="key"
      title={t('signIn.expiredTitle')}
      message={t('signIn.expiredMessage')}
      action={action}
    />
  ) : (
    <EmptyState
      illustration={illustration}
      title={title ?? t('account.signInRequiredTitle')}
      message={message ?? t('account.signInRequiredMessage')}
      action={action}
    />
  );
}
