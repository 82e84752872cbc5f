import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { NARROW_SCREEN_WIDTH, radius, spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

/** A row of `ActionTile`s, which wraps where their labels need the width. */
export function ActionTiles({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="sm" align="stretch" isWrapping>
      {children}
    </Row>
  );
}

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  const styles = useStyles();
  // Equal widths where four tiles have room; on a narrow phone each follows its label.
  const minWidth = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? TOUCH_TARGET_SIZE : '22%';
  return (
    <Touchable onPress={onPress} style={[styles.tile, { minWidth }]}>
      <Icon icon={icon} />
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: 62,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
}));
