import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { isLargeText } from '@/theme/large-text';
import { type TextVariant, typography } from '@/theme/typography';
import { useColors } from '@/theme/use-theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Digits of equal width, for prices and times. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  numberOfLines,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  // Text without a size cap of its own gets more lines, so that large sizes truncate no more.
  const lineFactor = isLargeText() && props.maxFontSizeMultiplier === undefined ? 2 : 1;
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      numberOfLines={numberOfLines && numberOfLines * lineFactor}
      style={[
        typography[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
