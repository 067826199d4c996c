import { blendColors } from "./color";

export type ColorScheme = "light" | "dark";
export type AppearancePreference = ColorScheme | "system";

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { tag: 8, input: 12, button: 14, card: 16, hero: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;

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

const LIGHT_COLORS = {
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
type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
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

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** The opaque tinted background of each tone. */
  tints: Record<Tone, string>;
  /** The text color for each tinted background. */
  onTints: Record<Tone, string>;
  /** `boxShadow` values. */
  shadows: { control: string; floating: string; accent: string };
}

function mapTones(getColor: (tone: Tone) => string): Record<Tone, string> {
  const tones = Object.keys(LIGHT_TONES) as Tone[];
  return Object.fromEntries(tones.map((tone) => [tone, getColor(tone)])) as Record<Tone, string>;
}

function createTheme(scheme: ColorScheme, colors: Colors): Theme {
  return {
    scheme,
    colors,
    tints: {
      ...mapTones((tone) => blendColors(colors[tone], colors.card, 0.13)),
      // A blend of gray is barely visible on the light page.
      secondary: colors.fill,
    },
    onTints: mapTones((tone) => blendColors(colors.text, colors[tone], 0.1)),
    shadows: {
      control: "0 2px 8px rgba(0, 0, 0, 0.08)",
      floating: "0 8px 24px rgba(0, 0, 0, 0.16)",
      accent: scheme === "light" ? "0 8px 20px rgba(0, 98, 204, 0.25)" : "0 8px 20px #000000",
    },
  };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: createTheme("light", LIGHT_COLORS),
  dark: createTheme("dark", DARK_COLORS),
};

/** Inside a sheet the surfaces are one level higher, so cards and fields stay distinct from the page. */
export const SHEET_THEMES: Record<ColorScheme, Theme> = {
  light: { ...THEMES.light, colors: { ...LIGHT_COLORS, page: "#FFFFFF", card: "#F2F2F7" } },
  dark: {
    ...THEMES.dark,
    colors: { ...DARK_COLORS, page: "#1C1C1E", card: "#2C2C2E", divider: "#444448" },
  },
};
