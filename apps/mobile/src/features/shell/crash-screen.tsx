import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';

/** Replaces the app after an error during rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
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
