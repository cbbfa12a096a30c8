export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, pill: 999 } as const;

export const SCREEN_PADDING = spacing.lg;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;
