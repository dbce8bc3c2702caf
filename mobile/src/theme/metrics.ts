export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { badge: 6, card: 8, list: 12, sheet: 16, round: 999 } as const;

export const MIN_TAP_SIZE = 44;

export const ICON_STROKE_WIDTH = 2.2;

/** The system's text size is followed up to this factor. */
export const MAX_FONT_SCALE = 1.3;

/** Five tab labels share 320 points on the smallest phone. */
export const MAX_TAB_LABEL_SCALE = 1.1;
