import type { ReactElement } from 'react';
import { type FlexAlignType, type FlexStyle, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexAlignType;
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of the parent's main axis. */
  isFlexible?: boolean;
  /** Adds the horizontal screen margin. */
  isInset?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  isInset,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <View
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify },
        isFlexible && { flex: 1 },
        isInset && { paddingHorizontal: spacing.screen },
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row' }, isWrapping && { flexWrap: 'wrap' }, style]}
      {...props}
    />
  );
}
