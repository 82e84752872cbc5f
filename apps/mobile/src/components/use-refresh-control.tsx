import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOffline } from '@/state/use-connection';
import { useColors } from '@/theme/use-theme';

/** Pull to refresh. The indicator shows only for a pull, not for a refresh in the background. */
export function useRefreshControl(
  refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const isOffline = useIsOffline();
  const [isPulled, setIsPulled] = useState(false);

  async function handlePull(): Promise<void> {
    if (isOffline) return;
    setIsPulled(true);
    await refresh();
    setIsPulled(false);
  }

  return (
    <RefreshControl
      refreshing={isPulled && !isOffline}
      onRefresh={handlePull}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );
}
