import type { ReactElement } from 'react';

import { useAdapters } from '@/adapters/context';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

interface ChoiceTileProps extends TouchableProps {
  isSelected: boolean;
  onPress: () => void;
}

/** An outlined date or time, filled with the text colour when selected. */
export function ChoiceTile({
  isSelected,
  onPress,
  style,
  ...props
}: ChoiceTileProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useAdapters();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        haptics.play('selection');
        onPress();
      }}
      style={[styles.tile, isSelected && styles.selected, style]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
}));
