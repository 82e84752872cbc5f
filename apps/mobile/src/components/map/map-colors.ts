import type { ColorScheme } from '@/theme/colors';

export interface MapColors {
  /** Shown while the basemap is loading or unavailable. */
  background: string;
  /** The guest's position and the route. */
  navigation: string;
  outline: string;
  destination: string;
}

export const mapColors: Record<ColorScheme, MapColors> = {
  light: {
    background: '#E8E8E6',
    navigation: '#1A73E8',
    outline: '#FFFFFF',
    destination: '#1C1917',
  },
  dark: {
    background: '#262626',
    navigation: '#5EA1FF',
    outline: '#FFFFFF',
    destination: '#1C1917',
  },
};
