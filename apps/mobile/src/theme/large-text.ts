import { PixelRatio } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** True at text sizes where side-by-side texts no longer fit, and stack instead. */
export function isLargeText(): boolean {
  return PixelRatio.getFontScale() >= LARGE_FONT_SCALE;
}
