import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { IconButton } from './icon-button';
import { navigateBack } from './navigate-back';
import { Column, Row } from './stack';
import { Text } from './text';

interface HeaderProps {
  title?: string;
  /** `close` is for a screen that slides up over its parent. */
  dismissal?: 'back' | 'close';
  onDismiss?: () => void;
  /** One `IconButton`. */
  action?: ReactNode;
}

/** The header of a pushed screen. */
export function Header({
  title,
  dismissal = 'back',
  onDismiss = navigateBack,
  action,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon={dismissal === 'back' ? ChevronLeft : X}
        label={t(`common.${dismissal}`)}
        onPress={onDismiss}
      />
      <Column isFlexible>
        {title !== undefined && (
          <Text
            role="heading"
            variant="cardTitle"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        )}
      </Column>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

/** The large title of a tab's first screen. */
export function TabHeader({ title, subtitle, action }: TabHeaderProps): ReactElement {
  return (
    <Column isInset style={styles.tabHeader}>
      <Row gap="sm" justify="space-between" style={styles.tabTitle}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {action}
      </Row>
      {subtitle !== undefined && (
        <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {subtitle}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: spacing.sm },
  action: { minWidth: TOUCH_TARGET_SIZE },
  tabHeader: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  tabTitle: { minHeight: TOUCH_TARGET_SIZE },
});
