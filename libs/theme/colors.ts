/** Fills of the square icons in grouped lists, in both schemes. */
export const TILE_COLORS = {
  blue: "#007AFF",
  green: "#2FA84F",
  red: "#FF3B30",
  purple: "#AF52DE",
  orange: "#FF9500",
  indigo: "#5856D6",
  teal: "#1A9BAA",
  gray: "#727277",
} as const;

const LIGHT_TONES = {
  action: "#0062CC",
  success: "#1F7A36",
  danger: "#D70015",
  warning: "#A84B00",
  secondary: "#6A6A70",
  flight: "#0062CC",
  hotel: "#7B3FC4",
  restaurant: "#C2410C",
  car: "#0B7480",
  train: "#4745C7",
  activity: "#C2255C",
};

/** A semantic color that has a tinted background. Every plan type is a tone. */
export type Tone = keyof typeof LIGHT_TONES;
export const TONES = Object.keys(LIGHT_TONES) as Tone[];

const DARK_TONES: Record<Tone, string> = {
  action: "#409CFF",
  success: "#30D158",
  danger: "#FF6961",
  warning: "#FF9F0A",
  secondary: "#A6A6AD",
  flight: "#409CFF",
  hotel: "#C993FF",
  restaurant: "#FF9A62",
  car: "#4FD1DE",
  train: "#A5A3FF",
  activity: "#FF8AB3",
};

const SHARED_COLORS = {
  /** Text and icons on `actionFill` and on gradients. */
  onAccent: "#FFFFFF",
  /** Pills and dividers on gradients. */
  accentOverlay: "rgba(255, 255, 255, 0.2)",
  gate: "#FFB021",
  onGate: "#000000",
  scrim: "rgba(0, 0, 0, 0.4)",
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  ...LIGHT_TONES,
  page: "#F2F2F7",
  card: "#FFFFFF",
  fill: "#E6E6EC",
  text: "#000000",
  divider: "#E3E3E8",
  actionFill: "#0062CC",
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  ...DARK_TONES,
  page: "#000000",
  card: "#1C1C1E",
  fill: "#2C2C2E",
  text: "#FFFFFF",
  divider: "#333336",
  // Darker than `action` so that `onAccent` text keeps a contrast of 4.5:1.
  actionFill: "#0A6CDB",
};
