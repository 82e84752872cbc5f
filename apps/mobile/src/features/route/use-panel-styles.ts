import { StyleSheet } from 'react-native';

import { floatingShadow, radius, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

export const usePanelStyles = createStyles((colors) => ({
  panel: {
    marginHorizontal: spacing.md,
    marginTop: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.background,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    boxShadow: floatingShadow,
  },
}));
