import { useWindowDimensions } from 'react-native';

import { isLargeText } from '@/theme/large-text';
import { NARROW_SCREEN_WIDTH } from '@/theme/tokens';

/** True where a card's text needs the width of its picture: on a narrow phone or with large text. */
export function useIsCompact(): boolean {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH || isLargeText();
}
