export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { badge: 6, card: 8, list: 12, sheet: 16, round: 999 } as const;

export const MIN_TAP_SIZE = 44;

export const ICON_STROKE_WIDTH = 2.2;
