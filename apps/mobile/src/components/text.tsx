import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { typography, type TextVariant } from '@/theme/typography';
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
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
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
