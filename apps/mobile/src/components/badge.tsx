import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, toneColors } from '@/theme/colors';
import { radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/use-theme';

import { Icon } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  /** Follows `label`, and stays visible when `label` is truncated. */
  suffix?: string;
}

export function Badge({ label, tone, icon, suffix }: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text variant="label" color={foreground} numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      {suffix !== undefined && (
        <Text variant="label" color={foreground} style={styles.suffix} maxFontSizeMultiplier={1.4}>
          {`· ${suffix}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.full,
  },
  suffix: { flexShrink: 0 },
});
