import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';

/** Replaces the app after an error during rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();

  // The first screen may have failed before the root layout hid the splash screen.
  useEffect(() => void SplashScreen.hideAsync(), []);

  return (
    <Screen>
      <EmptyState
        illustration="barrier"
        title={t('common.error.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Screen>
  );
}
