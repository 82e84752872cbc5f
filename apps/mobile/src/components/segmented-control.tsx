import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  // Two segments are equal; of three, each follows its label so that long ones fit.
  const minWidth = options.length === 2 ? '50%' : undefined;
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minWidth }, isSelected && styles.selected]}
          >
            <Text
              variant="secondaryStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              isCentered
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: 14, backgroundColor: colors.surface },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 38,
    paddingHorizontal: spacing.xs,
    justifyContent: 'center',
    borderRadius: radius.small - 1,
  },
  selected: { backgroundColor: colors.raised, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
}));
