import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Tone, toneColors } from '@/theme/colors';
import { radius, spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { useColors } from '@/theme/use-theme';

import { Icon } from './icon';
import { SplitRow } from './split-row';
import { Column, Row } from './stack';
import { Text } from './text';
import { TextButton } from './text-button';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  tone: Tone;
  icon: LucideIcon;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A tinted message inside a screen's content, with an optional action. */
export function Notice({ tone, icon, message, action }: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={18} color={foreground} />
      <Column isFlexible>
        <SplitRow
          align="center"
          trailing={
            action && <TextButton {...action} color={tone === 'neutral' ? 'text' : foreground} />
          }
        >
          <Text
            style={styles.message}
            role={tone === 'danger' ? 'alert' : undefined}
            variant="secondary"
            color={foreground}
          >
            {message}
          </Text>
        </SplitRow>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 14, borderRadius: radius.button },
  message: { paddingVertical: spacing.md },
});
