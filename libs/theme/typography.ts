import type { TextStyle } from "react-native";

export const FONT_WEIGHTS = {
  regular: "400",
  medium: "500",
  semibold: "600",
  bold: "700",
} as const;

/** The largest multiple of its size that text grows to with the phone's text size setting. */
export const MAX_FONT_SCALE = 2;
/** The limit for text that is already large, and for one-line headers. */
export const MAX_TITLE_FONT_SCALE = 1.4;

export const TYPOGRAPHY = {
  hero: { fontSize: 44, lineHeight: 52, fontWeight: "700", letterSpacing: -1 },
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: "700", letterSpacing: -0.8 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: "700", letterSpacing: -0.6 },
  subtitle: { fontSize: 22, lineHeight: 28, fontWeight: "700", letterSpacing: -0.4 },
  section: { fontSize: 20, lineHeight: 25, fontWeight: "700", letterSpacing: -0.4 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: "600", letterSpacing: -0.3 },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: "600", letterSpacing: -0.3 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: "400", letterSpacing: -0.2 },
  callout: { fontSize: 15, lineHeight: 20, fontWeight: "400", letterSpacing: -0.2 },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: "400", letterSpacing: -0.1 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "600",
    letterSpacing: 0.3,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
