import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

const PREVIOUS_TAB_VISIBLE_WIDTH = 80;

interface SectionTabsProps<Value> {
  tabs: { value: Value; label: string }[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

/** Underlined tabs that scroll to keep the selected one in view. */
export function SectionTabs<Value extends string | number>({
  tabs,
  value,
  onSelect,
}: SectionTabsProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [positions, setPositions] = useState<Partial<Record<Value, number>>>({});
  const selectedPosition = (value !== undefined && positions[value]) || 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedPosition - PREVIOUS_TAB_VISIBLE_WIDTH) });
  }, [selectedPosition]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {tabs.map((tab) => (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={tab.value === value}
            onPress={() => onSelect(tab.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setPositions((current) => ({ ...current, [tab.value]: layout.x }))
            }
            style={[styles.tab, tab.value === value && styles.selected]}
          >
            <Text
              variant="secondaryStrong"
              color={tab.value === value ? 'text' : 'textSecondary'}
              isCentered
              maxFontSizeMultiplier={1.4}
            >
              {tab.label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { paddingHorizontal: spacing.screen, gap: spacing.screen },
  tab: {
    height: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.text },
}));
