export { TILE_COLORS, type ColorName, type Tone } from "./colors";
export { LABEL_INSET, MIN_TOUCH_SIZE, RADII, SPACING } from "./layout";
export { SHEET_THEMES, THEMES, type AppearancePreference, type Theme } from "./themes";
