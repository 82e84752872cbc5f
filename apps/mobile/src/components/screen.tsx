import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/theme/use-theme';

import { OfflineBanner } from './offline-banner';

/** The frame of a screen: its background, the top safe area and the offline banner. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.background }}>
      <OfflineBanner />
      {children}
    </View>
  );
}
