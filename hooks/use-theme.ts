import { use } from "react";
import { StyleSheet } from "react-native";

import type { Theme } from "@/libs/theme";
import { ThemeContext } from "@/libs/theme/context";

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that provides the style sheet of `buildStyles`, built once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
