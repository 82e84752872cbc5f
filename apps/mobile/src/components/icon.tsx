import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/use-theme';

interface IconProps {
  /** Import it from `lucide-react-native/icons/NAME`; the package index bundles every icon. */
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isFilled,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      style={{ flexShrink: 0 }}
    />
  );
}
