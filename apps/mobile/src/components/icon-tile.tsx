import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { radius } from '@/theme/tokens';
import { useColors } from '@/theme/use-theme';

import { Icon } from './icon';

export const ICON_TILE_SIZE = 48;

interface IconTileProps {
  icon: LucideIcon;
  foreground: ColorName;
  background: ColorName;
}

/** The rounded square that leads a row without a picture. */
export function IconTile({ icon, foreground, background }: IconTileProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
});
