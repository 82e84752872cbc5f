import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { navigateBack } from '@/components/navigate-back';
import { Screen } from '@/components/screen';
import { TextButton } from '@/components/text-button';

/** Replaces the whole app after a layout has thrown during rendering. */
export function AppCrashScreen({
  retry,
  children,
}: ErrorBoundaryProps & { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        illustration="barrier"
        title={t('common.error.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: retry }}
      >
        {children}
      </EmptyState>
    </Screen>
  );
}

/** Replaces one screen that has thrown. The navigators remain, so the user can leave it. */
export function RouteCrashScreen(props: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppCrashScreen {...props}>
      <TextButton label={t('common.back')} color="text" onPress={navigateBack} />
    </AppCrashScreen>
  );
}
