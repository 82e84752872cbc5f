export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radius = { small: 12, button: 16, card: 18, sheet: 26, full: 999 } as const;

export const TOUCH_TARGET_SIZE = 44;

export const NARROW_SCREEN_WIDTH = 360;

export const floatingShadow = '0 2px 12px rgba(0, 0, 0, 0.16)';
