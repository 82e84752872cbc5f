import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { applyOpacity } from '@/theme/colors';
import type { IllustrationName } from '@/theme/illustrations';
import { radius, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { Button } from './button';
import { Illustration } from './illustration';
import { Text } from './text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; isBusy?: boolean; isDisabled?: boolean };
  /** A secondary action below the button. */
  children?: ReactNode;
}

/** Centred in the free space of its parent. It scrolls where large text exceeds that space. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={styles.circle}>
        <Illustration name={illustration} size={76} />
      </View>
      <Text role="heading" variant="section" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} />}
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.lg,
  },
  circle: {
    width: 128,
    height: 128,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: applyOpacity(colors.accent, 0.1),
  },
  message: { maxWidth: 320, marginBottom: spacing.md },
}));
