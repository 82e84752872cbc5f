import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { applyOpacity } from '@/theme/colors';
import { radius } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { Text } from '../text';
import { Touchable } from '../touchable';
import { useLinks } from '../use-links';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
const ATTRIBUTION = '© OpenMapTiles © OpenStreetMap';

export function MapAttribution({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const links = useLinks();
  const styles = useStyles();
  return (
    <Touchable
      role="link"
      hitSlop={14}
      onPress={() => links.openUrl(COPYRIGHT_URL)}
      style={[styles.link, style]}
    >
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.text}>
        {ATTRIBUTION}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  link: {
    flexShrink: 1,
    paddingHorizontal: 6,
    borderRadius: radius.full,
    backgroundColor: applyOpacity(colors.background, 0.85),
  },
  text: { fontSize: 10 },
}));
