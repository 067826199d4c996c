export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { tag: 8, input: 12, button: 14, card: 16, hero: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
/** The horizontal inset of a heading, label or hint beside a rounded card or field. */
export const LABEL_INSET = 2;
