import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { useBottomInset } from './use-bottom-inset';

/** Scrolling content with the screen margin, for a screen without text input. */
export function ScrollBody({
  isInset = true,
  ...props
}: ScrollViewProps & { isInset?: boolean }): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        isInset && styles.inset,
        { paddingBottom: bottomInset + spacing.xl },
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.sm, gap: spacing.lg },
  inset: { paddingHorizontal: spacing.screen },
});
