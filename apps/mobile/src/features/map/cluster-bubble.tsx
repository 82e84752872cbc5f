import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { LANGUAGE_TAGS } from '@/i18n/format-numbers';
import { useLocale } from '@/i18n/use-locale';
import { applyOpacity } from '@/theme/colors';
import { radius } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

export function ClusterBubble({ venueCount }: { venueCount: number }): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  return (
    <View style={styles.halo}>
      <View style={styles.bubble}>
        <Text
          variant={venueCount < 1000 ? 'secondaryStrong' : 'label'}
          color="onAccent"
          isTabular
          maxFontSizeMultiplier={1.3}
        >
          {venueCount.toLocaleString(LANGUAGE_TAGS[locale])}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  halo: {
    padding: 4,
    borderRadius: radius.full,
    backgroundColor: applyOpacity(colors.accent, 0.25),
  },
  bubble: {
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
