import { Appearance } from "react-native";

import type { SystemAppearance } from "@/libs/services/system-appearance";

export const systemAppearance: SystemAppearance = {
  applyPreference(preference) {
    document.documentElement.style.colorScheme = preference === "system" ? "" : preference;
  },
};

export function getColorScheme(): string {
  return document.documentElement.style.colorScheme || (Appearance.getColorScheme() ?? "light");
}
