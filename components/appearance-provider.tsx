import { useFonts } from "expo-font";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";

import { ICON_FONTS } from "@/components/ui/icon";
import { ToastHost } from "@/components/ui/toast-host";
import { useStoredAppearance } from "@/hooks/use-appearance";
import { THEMES, type Theme } from "@/libs/theme";
import { ThemeContext } from "@/libs/theme/context";

function createNavigationTheme({ scheme, colors }: Theme) {
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: colors.action, background: colors.page },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(THEMES.light),
  dark: createNavigationTheme(THEMES.dark),
};

/** Renders `children` once the appearance preference and the icon font are loaded. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const preference = useStoredAppearance();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const [areFontsLoaded, fontError] = useFonts(ICON_FONTS);
  if (!preference || (!areFontsLoaded && !fontError)) return null;

  const scheme = preference === "system" ? systemScheme : preference;
  return (
    <ThemeContext value={THEMES[scheme]}>
      <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        {children}
        <ToastHost />
      </ThemeProvider>
    </ThemeContext>
  );
}
