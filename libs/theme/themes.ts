import { blendColors } from "./blend-colors";
import { DARK_COLORS, LIGHT_COLORS, TONES, type Colors, type Tone } from "./colors";

type ColorScheme = "light" | "dark";
export type AppearancePreference = ColorScheme | "system";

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
  return Object.fromEntries(TONES.map((tone) => [tone, getColor(tone)])) as Record<Tone, string>;
}

function createTheme(scheme: ColorScheme, colors: Colors): Theme {
  return {
    scheme,
    colors,
    tints: {
      ...mapTones((tone) => blendColors(colors[tone], colors.card, 0.13)),
      // A blend of gray is barely visible on the light page.
      ...(scheme === "light" && { secondary: colors.fill }),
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
  dark: createTheme("dark", {
    ...DARK_COLORS,
    page: "#1C1C1E",
    card: "#2C2C2E",
    divider: "#444448",
    // Lighter, to keep a contrast of 4.5:1 on this theme's lighter tints.
    action: "#6CB4FF",
    flight: "#6CB4FF",
    danger: "#FF8078",
  }),
};
