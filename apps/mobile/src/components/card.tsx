import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

interface CardProps extends ViewProps {
  variant?: 'outlined' | 'filled';
}

export function Card({ variant = 'outlined', style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  card: { padding: 14, gap: spacing.md, borderRadius: radius.card },
  outlined: { borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.surface },
}));
