import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { radius } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

const SIZES = {
  small: { diameter: 56, textVariant: 'section' },
  large: { diameter: 80, textVariant: 'title' },
} as const;

/** The first letter of `name` in a circle. */
export function Avatar({ name, size }: { name: string; size: keyof typeof SIZES }): ReactElement {
  const styles = useStyles();
  const { diameter, textVariant } = SIZES[size];
  const [initial] = Array.from(name);
  return (
    <View aria-hidden style={[styles.circle, { width: diameter, height: diameter }]}>
      <Text variant={textVariant} color="background" allowFontScaling={false}>
        {initial?.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.text,
  },
}));
