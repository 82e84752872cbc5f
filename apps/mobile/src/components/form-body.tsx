import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';

import { Footer } from './footer';

interface FormBodyProps {
  children: ReactNode;
  /** The submit button, which stays above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Scrolling content that keeps the focused field above the keyboard and the footer. */
export function FormBody({ children, footer, scrollRef }: FormBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.xl + (footer ? 0 : insets.bottom) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm, gap: spacing.screen },
});
