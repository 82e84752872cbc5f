import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

interface FooterProps {
  children: ReactNode;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** The bar at the bottom of a screen that holds its main action, above the home indicator. */
export function Footer({ children, onLayout }: FooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      onLayout={onLayout}
      style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  footer: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    gap: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
