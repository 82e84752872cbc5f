const light = {
  background: '#FFFFFF',
  surface: '#F6F3EF',
  /** Fill of an element that floats above `surface` or a picture. */
  raised: '#FFFFFF',
  border: '#E9E4DE',
  text: '#1C1917',
  textSecondary: '#6B645D',
  accent: '#D2361C',
  onAccent: '#FFFFFF',
  success: '#17744A',
  successSurface: '#E3F4EA',
  warning: '#7A4A00',
  warningSurface: '#FFF1CC',
  danger: '#B3261E',
  dangerSurface: '#FCE9E7',
  scrim: '#1C1917B3',
  onScrim: '#FFFFFF',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const dark: Colors = {
  background: '#151311',
  surface: '#24211E',
  raised: '#35302B',
  border: '#35302B',
  text: '#F5F1EC',
  textSecondary: '#ABA39A',
  accent: '#FF7A5C',
  onAccent: '#151311',
  success: '#5FD09A',
  successSurface: '#14301F',
  warning: '#FFD479',
  warningSurface: '#3A2D10',
  danger: '#FF8A80',
  dangerSurface: '#3D1714',
  scrim: '#000000B3',
  onScrim: '#FFFFFF',
};

export const palettes: Record<ColorScheme, Colors> = { light, dark };

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};

/** Appends an alpha channel (`opacity` from 0 to 1) to a `#RRGGBB` colour. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}
